export interface Chapter {
  startS: number;
  title: string;
}

/** What a feed document says about the show. */
export interface FeedDetails {
  title: string;
  author: string | null;
  description: string;
  artworkUrl: string | null;
}

/** The response headers that make the next request conditional. */
export interface CacheValidators {
  etag: string | null;
  lastModified: string | null;
}

export interface PodcastFeed extends FeedDetails, CacheValidators {
  id: string;
  url: string;
  /** The cached artwork in `FileStorage`. */
  artworkPath: string | null;
  /** The `artworkUrl` that `artworkPath` was downloaded from. */
  cachedArtworkUrl: string | null;
  /** Null until every episode of the feed has been stored once. */
  refreshedAt: number | null;
}

export interface FeedSummary extends PodcastFeed {
  episodeCount: number;
  downloadedCount: number;
  lastPublishedAt: number | null;
}

/** What a feed document says about one episode. */
export interface FeedItem {
  guid: string | null;
  title: string;
  audioUri: string;
  publishedAt: number | null;
  durationS: number | null;
  sizeBytes: number | null;
  /** Sorted by `startS`. */
  chapters: Chapter[];
  /** As published. It is never rendered: `convertHtmlToText` turns it into the show notes. */
  descriptionHtml: string;
}

export interface PlaybackProgress {
  positionS: number;
  durationS: number | null;
  isPlayed: boolean;
}

/** The fields of an episode that a list needs. */
export interface EpisodeSummary extends PlaybackProgress {
  id: string;
  /** Null for a local audio file, like `feedTitle`. */
  feedId: string | null;
  feedTitle: string | null;
  /** The feed's cached artwork in `FileStorage`. */
  artworkPath: string | null;
  title: string;
  /** The http or https URL to stream. Empty for a local audio file. */
  audioUri: string;
  /** The audio file in `FileStorage`; null when the episode is not downloaded. */
  localPath: string | null;
  /** For a local audio file, when it was added. */
  publishedAt: number | null;
  /** The size of the file, or the feed's estimate before the download. */
  sizeBytes: number | null;
}

export interface Episode extends EpisodeSummary {
  /** Sorted by `startS`. */
  chapters: Chapter[];
}

export type EpisodeFilter = 'all' | 'unplayed' | 'downloaded';

export interface EpisodeSearch {
  feedId: string;
  filter: EpisodeFilter;
  searchText: string;
}
