import type { DayKey } from '@/utils/dayKey';
import type { Units } from '@/utils/units';
import type { DailyValue } from '../health/types';
import type { HeartRateZone } from '../profile/heartRateZones';
import type { SessionType, Workout } from '../workout/types';

export type Plan = 'rest' | SessionType;

/** The fields of a saved run that readiness and the plan depend on. */
export interface CoachRun {
  endedAt: number;
  movingTimeS: number;
  distanceM: number;
  sessionType: SessionType;
}

/** Everything that the rule engine reads. */
export interface CoachContext {
  now: number;
  maxHr: number;
  units: Units;
  samples: readonly DailyValue[];
  /** In any order. */
  runs: readonly CoachRun[];
}

export interface DatedValue {
  date: DayKey;
  value: number;
}

interface ScoredValue extends DatedValue {
  /** Points added to the readiness score. */
  contribution: number;
}

export interface ComparedValue extends ScoredValue {
  /** Null until enough earlier days have a value. */
  baseline: number | null;
}

/** The values behind a message. A health input is null when it is missing. */
export interface CoachInputs {
  hrv: ComparedValue | null;
  restingHr: ComparedValue | null;
  /** In minutes. */
  sleep: ScoredValue | null;
  vo2Max: DatedValue | null;
  recentRuns: { count: number; lastEndedAt: number | null; contribution: number };
  hardSessions: { count: number; lastEndedAt: number | null };
}

export type TipTopic = 'drink' | 'food' | 'walk' | 'mobility' | 'climb' | 'sleep' | 'effort';

export interface Tip {
  topic: TipTopic;
  text: string;
}

export type AchievementKind =
  'first_run' | 'longest_run' | 'route_record' | 'plan_completed' | 'weekly_total' | 'run_finished';

/** The fact that a post-run headline celebrates. */
export interface Achievement {
  kind: AchievementKind;
  detail: string;
}

/** A message as the rule engine returns it, before it is stored. */
export interface CoachAdvice {
  dayKey: DayKey;
  kind: 'morning' | 'post_run';
  basisRunId: string | null;
  readinessScore: number;
  inputs: CoachInputs;
  plan: Plan;
  /** Null for rest, like `durationMin`, `distanceM` and `hrZone`. */
  workout: Workout | null;
  durationMin: number | null;
  distanceM: number | null;
  hrZone: HeartRateZone | null;
  headline: string;
  body: string;
  tips: Tip[];
  achievement: Achievement | null;
  createdAt: number;
}

export interface CoachMessage extends CoachAdvice {
  id: string;
  /** False once a later message has replaced it on the same day. */
  isActive: boolean;
  sentToWatch: boolean;
}

export type CoachMessageSummary = Pick<
  CoachMessage,
  'id' | 'dayKey' | 'kind' | 'readinessScore' | 'plan' | 'durationMin' | 'headline'
>;
