import { createStore } from 'zustand/vanilla';
import type { ExternalFile } from '@/ports/files';

/** A picked file, or the URI of a file that another app opened with Farstride. */
export type GpxSource = ExternalFile | string;

interface GpxImportState {
  source: GpxSource | null;
  /** Distinguishes two requests for the same source. */
  requestCount: number;
  /** True until the import screen has shown the request. Onboarding can delay that. */
  isWaiting: boolean;
}

/** Hands a file to the import screen. A route parameter would let any link name a file to read. */
export const gpxImportStore = createStore<GpxImportState>(() => ({
  source: null,
  requestCount: 0,
  isWaiting: false,
}));

export function requestGpxImport(source: GpxSource): void {
  gpxImportStore.setState(({ requestCount }) => ({
    source,
    requestCount: requestCount + 1,
    isWaiting: true,
  }));
}

export function acknowledgeGpxImport(): void {
  gpxImportStore.setState({ isWaiting: false });
}
