import { createStore } from 'zustand/vanilla';

const MAX_ENTRY_COUNT = 200;

export type LogName = 'spokenCues' | 'deviceEvents';

/** The entries of each log, newest first. */
export const logStore = createStore<Record<LogName, string[]>>(() => ({ spokenCues: [], deviceEvents: [] }));

export function appendLog(name: LogName, entry: string): void {
  logStore.setState((logs) => ({ [name]: [entry, ...logs[name]].slice(0, MAX_ENTRY_COUNT) }));
}
