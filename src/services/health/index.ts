import type { CoreServices, Lifecycle } from '../core';

export interface HealthServices extends Lifecycle {}

export function createHealthServices(core: CoreServices): HealthServices {
  return { async start() {}, async stop() {} };
}
