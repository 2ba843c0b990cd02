import type { Guidance } from '@/domain/navigation/types';
import { describeGuidance, type GuidanceText } from '@/domain/run/describeGuidance';
import { getWorkoutProgress } from '@/domain/run/workoutProgress';
import type { Workout } from '@/domain/workout/types';
import type { GpsStatus, RunSnapshot } from '@/store/activeRunStore';
import { formatTimer } from '@/utils/formatDuration';
import type { Units } from '@/utils/units';
import { getTurnIcon } from '../routes/turnIcons';
import type { IconName } from '../ui/Icon';
import type { SurfaceVariant } from '../ui/surfaces';

interface CueStyle {
  variant: SurfaceVariant;
  icon: IconName;
  iconRotationDeg?: number;
  chainedIcon?: IconName;
  isTitleNumeric?: boolean;
  action?: 'reverse' | 'retry_tracking';
}

export type Cue = CueStyle & GuidanceText;

const PAUSED_CUE: Cue = {
  variant: 'neutral',
  icon: 'pause',
  title: 'Paused',
  detail: "Resume when you're ready",
};

/** Without a usable position, the last guidance may be out of date, so these replace it. */
const GPS_CUES: Record<Exclude<GpsStatus, 'good'>, Cue> = {
  searching: {
    variant: 'neutral',
    icon: 'locate',
    title: 'Waiting for GPS',
    detail: 'Open sky finds you faster',
  },
  weak: {
    variant: 'warning',
    icon: 'locate',
    title: 'Weak GPS signal',
    detail: 'Waiting for a better position',
  },
  lost: { variant: 'warning', icon: 'warning', title: 'GPS signal lost', detail: 'The timer keeps running' },
  unavailable: {
    variant: 'danger',
    icon: 'warning',
    title: 'GPS is off',
    detail: "Your distance isn't being recorded",
    action: 'retry_tracking',
  },
};

function getGuidanceStyle(guidance: Guidance, mapHeadingDeg: number): CueStyle {
  switch (guidance.type) {
    case 'turn':
      return {
        variant: 'accent',
        icon: getTurnIcon(guidance.turn),
        chainedIcon: guidance.chainedTurn ? getTurnIcon(guidance.chainedTurn) : undefined,
        isTitleNumeric: true,
      };
    case 'approach':
    case 'off_route':
    case 'wrong_turn':
      return {
        variant: guidance.type === 'approach' ? 'accentOutline' : 'danger',
        icon: { material: 'north' },
        // A standing runner has no direction of travel, so the arrow then matches the line on the map.
        iconRotationDeg: guidance.pointer.relativeBearingDeg ?? guidance.pointer.bearingDeg - mapHeadingDeg,
      };
    case 'wrong_way':
      return { variant: 'warning', icon: { material: 'u-turn-left' }, action: 'reverse' };
    case 'arrived':
      return { variant: 'accent', icon: 'flag' };
    case 'joining':
      return { variant: 'accent', icon: 'trail-sign' };
    case 'free_run':
      return { variant: 'accentOutline', icon: 'footsteps' };
    case 'locating':
      return { variant: 'neutral', icon: 'locate' };
  }
}

function getWorkoutCue(workout: Workout, elapsedS: number): Cue | null {
  const progress = getWorkoutProgress(workout, elapsedS);
  if (!progress) return null;
  const { name, minBpm, maxBpm } = progress.step;
  return {
    variant: 'accent',
    icon: 'stopwatch',
    title: formatTimer(progress.remainingS),
    detail: `${name} · ${minBpm}–${maxBpm} bpm`,
    isTitleNumeric: true,
  };
}

interface CueContext {
  units: Units;
  elapsedS: number;
  /** The bearing that points up on the map. */
  mapHeadingDeg: number;
}

/** Returns what the cue card shows. Without a route to follow, a workout's current step takes the card. */
export function getCue(
  {
    status,
    gpsStatus,
    guidance,
    workout,
  }: Pick<RunSnapshot, 'status' | 'gpsStatus' | 'guidance' | 'workout'>,
  { units, elapsedS, mapHeadingDeg }: CueContext,
): Cue {
  if (status === 'paused') return PAUSED_CUE;
  if (gpsStatus !== 'good') return GPS_CUES[gpsStatus];
  const workoutCue = workout && guidance.type === 'free_run' ? getWorkoutCue(workout, elapsedS) : null;
  return workoutCue ?? { ...getGuidanceStyle(guidance, mapHeadingDeg), ...describeGuidance(guidance, units) };
}
