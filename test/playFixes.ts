import type { Fix } from '@/domain/recording/types';
import type { Fakes } from './fakes';
import { flushPromises } from './waitUntil';

/** Delivers each fix at its own time, and lets its speech and writes finish before the next one. */
export async function playFixes(
  { clock, location }: Pick<Fakes, 'clock' | 'location'>,
  fixes: readonly Fix[],
) {
  for (const fix of fixes) {
    clock.setTime(fix.timestamp);
    location.emitFix(fix);
    await flushPromises();
  }
}
