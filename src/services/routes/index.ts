import type { CoreServices } from '../core';
import type { MapServices } from '../maps';
import { createBookmarkService, type BookmarkService } from './bookmarkService';
import { createGpxFiles, type GpxFiles } from './gpxFiles';
import { createRouteLibrary, type RouteLibrary } from './routeLibrary';

export type RouteServices = RouteLibrary & BookmarkService & GpxFiles;

export function createRouteServices(core: CoreServices, { maps }: { maps: MapServices }): RouteServices {
  return { ...createRouteLibrary(core, maps), ...createBookmarkService(core), ...createGpxFiles(core) };
}
