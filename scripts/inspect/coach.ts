import type { InspectTask } from './task';

export function createCoachTasks(args: string[]): InspectTask[] {
  return [];
}
