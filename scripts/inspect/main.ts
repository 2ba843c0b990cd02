/** Runs the app's parsers, run logic and coach on files and prints one JSON line per input. */
import { UserFacingError } from '@/utils/errors';
import { createCoachTasks } from './coach';
import { createFeedTasks } from './feed';
import { createGpxTasks } from './gpx';
import { createReplayTasks } from './replay';
import type { InspectTask } from './task';

const COMMANDS = new Map<string, (args: string[]) => InspectTask[]>([
  ['gpx', createGpxTasks],
  ['feed', createFeedTasks],
  ['replay', createReplayTasks],
  ['coach', createCoachTasks],
]);

const USAGE = `Usage: npm run inspect -- COMMAND
  gpx FILE...
  feed FILE...
  replay [--gps-mode high|saver] ROUTE TRACE [ROUTE TRACE]...
  coach FILE...`;

async function runCommand([command, ...args]: string[]): Promise<void> {
  const createTasks = COMMANDS.get(command);
  if (!createTasks || args.length === 0) throw new Error(USAGE);
  for (const runTask of createTasks(args)) {
    try {
      console.log(JSON.stringify(await runTask()));
    } catch (error) {
      console.log(
        JSON.stringify({ error: error instanceof UserFacingError ? error.message : String(error) }),
      );
      process.exitCode = 1;
    }
  }
}

runCommand(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 2;
});
