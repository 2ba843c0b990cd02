import { MAX_HARD_SESSION_COUNT } from '@/domain/coach/planSelection';
import type { TrendInput } from '@/domain/coach/trends';
import type { CoachInputs, ComparedValue, DatedValue } from '@/domain/coach/types';
import { getDurationScale } from '@/domain/coach/workouts';
import { getDayKey, getDayStart, type DayKey } from '@/utils/dayKey';
import { formatRelativeDate } from '@/utils/formatDate';
import { formatDuration } from '@/utils/formatDuration';

export interface InputDescription {
  label: string;
  trend: TrendInput;
  /** Null when the input is missing. */
  value: string | null;
  /** The date of the value and what it is compared with. */
  detail: string;
  /** Points added to the score. Null for an input that affects only the plan. */
  contribution: number | null;
}

export const formatHrv = (hrvMs: number): string => `${Math.round(hrvMs)} ms`;
export const formatBpm = (bpm: number): string => `${Math.round(bpm)} bpm`;
export const formatSleep = (sleepMin: number): string => formatDuration(sleepMin * 60);
export const formatVo2Max = (vo2Max: number): string => vo2Max.toFixed(1);

/** "+15", "0", "−10" */
export function formatSignedInteger(value: number): string {
  if (value === 0) return '0';
  return value > 0 ? `+${value}` : `−${-value}`;
}

/** "Today", "Yesterday", "Thu 7 Jan" */
export function formatRelativeDay(dayKey: DayKey, today: DayKey): string {
  return formatRelativeDate(getDayStart(dayKey), getDayStart(today));
}

function describeBaseline({ date, baseline }: ComparedValue, baselineName: string, today: DayKey): string {
  const comparison = baseline === null ? 'no baseline yet' : `${baselineName} ${Math.round(baseline)}`;
  return `${formatRelativeDay(date, today)} · ${comparison}`;
}

function describeNight(wakeDate: DayKey, today: DayKey): string {
  return wakeDate === today ? 'Last night' : formatRelativeDay(wakeDate, today);
}

function describeDurationScale(vo2Max: DatedValue, today: DayKey): string {
  const percent = Math.round((getDurationScale(vo2Max) - 1) * 100);
  const day = formatRelativeDay(vo2Max.date, today);
  if (percent === 0) return `${day} · usual length`;
  return `${day} · runs ${Math.abs(percent)}% ${percent > 0 ? 'longer' : 'shorter'}`;
}

function describeLastRun(endedAt: number | null, today: DayKey, textWithoutRun: string): string {
  return endedAt === null ? textWithoutRun : formatRelativeDay(getDayKey(endedAt), today);
}

/** Dates are relative to `today`, so that a past message never calls its own day "Today". */
export function describeInputs(inputs: CoachInputs, today: DayKey): InputDescription[] {
  const { hrv, sleep, restingHr, vo2Max, recentRuns, hardSessions } = inputs;
  return [
    {
      label: 'HRV',
      trend: 'hrv',
      value: hrv && formatHrv(hrv.value),
      detail: hrv ? describeBaseline(hrv, 'avg', today) : 'No reading',
      contribution: hrv?.contribution ?? 0,
    },
    {
      label: 'Sleep',
      trend: 'sleep',
      value: sleep && formatSleep(sleep.value),
      detail: sleep ? describeNight(sleep.date, today) : 'Not recorded',
      contribution: sleep?.contribution ?? 0,
    },
    {
      label: 'Resting HR',
      trend: 'resting-hr',
      value: restingHr && formatBpm(restingHr.value),
      detail: restingHr ? describeBaseline(restingHr, 'base', today) : 'No reading',
      contribution: restingHr?.contribution ?? 0,
    },
    {
      label: 'Runs 48 h',
      trend: 'runs',
      value: String(recentRuns.count),
      detail: describeLastRun(recentRuns.lastEndedAt, today, 'None in 48 hours'),
      contribution: recentRuns.contribution,
    },
    {
      label: 'VO2 Max',
      trend: 'vo2-max',
      value: vo2Max && formatVo2Max(vo2Max.value),
      detail: vo2Max ? describeDurationScale(vo2Max, today) : 'No recent reading',
      contribution: null,
    },
    {
      label: 'Hard runs 7 d',
      trend: 'runs',
      value: `${hardSessions.count} of ${MAX_HARD_SESSION_COUNT}`,
      detail: describeLastRun(hardSessions.lastEndedAt, today, 'None in 7 days'),
      contribution: null,
    },
  ];
}
