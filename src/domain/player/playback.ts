export const SKIP_INTERVAL_S = 30;

export const PLAYBACK_RATES = [0.75, 1, 1.25, 1.5, 1.75, 2];
