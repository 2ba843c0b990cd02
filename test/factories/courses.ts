import type { Bookmark } from '@/domain/bookmarks/types';
import { createCourse, type Course } from '@/domain/navigation/course';
import { getGuidance } from '@/domain/navigation/guidance';
import { getRouteProgress } from '@/domain/navigation/routeProgress';
import type { RunEvent } from '@/domain/run/runState';
import { replayFixes, type ReplayedEvent, type ReplayOptions } from '../replayFixes';
import { createFixes, type FixOptions, type PathStep } from './fixes';
import { createPoints, type Offset } from './geo';
import { createTestRoute } from './routes';

/** Reads "0,0 0,600" as meters east and north. */
export function parseOffsets(text: string): Offset[] {
  return text.split(' ').map((pair) => {
    const [eastM, northM] = pair.split(',').map(Number);
    return [eastM, northM];
  });
}

/** Legs of `legM`, alternately east and west, that are `spacingM` apart at their open ends. */
export function createSwitchbacks(hairpinCount: number, legM: number, spacingM: number): Offset[] {
  const widthM = Math.sqrt(legM ** 2 - (spacingM / 2) ** 2);
  return Array.from({ length: hairpinCount + 2 }, (_, index) => [
    (index % 2) * widthM,
    (index * spacingM) / 2,
  ]);
}

/** Clockwise laps of 400 m. */
export function createLaps(lapCount: number): Offset[] {
  return parseOffsets(`${'0,0 0,130 70,130 70,0 '.repeat(lapCount)}0,0`);
}

export const STRAIGHT_LINE = parseOffsets('0,0 0,1500');
/** 2,788 m, ending 12 m east of its start. */
export const LOOP = parseOffsets('0,0 0,700 700,700 700,0 12,0');
/** 2,800 m. */
export const OUT_AND_BACK = parseOffsets('0,0 0,900 500,900 0,900 0,0');
/** 2,600 m: a stem of 500 m, a left turn into a loop of 1,600 m, and the stem again. */
export const LOLLIPOP = parseOffsets('0,0 0,500 -200,500 -200,900 200,900 200,500 0,500 0,0');

/** Routes that touch, cross or repeat themselves. */
export const OVERLAPPING_SHAPES: [name: string, offsets: Offset[]][] = [
  ['an out-and-back', OUT_AND_BACK],
  ['a lollipop', LOLLIPOP],
  ['a figure eight', parseOffsets('0,0 300,300 300,-300 -300,300 -300,-300 0,0')],
  ['five laps', createLaps(5)],
  ['stacked switchbacks', createSwitchbacks(8, 120, 24)],
  ['hill repeats', parseOffsets('0,0 0,250 0,0 0,250 0,0 0,250 0,0')],
];

interface CourseOptions extends Pick<FixOptions, 'origin'> {
  bookmarks?: Bookmark[];
}

export function createTestCourse(
  offsets: readonly Offset[],
  { origin, bookmarks }: CourseOptions = {},
): Course {
  return createCourse(createTestRoute({ points: createPoints(offsets, origin) }), bookmarks);
}

/** Replays a runner who follows `path` while guided along `route`. */
export function replayPath(
  route: readonly Offset[],
  path: readonly PathStep[],
  options: CourseOptions & FixOptions & ReplayOptions = {},
) {
  const course = createTestCourse(route, options);
  const replay = replayFixes(course, createFixes(path, options), options);
  const { navigation } = replay.state;
  return {
    ...replay,
    course,
    guidance: getGuidance(navigation, course),
    progress: getRouteProgress(navigation, course),
  };
}

export function filterEvents({ events }: { events: ReplayedEvent[] }, ...types: RunEvent['type'][]) {
  return events.filter(({ type }) => types.includes(type));
}

/** Returns the events that say that the runner has left the expected section, or is back on it. */
export function filterAlerts(replay: { events: ReplayedEvent[] }) {
  return filterEvents(replay, 'off_route', 'wrong_way', 'wrong_turn', 'section_change', 'on_route');
}

export function listTexts(events: ReplayedEvent[]) {
  return events.map(({ text }) => text);
}

export function listTypes(events: ReplayedEvent[]) {
  return events.map(({ type }) => type);
}
