import { getDayKey } from '@/utils/dayKey';
import { formatElevation } from '@/utils/formatDistance';
import { formatDuration } from '@/utils/formatDuration';
import type { Units } from '@/utils/units';
import type { FinishedRun } from '../finishedRun';
import { isVeryLongRun } from '../planSelection';
import { FULL_SLEEP_MIN } from '../readiness';
import { isHardSession } from '../runHistory';
import { TEMPO_HIGH_INTENSITY_S } from '../sessionType';
import type { CoachContext, CoachInputs, Tip } from '../types';
import { selectVariant } from './wording';

/** The tips between the drink tip and the sleep tip, which every run gets. */
const MAX_OPTIONAL_TIP_COUNT = 2;
const SHORT_RUN_DURATION_S = 25 * 60;
const REFUEL_DURATION_S = 60 * 60;
const ELECTROLYTE_DURATION_S = 80 * 60;
/** The moving time that 100 ml of water replaces. */
const DURATION_PER_100_ML_S = 10 * 60;
const HILLY_RUN_GAIN_M = 150;
const MORNING_START_HOUR = 4;
const MORNING_END_HOUR = 10;
const LATE_EVENING_HOUR = 20;

function selectRunVariant(run: FinishedRun, variants: string[]): string {
  return selectVariant(getDayKey(run.endedAt), variants);
}

function adviseOnDrink({ movingTimeS }: FinishedRun): string {
  if (movingTimeS < SHORT_RUN_DURATION_S) return 'A glass of water is enough after a run of this length.';
  if (movingTimeS >= ELECTROLYTE_DURATION_S) {
    return `After ${formatDuration(movingTimeS)} on your feet, keep sipping for a few hours and have something salty.`;
  }
  return `Drink about ${Math.round(movingTimeS / DURATION_PER_100_ML_S) * 100} ml in the hour after your run.`;
}

function adviseOnClimb({ elevationGainM }: FinishedRun, units: Units): string | null {
  if (elevationGainM === null || elevationGainM < HILLY_RUN_GAIN_M) return null;
  return `You climbed ${formatElevation(elevationGainM, units)}. Give your calves and quads a gentle stretch.`;
}

function adviseOnCoolDown({ highIntensityS, sessionType }: FinishedRun): string | null {
  if (highIntensityS !== null && highIntensityS >= TEMPO_HIGH_INTENSITY_S) {
    return `You spent ${formatDuration(highIntensityS)} in zone 4 or above. Walk for five minutes before you sit down.`;
  }
  return isHardSession(sessionType) ? 'That was hard work. Walk for five minutes before you sit down.' : null;
}

function adviseOnFood(run: FinishedRun): string | null {
  if (isVeryLongRun(run)) return 'Have a snack straight away, then a full meal with plenty of carbohydrate.';
  if (run.movingTimeS >= REFUEL_DURATION_S || run.sessionType !== 'easy') {
    return selectRunVariant(run, [
      'Refuel within the hour with some carbohydrate and protein.',
      'Eat within the hour. Yoghurt and a banana will do nicely.',
    ]);
  }
  const hour = new Date(run.endedAt).getHours();
  const isMorning = hour >= MORNING_START_HOUR && hour < MORNING_END_HOUR;
  return isMorning ? 'Follow a morning run with a proper breakfast.' : null;
}

function adviseOnMobility(run: FinishedRun): string | null {
  if (run.movingTimeS < SHORT_RUN_DURATION_S) return null;
  return selectRunVariant(run, [
    'Loosen your calves and hips for five minutes while they are warm.',
    "Get up and move now and then, so that your legs don't stiffen.",
    'Stretch your calves and hamstrings gently, 30 seconds a side.',
  ]);
}

function adviseOnSleep(run: FinishedRun, { sleep }: CoachInputs): string {
  const hour = new Date(run.endedAt).getHours();
  if (hour >= LATE_EVENING_HOUR || hour < MORNING_START_HOUR) {
    return 'A late run can keep you awake, so wind down before bed.';
  }
  if (sleep && sleep.value < FULL_SLEEP_MIN) {
    return `You ran on ${formatDuration(sleep.value * 60)} of sleep. Make tonight an early night.`;
  }
  return selectRunVariant(run, [
    'Aim for eight hours of sleep tonight.',
    'Sleep is when training turns into fitness, so get a full night.',
  ]);
}

/** Returns two to four tips. */
export function createRecoveryTips(run: FinishedRun, inputs: CoachInputs, { units }: CoachContext): Tip[] {
  const candidates = [
    { topic: 'food', text: adviseOnFood(run) },
    { topic: 'climb', text: adviseOnClimb(run, units) },
    { topic: 'walk', text: adviseOnCoolDown(run) },
    { topic: 'mobility', text: adviseOnMobility(run) },
  ] as const;
  const optionalTips = candidates.flatMap(({ topic, text }) => (text === null ? [] : { topic, text }));
  return [
    { topic: 'drink', text: adviseOnDrink(run) },
    ...optionalTips.slice(0, MAX_OPTIONAL_TIP_COUNT),
    { topic: 'sleep', text: adviseOnSleep(run, inputs) },
  ];
}
