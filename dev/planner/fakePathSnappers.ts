import type { PathSnapper } from '@/ports/planner';
import { SNAP_TIMEOUT_MS } from '@/services/planner/planSession';
import { createDevStore } from '../createDevStore';

export const FAKE_PATH_SNAPPERS = {
  straight: { snapSegment: async (from, to) => [from, to] },
  slow: {
    snapSegment: (from, to) =>
      new Promise((resolve) => setTimeout(() => resolve([from, to]), SNAP_TIMEOUT_MS + 1000)),
  },
  refusing: { snapSegment: () => Promise.reject(new Error('The snapper refused the request')) },
} satisfies Record<string, PathSnapper>;

export const snapperStore = createDevStore<{ mode: 'real' | keyof typeof FAKE_PATH_SNAPPERS }>('snapper', {
  mode: 'real',
});
