import type { RunAdapters } from '@/ports/run';

export function createRunFakes() {
  return {} as RunAdapters satisfies RunAdapters;
}
