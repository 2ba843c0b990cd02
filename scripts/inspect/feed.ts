import type { InspectTask } from './task';

export function createFeedTasks(args: string[]): InspectTask[] {
  return [];
}
