import { useMemo, useState, type ReactNode } from 'react';
import { getCoordinateAtDistance } from '@/domain/geo/line';
import { measureTrace } from '@/domain/history/measuredTrace';
import { getAverageSpeedMps } from '@/domain/history/runFigures';
import { createTraceSeries, type TraceSample } from '@/domain/recording/traceAnalysis';
import type { Run, Trace } from '@/domain/recording/types';
import { useUnits } from '@/hooks/useSettings';
import { formatPace } from '@/utils/formatDuration';
import type { ChartPoint } from '../charts/chartGeometry';
import { TraceChart } from './TraceChart';
import { TraceMap } from './TraceMap';

/** An even effort must look even, so each axis spans at least this much. */
const MIN_SPEED_SPAN_MPS = 1;
const MIN_HEART_RATE_SPAN_BPM = 30;

function selectPoints(series: readonly TraceSample[], field: 'speedMps' | 'avgHr'): ChartPoint[] {
  return series.flatMap(({ distanceM, [field]: y }) => (y === null ? [] : [{ x: distanceM, y }]));
}

/** The map with the pace and heart-rate charts. Scrubbing either chart moves one cursor on all three. */
export function TraceExplorer({ run, trace }: { run: Run; trace: Trace }): ReactNode {
  const units = useUnits();
  const [cursorM, setCursorM] = useState<number | null>(null);
  const series = useMemo(() => createTraceSeries(trace), [trace]);
  const { points, distancesM } = useMemo(() => measureTrace(trace), [trace]);
  const cursor = cursorM === null ? null : getCoordinateAtDistance(points, distancesM, cursorM);

  return (
    <>
      <TraceMap runId={run.id} trace={trace} cursor={cursor} />
      <TraceChart
        title="Pace"
        tone="info"
        points={selectPoints(series, 'speedMps')}
        averageY={getAverageSpeedMps(run)}
        minYSpan={MIN_SPEED_SPAN_MPS}
        formatValue={(speedMps) => `${formatPace(speedMps, units)} /${units}`}
        cursorM={cursorM}
        onScrub={setCursorM}
      />
      <TraceChart
        title="Heart rate"
        tone="danger"
        points={selectPoints(series, 'avgHr')}
        averageY={run.avgHr}
        minYSpan={MIN_HEART_RATE_SPAN_BPM}
        formatValue={(bpm) => `${Math.round(bpm)} bpm`}
        cursorM={cursorM}
        onScrub={setCursorM}
      />
    </>
  );
}
