import { createEmitter, type Unsubscribe } from '@/utils/emitter';

export const DATA_TOPICS = [
  'routes',
  'bookmarks',
  'runs',
  'health',
  'coach',
  'feeds',
  'episodes',
  'maps',
  'permissions',
] as const;

export type DataTopic = (typeof DATA_TOPICS)[number];

/** Services report each write here, and the queries that depend on its topics reload. */
export interface DataChanges {
  notify(...topics: DataTopic[]): void;
  subscribe(listener: (topics: DataTopic[]) => void): Unsubscribe;
}

export function createDataChanges(): DataChanges {
  const { emit, subscribe } = createEmitter<DataTopic[]>();
  return { notify: (...topics) => emit(topics), subscribe };
}
