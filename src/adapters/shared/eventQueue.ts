import type { Unsubscribe } from '@/utils/emitter';

type Listener<Event> = (event: Event) => void | Promise<void>;

interface EventQueue<Event> {
  subscribe: (listener: Listener<Event>) => Unsubscribe;
  /** Resolves once the listeners have handled `event`. Without a listener, it first waits for one. */
  deliverEvent: (event: Event) => Promise<void>;
}

/** An event that starts the process arrives before the services have opened their database and subscribed. */
export function createEventQueue<Event>(): EventQueue<Event> {
  const listeners = new Set<Listener<Event>>();
  const pendingDeliveries: (() => void)[] = [];

  return {
    subscribe(listener) {
      listeners.add(listener);
      for (const resumeDelivery of pendingDeliveries.splice(0)) resumeDelivery();
      return () => void listeners.delete(listener);
    },

    async deliverEvent(event) {
      while (listeners.size === 0) await new Promise<void>((resolve) => pendingDeliveries.push(resolve));
      await Promise.all([...listeners].map((listener) => listener(event)));
    },
  };
}
