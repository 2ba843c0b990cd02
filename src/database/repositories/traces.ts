import { eq, sql } from 'drizzle-orm';
import type { Trace, TracePoint } from '@/domain/recording/types';
import type { Queries } from '../database';
import { insertRows } from '../insertRows';
import { traceBatches } from '../schema/runs';

/** A point is stored as five doubles: lat, lon, ele, t and hr, with NaN for null. */
const VALUES_PER_POINT = 5;

function encodeTracePoints(points: readonly TracePoint[]): Uint8Array {
  const values = new Float64Array(points.length * VALUES_PER_POINT);
  points.forEach(({ lat, lon, ele, t, hr }, index) => {
    values.set([lat, lon, ele ?? NaN, t, hr ?? NaN], index * VALUES_PER_POINT);
  });
  return new Uint8Array(values.buffer);
}

function decodeTracePoints(encodedPoints: Uint8Array): TracePoint[] {
  // The copy aligns the bytes, which may be a view at any offset of the driver's buffer.
  const values = new Float64Array(new Uint8Array(encodedPoints).buffer);
  const readNullable = (index: number): number | null => (Number.isNaN(values[index]) ? null : values[index]);
  const points: TracePoint[] = [];
  for (let index = 0; index < values.length; index += VALUES_PER_POINT) {
    points.push({
      lat: values[index],
      lon: values[index + 1],
      ele: readNullable(index + 2),
      t: values[index + 3],
      hr: readNullable(index + 4),
    });
  }
  return points;
}

export async function insertTrace(queries: Queries, runId: string, trace: Trace): Promise<void> {
  const rows = trace.map((points, segmentIndex) => ({
    runId,
    segmentIndex,
    points: encodeTracePoints(points),
  }));
  await insertRows(queries, traceBatches, rows);
}

/** Returns a function that appends a batch. Preparing once saves building the SQL for each write. */
export function prepareBatchAppend(
  queries: Queries,
  runId: string,
): (segmentIndex: number, points: readonly TracePoint[]) => Promise<unknown> {
  const statement = queries
    .insert(traceBatches)
    .values({ runId, segmentIndex: sql.placeholder('segmentIndex'), points: sql.placeholder('points') })
    .prepare();
  return (segmentIndex, points) => statement.run({ segmentIndex, points: encodeTracePoints(points) });
}

/** Call it in a transaction. */
export async function replaceTrace(queries: Queries, runId: string, trace: Trace): Promise<void> {
  await queries.delete(traceBatches).where(eq(traceBatches.runId, runId));
  await insertTrace(queries, runId, trace);
}

/** Returns no segments for an unknown `runId`. */
export async function getTrace(queries: Queries, runId: string): Promise<Trace> {
  const rows = await queries
    .select({ segmentIndex: traceBatches.segmentIndex, points: traceBatches.points })
    .from(traceBatches)
    .where(eq(traceBatches.runId, runId))
    .orderBy(traceBatches.id);
  const batchesBySegment: TracePoint[][][] = [];
  for (const { segmentIndex, points } of rows) {
    (batchesBySegment[segmentIndex] ??= []).push(decodeTracePoints(points));
  }
  return batchesBySegment.map((batches) => batches.flat());
}
