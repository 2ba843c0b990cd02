import { E7_PER_DEGREE, type WayPoints } from '../ways/types';
import { CorruptExtractError, UnsupportedExtractError } from './errors';
import { assertWithinLimit } from './limits';

const MAX_ID_OFFSET = 0xffffffff;
const MAX_LATITUDE_E7 = 90 * E7_PER_DEGREE;
const MAX_LONGITUDE_E7 = 180 * E7_PER_DEGREE;

export interface NodeList extends WayPoints {
  ids: number[];
}

/** Ids exceed 32 bits, so a page stores them as offsets from its first one. */
interface NodePage {
  idOffsets: Uint32Array;
  latitudesE7: Int32Array;
  longitudesE7: Int32Array;
}

/** Returns the index of the last of the ascending `values` that is at most `target`, or 0. */
function findFloorIndex(values: ArrayLike<number>, target: number): number {
  let low = 0;
  let high = values.length - 1;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (values[middle] <= target) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** The coordinates of an extract's nodes. Extracts list them in ascending id order, before the ways. */
export class NodeIndex {
  private readonly pages: NodePage[] = [];
  private readonly firstIds: number[] = [];
  private lastId = -Infinity;
  private nodeCount = 0;

  addNodes(nodes: NodeList): void {
    this.nodeCount += nodes.ids.length;
    assertWithinLimit('nodes', this.nodeCount);
    for (let start = 0; start < nodes.ids.length;) start = this.addPage(nodes, start);
  }

  /** Returns the stretches of a way whose nodes are known. An extract cuts ways off at its border. */
  resolveWay(nodeIds: readonly number[]): WayPoints[] {
    if (this.pages.length === 0) return [];
    const stretches: WayPoints[] = [];
    let stretch: WayPoints = { latitudesE7: [], longitudesE7: [] };
    let pageIndex = 0;
    let page = this.pages[0];
    let index = 0;
    for (const id of nodeIds) {
      // The nodes of a way were usually created together, so the next entry is tried before a search.
      if (page.idOffsets[++index] !== id - this.firstIds[pageIndex]) {
        pageIndex = findFloorIndex(this.firstIds, id);
        page = this.pages[pageIndex];
        index = findFloorIndex(page.idOffsets, id - this.firstIds[pageIndex]);
      }
      if (page.idOffsets[index] === id - this.firstIds[pageIndex]) {
        stretch.latitudesE7.push(page.latitudesE7[index]);
        stretch.longitudesE7.push(page.longitudesE7[index]);
        if (stretch.latitudesE7.length === 2) stretches.push(stretch);
      } else {
        stretch = { latitudesE7: [], longitudesE7: [] };
      }
    }
    return stretches;
  }

  /** Stores the nodes from `start` whose ids fit one page, and returns the index of the next node. */
  private addPage({ ids, latitudesE7, longitudesE7 }: NodeList, start: number): number {
    const firstId = ids[start];
    const end = Math.max(start, findFloorIndex(ids, firstId + MAX_ID_OFFSET)) + 1;
    const page = {
      idOffsets: new Uint32Array(end - start),
      latitudesE7: new Int32Array(end - start),
      longitudesE7: new Int32Array(end - start),
    };
    for (let index = start; index < end; index++) {
      const latE7 = latitudesE7[index];
      const lonE7 = longitudesE7[index];
      if (ids[index] < this.lastId) throw new UnsupportedExtractError();
      if (latE7 > MAX_LATITUDE_E7 || latE7 < -MAX_LATITUDE_E7) throw new CorruptExtractError();
      if (lonE7 > MAX_LONGITUDE_E7 || lonE7 < -MAX_LONGITUDE_E7) throw new CorruptExtractError();
      this.lastId = ids[index];
      page.idOffsets[index - start] = ids[index] - firstId;
      page.latitudesE7[index - start] = latE7;
      page.longitudesE7[index - start] = lonE7;
    }
    this.pages.push(page);
    this.firstIds.push(firstId);
    assertWithinLimit('nodePages', this.pages.length);
    return end;
  }
}
