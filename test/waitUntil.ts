import { setImmediate, setTimeout } from 'node:timers/promises';

const MAX_ATTEMPT_COUNT = 2000;

/** Runs every pending promise callback. It uses Node's own timers, so it also works under fake timers. */
export async function flushPromises() {
  await setImmediate();
}

export async function waitUntil(isSatisfied: () => boolean | Promise<boolean>) {
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
    if (await isSatisfied()) return;
    await setTimeout(2);
  }
  throw new Error(`Condition not satisfied after ${MAX_ATTEMPT_COUNT} attempts: ${isSatisfied.toString()}`);
}
