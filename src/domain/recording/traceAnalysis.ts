import { METERS_PER_UNIT, type Units } from '@/utils/units';
import { getDistanceM } from '../geo/coordinate';
import { MIN_MOVING_SPEED_MPS } from './recorder';
import type { Trace } from './types';

const MAX_SERIES_LENGTH = 120;
/** Over a shorter distance, GPS error dominates the pace. */
const MIN_SECTION_M = 50;

export interface TraceSection {
  distanceM: number;
  movingTimeS: number;
  /** Null without moving time. */
  speedMps: number | null;
  avgHr: number | null;
  elevationChangeM: number | null;
}

/** The line between two consecutive trace points, or a part of it. */
interface Step {
  distanceM: number;
  movingTimeS: number;
  hr: number | null;
  elevationChangeM: number | null;
}

function listSteps(trace: Trace): Step[] {
  return trace.flatMap((segment) =>
    segment.slice(1).map((to, index) => {
      const from = segment[index];
      const distanceM = getDistanceM(from, to);
      const durationS = (to.t - from.t) / 1000;
      return {
        distanceM,
        movingTimeS: distanceM / durationS >= MIN_MOVING_SPEED_MPS ? durationS : 0,
        hr: to.hr,
        elevationChangeM: from.ele === null || to.ele === null ? null : to.ele - from.ele,
      };
    }),
  );
}

function scaleStep(step: Step, distanceM: number): Step {
  const fraction = distanceM / step.distanceM;
  const elevationChangeM = step.elevationChangeM === null ? null : step.elevationChangeM * fraction;
  return { distanceM, movingTimeS: step.movingTimeS * fraction, hr: step.hr, elevationChangeM };
}

function summarizeSteps(steps: readonly Step[]): TraceSection {
  let distanceM = 0;
  let movingTimeS = 0;
  let heartRateTimeS = 0;
  let weightedHeartRateSum = 0;
  let elevationChangeM: number | null = null;
  for (const step of steps) {
    distanceM += step.distanceM;
    movingTimeS += step.movingTimeS;
    if (step.elevationChangeM !== null) elevationChangeM = (elevationChangeM ?? 0) + step.elevationChangeM;
    if (step.hr === null) continue;
    heartRateTimeS += step.movingTimeS;
    weightedHeartRateSum += step.hr * step.movingTimeS;
  }
  return {
    distanceM,
    movingTimeS,
    speedMps: movingTimeS > 0 ? distanceM / movingTimeS : null,
    avgHr: heartRateTimeS > 0 ? Math.round(weightedHeartRateSum / heartRateTimeS) : null,
    elevationChangeM,
  };
}

/** Cuts `steps` every `sectionLengthM`. A remainder below `MIN_SECTION_M` is omitted. */
function divideSteps(steps: readonly Step[], sectionLengthM: number): TraceSection[] {
  const sections: Step[][] = [[]];
  let missingM = sectionLengthM;
  for (const step of steps) {
    let unassignedM = step.distanceM;
    while (unassignedM > 0) {
      const partM = Math.min(unassignedM, missingM);
      sections[sections.length - 1].push(scaleStep(step, partM));
      unassignedM -= partM;
      missingM -= partM;
      if (missingM > 0) continue;
      sections.push([]);
      missingM = sectionLengthM;
    }
  }
  return sections.map(summarizeSteps).filter(({ distanceM }) => Math.round(distanceM) >= MIN_SECTION_M);
}

/** The average heart rate is weighted by moving time. */
export function summarizeTrace(trace: Trace): TraceSection {
  return summarizeSteps(listSteps(trace));
}

/** Returns one section per kilometer or mile; the last one may be shorter. */
export function calculateSplits(trace: Trace, units: Units): TraceSection[] {
  return divideSteps(listSteps(trace), METERS_PER_UNIT[units]);
}

/** `distanceM` counts from the start of the run to the end of the section that the values describe. */
export type TraceSample = Pick<TraceSection, 'distanceM' | 'speedMps' | 'avgHr'>;

/** Returns evenly spaced samples for the pace and heart-rate charts. */
export function createTraceSeries(trace: Trace): TraceSample[] {
  const steps = listSteps(trace);
  const sectionLengthM = Math.max(MIN_SECTION_M, summarizeSteps(steps).distanceM / MAX_SERIES_LENGTH);
  return divideSteps(steps, sectionLengthM).map(({ distanceM, speedMps, avgHr }, index) => ({
    distanceM: index * sectionLengthM + distanceM,
    speedMps,
    avgHr,
  }));
}
