import { groupByKey } from '@/utils/array';
import type { FeedItem } from './types';

export type EpisodeIdentity = Pick<FeedItem, 'guid' | 'title' | 'audioUri' | 'publishedAt' | 'durationS'>;

/** Covers a host that rewrites dates in another time zone, but not yesterday's episode of a daily show. */
const MAX_DATE_SHIFT_MS = 14 * 3_600_000;
/** Covers different adverts in the same recording. */
const MAX_DURATION_DIFFERENCE_S = 300;

interface MatchRule {
  /** Returns null when the rule does not apply to `episode`. */
  getKey: (episode: EpisodeIdentity) => string | null;
  /** Receives equally long groups with one key. Without it, they are always paired in order. */
  canPair?: (storedGroup: EpisodeIdentity[], itemGroup: EpisodeIdentity[]) => boolean;
}

function isUnique(group: EpisodeIdentity[]): boolean {
  return group.length === 1;
}

function areCloseOrUnknown(first: number | null, second: number | null, tolerance: number): boolean {
  return first === null || second === null || Math.abs(first - second) <= tolerance;
}

function isSimilarRecording(first: EpisodeIdentity, second: EpisodeIdentity): boolean {
  return (
    areCloseOrUnknown(first.publishedAt, second.publishedAt, MAX_DATE_SHIFT_MS) &&
    areCloseOrUnknown(first.durationS, second.durationS, MAX_DURATION_DIFFERENCE_S)
  );
}

/** A news bulletin is published again and again with one URL and title. */
function isNewEdition(stored: EpisodeIdentity, item: EpisodeIdentity): boolean {
  return (
    stored.guid !== item.guid && !areCloseOrUnknown(stored.publishedAt, item.publishedAt, MAX_DATE_SHIFT_MS)
  );
}

function getUrlAndTitle({ audioUri, title }: EpisodeIdentity): string {
  return `${audioUri} ${title}`;
}

/** From the strongest evidence to the weakest. */
const MATCH_RULES: MatchRule[] = [
  { getKey: getUrlAndTitle, canPair: ([stored], [item]) => !isNewEdition(stored, item) },
  { getKey: ({ guid }) => guid, canPair: isUnique },
  { getKey: ({ audioUri, publishedAt }) => `${audioUri} ${publishedAt}` },
  { getKey: ({ title, publishedAt }) => `${publishedAt} ${title}` },
  {
    getKey: ({ title }) => title,
    canPair: (storedGroup, itemGroup) =>
      isUnique(storedGroup) && isSimilarRecording(storedGroup[0], itemGroup[0]),
  },
];

/** Keeps the first of the items that have the same URL and title. */
export function removeRepeatedItems(items: readonly FeedItem[]): FeedItem[] {
  return Array.from(groupByKey(items, getUrlAndTitle).values(), (group) => group[0]);
}

/** Maps each item to the stored episode that it describes, if any. Both lists must be newest first. */
export function matchEpisodes<Stored extends EpisodeIdentity, Item extends EpisodeIdentity>(
  storedEpisodes: readonly Stored[],
  items: readonly Item[],
): Map<Item, Stored> {
  const matches = new Map<Item, Stored>();
  const matchedEpisodes = new Set<Stored>();

  for (const { getKey, canPair } of MATCH_RULES) {
    if (matches.size === Math.min(storedEpisodes.length, items.length)) break;
    const storedGroups = groupByKey(storedEpisodes, getKey);
    groupByKey(items, getKey).forEach((itemGroup, key) => {
      const storedGroup = storedGroups.get(key);
      if (storedGroup?.length !== itemGroup.length || canPair?.(storedGroup, itemGroup) === false) return;
      // When a stronger rule has told the members apart, this key does not identify an episode.
      if (itemGroup.some((item, index) => matches.has(item) || matchedEpisodes.has(storedGroup[index])))
        return;
      itemGroup.forEach((item, index) => {
        matches.set(item, storedGroup[index]);
        matchedEpisodes.add(storedGroup[index]);
      });
    });
  }
  return matches;
}
