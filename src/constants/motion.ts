/** Reanimated skips these animations when the system asks for reduced motion. */
export const MOTION_DURATION_MS = { fast: 150, normal: 240, slow: 320 };
