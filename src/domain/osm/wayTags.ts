import { truncateText } from '@/utils/text';
import { WAY_CLASS, type WayAttributes, type WayClass } from '../ways/types';

export type OsmTags = Pick<ReadonlyMap<string, string>, 'get'>;

const MAX_NAME_LENGTH = 80;

const HIGHWAYS_BY_CLASS: [WayClass, string[]][] = [
  [WAY_CLASS.path, ['footway', 'path', 'track', 'bridleway', 'cycleway', 'pedestrian']],
  [WAY_CLASS.steps, ['steps']],
  [WAY_CLASS.service, ['service']],
  [WAY_CLASS.minorRoad, ['residential', 'living_street', 'unclassified', 'road']],
  [WAY_CLASS.majorRoad, ['tertiary', 'secondary', 'primary', 'trunk']],
  [WAY_CLASS.majorRoad, ['tertiary_link', 'secondary_link', 'primary_link', 'trunk_link']],
];

const CLASS_BY_HIGHWAY = new Map<string | undefined, WayClass>(
  HIGHWAYS_BY_CLASS.flatMap(([wayClass, highways]) => highways.map((highway) => [highway, wayClass])),
);

const FORBIDDING_VALUES = new Set<string | undefined>(['no', 'private']);
const PERMITTING_VALUES = new Set<string | undefined>(['yes', 'designated', 'permissive']);

/** The `foot` tag overrides the general `access` and `motorroad` tags. */
function isOpenToRunners(tags: OsmTags): boolean {
  const foot = tags.get('foot');
  if (PERMITTING_VALUES.has(foot)) return true;
  if (FORBIDDING_VALUES.has(foot)) return false;
  return !FORBIDDING_VALUES.has(tags.get('access')) && tags.get('motorroad') !== 'yes';
}

/** Returns null for a way that a runner cannot or may not use. */
export function getWalkableAttributes(tags: OsmTags): WayAttributes | null {
  const wayClass = CLASS_BY_HIGHWAY.get(tags.get('highway'));
  if (wayClass === undefined || !isOpenToRunners(tags)) return null;
  const name = tags.get('name')?.trim();
  return { wayClass, name: name ? truncateText(name, MAX_NAME_LENGTH) : null };
}
