import type { CoreServices } from '../core';
import type { MapServices } from '../maps';

export interface RouteServices {}

export function createRouteServices(core: CoreServices, features: { maps: MapServices }): RouteServices {
  return {};
}
