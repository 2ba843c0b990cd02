import type { CoreServices, Lifecycle } from '../core';
import type { HealthServices } from '../health';
import type { RunServices } from '../run';

export interface CoachServices extends Lifecycle {}

export function createCoachServices(
  core: CoreServices,
  features: { health: HealthServices; run: RunServices },
): CoachServices {
  return { async start() {}, async stop() {} };
}
