import { isSamePosition } from '../paths/joinLines';
import type { Route, RoutePoint } from '../routes/types';
import { listSegmentLines, type Plan, type PlanSegment } from './plan';

interface PlanLine {
  points: RoutePoint[];
  /** For each waypoint of the plan, its index in `points`. */
  waypointIndexes: number[];
}

/** Returns the line that is measured and saved. It is empty until the plan has a segment. */
export function createPlanLine(plan: Plan): PlanLine {
  const points: RoutePoint[] = [];
  const waypointIndexes = [0];
  for (const line of listSegmentLines(plan)) {
    for (const point of line) {
      const lastPoint = points.at(-1);
      if (!lastPoint || !isSamePosition(lastPoint, point)) points.push({ ele: null, ...point });
    }
    waypointIndexes.push(points.length - 1);
  }
  return { points, waypointIndexes };
}

/** Returns the plan of a saved route, with its line unchanged. */
export function restorePlan({ points, waypointIndexes }: Pick<Route, 'points' | 'waypointIndexes'>): Plan {
  const indexes = [...new Set(waypointIndexes ?? [0, points.length - 1])];
  const visits = indexes.map((index) => points[index]);
  const waypoints = visits.map(
    (visit) => visits.find((firstVisit) => isSamePosition(firstVisit, visit)) ?? visit,
  );
  const segments = waypoints.slice(1).map((to, index): PlanSegment => {
    const line = points.slice(indexes[index], indexes[index + 1] + 1);
    return { from: waypoints[index], to, status: line.length > 2 ? 'snapped' : 'straight', points: line };
  });
  return { waypoints, segments };
}
