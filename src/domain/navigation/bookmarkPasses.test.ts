import { createTestCourse, STRAIGHT_LINE } from '@test/factories/courses';
import { createPoints } from '@test/factories/geo';
import { createTestBookmark } from '@test/factories/routes';
import type { Bookmark } from '../bookmarks/types';
import { findBookmarkPasses } from './bookmarkPasses';

const { line } = createTestCourse(STRAIGHT_LINE);

function createBookmarkAt(northM: number, overrides: Partial<Bookmark> = {}) {
  return createTestBookmark({ ...createPoints([[0, northM]])[0], type: 'other', ...overrides });
}

describe('with an imported bookmark on every meter', () => {
  const bookmarks = Array.from({ length: 1500 }, (_, northM) => createBookmarkAt(northM));

  it('locates 500 of them, spread over the whole line', () => {
    const passes = findBookmarkPasses(line, bookmarks);

    expect(passes).toHaveLength(500);
    expect(passes[499].distanceM).toBeCloseTo(1497, 0);
  });

  it.each<[string, Partial<Bookmark>]>([
    ['a bookmark of another type', { type: 'water' }],
    ["the runner's own bookmark", { runId: 'run-1' }],
  ])('keeps %s', (_case, overrides) => {
    const bookmark = createBookmarkAt(700, overrides);

    const passes = findBookmarkPasses(line, [bookmarks[0], bookmark, ...bookmarks.slice(1)]);

    expect(passes.map((pass) => pass.bookmark)).toContain(bookmark);
  });
});
