import { OversizedExtractError } from './errors';

/** The file size does not bound memory, because zlib can expand data a thousandfold. These limits do. */
const MAX_COUNTS = {
  /** 12 bytes each. */
  nodes: 12_000_000,
  nodePages: 100_000,
  groupsPerBlock: 10_000,
  /** The strings of a block, or the values of a packed field. A block usually has 8,000 nodes. */
  listEntries: 4_000_000,
  /** OpenStreetMap's own limit. */
  nodesPerWay: 2000,
  /** After the subdivision of long segments. */
  wayPoints: 10_000_000,
  cells: 300_000,
  pathNames: 500_000,
};

export function assertWithinLimit(limitName: keyof typeof MAX_COUNTS, count: number): void {
  if (count > MAX_COUNTS[limitName]) throw new OversizedExtractError();
}
