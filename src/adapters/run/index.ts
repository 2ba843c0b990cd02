import type { RunAdapters } from '@/ports/run';
import { appStateMonitor } from '../core/appStateMonitor';
import { battery } from './battery';
import { createKeepAwake } from './keepAwake';
import { createLocationSource } from './locationSource';
import { createNotifications } from './notifications';
import { pedometer } from './pedometer';

export function createRunAdapters(): RunAdapters {
  return {
    location: createLocationSource(),
    notifications: createNotifications(appStateMonitor),
    battery,
    keepAwake: createKeepAwake(appStateMonitor),
    pedometer,
  };
}
