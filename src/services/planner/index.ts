import type { CoreServices, Lifecycle } from '../core';
import type { MapServices } from '../maps';
import type { RouteServices } from '../routes';

export interface PlannerServices extends Lifecycle {}

export function createPlannerServices(
  core: CoreServices,
  features: { maps: MapServices; routes: RouteServices },
): PlannerServices {
  return { async start() {}, async stop() {} };
}
