import type { InspectTask } from './task';

export function createGpxTasks(args: string[]): InspectTask[] {
  return [];
}
