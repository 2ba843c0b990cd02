import type { InspectTask } from './task';

export function createReplayTasks(args: string[]): InspectTask[] {
  return [];
}
