import type { CoreServices, Lifecycle } from '../core';
import type { AudioServices } from '../audio';
import type { HealthServices } from '../health';
import type { RouteServices } from '../routes';

export interface RunServices extends Lifecycle {
  isRunInProgress(): boolean;
}

export function createRunServices(
  core: CoreServices,
  features: { audio: AudioServices; health: HealthServices; routes: RouteServices },
): RunServices {
  return { isRunInProgress: () => false, async start() {}, async stop() {} };
}
