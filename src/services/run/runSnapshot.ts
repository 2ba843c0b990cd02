import type { Coordinate } from '@/domain/geo/coordinate';
import { getGuidance } from '@/domain/navigation/guidance';
import { getRouteProgress } from '@/domain/navigation/routeProgress';
import type { Guidance } from '@/domain/navigation/types';
import { getCurrentSpeedMps } from '@/domain/recording/recorder';
import { estimateRemainingS } from '@/domain/run/recentSpeed';
import type { GpsStatus, RunSnapshot } from '@/store/activeRunStore';
import type { RunData } from './runData';

export function getRunGuidance({ state, guidedRoute }: RunData): Guidance {
  return guidedRoute ? getGuidance(state.navigation, guidedRoute.course) : { type: 'free_run' };
}

export function getGpsStatus({ state, hasTrackingFailed }: RunData): GpsStatus {
  return hasTrackingFailed ? 'unavailable' : state.signal;
}

export function getPosition({ state }: RunData): Coordinate | null {
  const fix = state.filter.acceptedFix;
  return fix && { lat: fix.lat, lon: fix.lon };
}

export function createRunSnapshot(data: RunData, heartRateBpm: number | null, now: number): RunSnapshot {
  const { run, state, guidedRoute } = data;
  const { recorder, navigation } = state;
  const fix = state.signal === 'good' ? state.filter.acceptedFix : null;
  const progress = guidedRoute && getRouteProgress(navigation, guidedRoute.course);
  const isUnderway = progress !== null && !navigation.isFinished;

  return {
    id: run.id,
    status: state.status,
    startedAt: run.startedAt,
    route: guidedRoute?.route ?? null,
    isReversed: run.isReversed,
    workout: run.workout,
    timer: state.timer,
    distanceM: recorder.distanceM,
    movingTimeS: recorder.movingTimeS,
    speedMps: fix && getCurrentSpeedMps(recorder, fix.timestamp),
    heartRateBpm,
    position: getPosition(data),
    headingDeg: recorder.headingDeg,
    gpsStatus: getGpsStatus(data),
    guidance: getRunGuidance(data),
    progress,
    estimatedFinishAt: isUnderway
      ? now + 1000 * estimateRemainingS(recorder, progress.remainingM, data.recentSpeedMps)
      : null,
    liveTrace: data.liveTrace,
    isMuted: state.isMuted,
    lowBatteryLevel: data.lowBatteryLevel,
    hasWriteFailed: data.hasWriteFailed,
    summary: state.status === 'ended' ? run : null,
  };
}
