import type { LocationSource } from '@/ports/run';

/** Implemented per platform. It must be called while the entry point is evaluated. */
export function createLocationSource(): LocationSource;
