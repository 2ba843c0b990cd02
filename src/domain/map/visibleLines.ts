import { findSegmentIndex, getCoordinateAtDistance, getCumulativeDistances } from '../geo/line';
import type { MapFrame } from './frame';
import { createChunk, getChunkLengthM, getLineChunks, getVisibleParts, type LineChunk } from './lineChunks';
import type { MapLine, MapLineKind, ProgressLine } from './types';

function splitChunk({ points }: LineChunk, distanceM: number): [LineChunk, LineChunk] {
  const distancesM = getCumulativeDistances(points);
  const nextIndex = findSegmentIndex(distancesM, distanceM) + 1;
  const splitPoint = getCoordinateAtDistance(points, distancesM, distanceM);
  return [
    createChunk([...points.slice(0, nextIndex), splitPoint]),
    createChunk([splitPoint, ...points.slice(nextIndex)]),
  ];
}

function getLineParts({ id, kind, points, progressM = 0 }: ProgressLine, frame: MapFrame): MapLine[] {
  let remainingProgressM = progressM;
  return getLineChunks(points).flatMap((chunk, chunkIndex) => {
    const getParts = (section: LineChunk, sectionKind: MapLineKind): MapLine[] =>
      getVisibleParts(section, frame).map((partPoints, partIndex) => ({
        id: `${id}:${sectionKind}:${chunkIndex}:${partIndex}`,
        kind: sectionKind,
        points: partPoints,
      }));

    const chunkProgressM = remainingProgressM;
    if (chunkProgressM <= 0) return getParts(chunk, kind);
    remainingProgressM -= getChunkLengthM(chunk);
    if (remainingProgressM >= 0) return getParts(chunk, 'trace');
    const [behind, ahead] = splitChunk(chunk, chunkProgressM);
    return [...getParts(behind, 'trace'), ...getParts(ahead, kind)];
  });
}

/** Returns what a map draws of `lines`: parts that are simplified for `frame` and clipped to it. */
export function getVisibleLines(lines: readonly ProgressLine[], frame: MapFrame): MapLine[] {
  return lines.flatMap((line) => getLineParts(line, frame));
}
