import type { RunAdapters } from '@/ports/run';

export function createRunAdapters(): RunAdapters {
  return {} as RunAdapters;
}
