import * as repository from '@/database/repositories/bookmarks';
import { bookmarkFormSchema, type BookmarkDetails } from '@/domain/bookmarks/bookmarkDetails';
import type { Bookmark } from '@/domain/bookmarks/types';
import type { CoreServices } from '../core';
import { parseInput } from './parseInput';

export interface BookmarkService {
  listRouteBookmarks: (routeId: string) => Promise<Bookmark[]>;
  listRunBookmarks: (runId: string) => Promise<Bookmark[]>;
  addBookmark: (values: Omit<Bookmark, 'id' | 'createdAt'>) => Promise<Bookmark>;
  updateBookmark: (id: string, details: BookmarkDetails) => Promise<void>;
  deleteBookmark: (id: string) => Promise<void>;
}

function parseDetails({ type, note }: BookmarkDetails): BookmarkDetails {
  return parseInput(bookmarkFormSchema, { type, note: note ?? '' });
}

export function createBookmarkService({ adapters, database, dataChanges }: CoreServices): BookmarkService {
  const { queries } = database;
  return {
    listRouteBookmarks: (routeId) => repository.listRouteBookmarks(queries, routeId),
    listRunBookmarks: (runId) => repository.listRunBookmarks(queries, runId),

    async addBookmark({ routeId, runId, lat, lon, ...details }) {
      const identity = { id: adapters.createId(), routeId, runId, createdAt: adapters.clock.now() };
      const bookmark = { ...identity, ...parseDetails(details), lat, lon };
      await repository.insertBookmarks(queries, [bookmark]);
      dataChanges.notify('bookmarks');
      return bookmark;
    },

    async updateBookmark(id, details) {
      await repository.updateBookmark(queries, id, parseDetails(details));
      dataChanges.notify('bookmarks');
    },

    async deleteBookmark(id) {
      await repository.deleteBookmark(queries, id);
      dataChanges.notify('bookmarks');
    },
  };
}
