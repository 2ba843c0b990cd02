import { JOIN_DISTANCE_M, LEAVE_DISTANCE_M, type Motion } from './motion';

const OFF_ROUTE_DELAY_MS = 10_000;
const REMINDER_INTERVAL_MS = 60_000;
const MAX_REMINDER_COUNT = 3;

/** The runner's relation to the whole line, whichever section they are on. */
export type Deviation =
  | { status: 'approaching'; isAnnounced: boolean }
  | { status: 'on_route' }
  | { status: 'leaving'; leftAt: number }
  | { status: 'off_route'; announcedAt: number; reminderCount: number };

interface DeviationUpdate {
  deviation: Deviation;
  eventType?: 'approach' | 'joined' | 'off_route' | 'off_route_reminder' | 'on_route';
}

export const INITIAL_DEVIATION: Deviation = { status: 'approaching', isAnnounced: false };
const ON_ROUTE: Deviation = { status: 'on_route' };

/** `offsetM` is the distance to the nearest point of the line. */
export function advanceDeviation(deviation: Deviation, offsetM: number, motion: Motion): DeviationUpdate {
  const { timestamp } = motion;
  switch (deviation.status) {
    case 'approaching':
      if (offsetM <= JOIN_DISTANCE_M) {
        return { deviation: ON_ROUTE, eventType: deviation.isAnnounced ? 'joined' : undefined };
      }
      if (deviation.isAnnounced || offsetM <= LEAVE_DISTANCE_M) return { deviation };
      return { deviation: { status: 'approaching', isAnnounced: true }, eventType: 'approach' };

    case 'on_route':
    case 'leaving': {
      if (offsetM <= LEAVE_DISTANCE_M) return { deviation: ON_ROUTE };
      const leftAt = deviation.status === 'leaving' ? deviation.leftAt : motion.reachedAt;
      if (timestamp - leftAt < OFF_ROUTE_DELAY_MS) return { deviation: { status: 'leaving', leftAt } };
      return {
        deviation: { status: 'off_route', announcedAt: timestamp, reminderCount: 0 },
        eventType: 'off_route',
      };
    }

    case 'off_route': {
      if (offsetM <= JOIN_DISTANCE_M) return { deviation: ON_ROUTE, eventType: 'on_route' };
      const { announcedAt, reminderCount } = deviation;
      const isReminderDue =
        reminderCount < MAX_REMINDER_COUNT && timestamp - announcedAt >= REMINDER_INTERVAL_MS;
      if (!isReminderDue) return { deviation };
      return {
        deviation: { status: 'off_route', announcedAt: timestamp, reminderCount: reminderCount + 1 },
        eventType: 'off_route_reminder',
      };
    }
  }
}
