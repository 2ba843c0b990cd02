import type { CoreServices, Lifecycle } from '../core';

export interface MapServices extends Lifecycle {}

export function createMapServices(core: CoreServices): MapServices {
  return { async start() {}, async stop() {} };
}
