export interface PodcastAdapters {}
