import {
  createCoachContext,
  createCoachRun,
  createFinishedRun,
  createSamples,
  RECOVERED_VALUES,
} from '@test/factories/coach';
import { createPostRunAdvice } from '../advice';
import type { FinishedRun } from '../finishedRun';
import type { CoachContext } from '../types';

function getBody(run: Partial<FinishedRun>, overrides: Partial<CoachContext> = {}) {
  const context = createCoachContext({ samples: createSamples(RECOVERED_VALUES), ...overrides });
  return createPostRunAdvice(context, createFinishedRun(run)).body;
}

it('names what makes tomorrow a rest day', () => {
  expect(getBody({}, { samples: createSamples({ sleep_minutes: 320 }) })).toContain(
    'With just 5h 20m of sleep',
  );
});

it('asks for fresh legs before a second hard session', () => {
  expect(
    getBody({ sessionType: 'intervals' }, { runs: [createCoachRun(72, { sessionType: 'long' })] }),
  ).toContain('one more hard session, but wait until your legs feel fresh');
});

it('names the hard-session limit once the run has reached it', () => {
  expect(
    getBody({ sessionType: 'tempo' }, { runs: [createCoachRun(72, { sessionType: 'tempo' })] }),
  ).toContain('two hard sessions in seven days');
});

it('explains the recovery limit after a marathon', () => {
  expect(getBody({ distanceM: 42_195, movingTimeS: 13_800 })).toMatch(/42\.2 km.*at least 48 hours/);
});
