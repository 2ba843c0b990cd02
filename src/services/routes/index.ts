import type { CoreServices } from '../core';
import type { MapServices } from '../maps';
import { createBookmarkService, type BookmarkService } from './bookmarkService';
import { createRouteLibrary, type RouteLibrary } from './routeLibrary';

export type RouteServices = RouteLibrary & BookmarkService;

export function createRouteServices(core: CoreServices, { maps }: { maps: MapServices }): RouteServices {
  return { ...createRouteLibrary(core, maps), ...createBookmarkService(core) };
}
