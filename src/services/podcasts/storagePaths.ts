/** Every name below it is built from ids, never from a feed's text or URLs. */
export const PODCASTS_DIRECTORY = 'podcasts';

export const TEMPORARY_DIRECTORY = `${PODCASTS_DIRECTORY}/partial`;

/** Holds a feed's artwork and audio. Local audio files, whose `feedId` is null, share one directory. */
export function getFeedDirectory(feedId: string | null): string {
  return `${PODCASTS_DIRECTORY}/${feedId ?? 'imported'}`;
}

export function getMediaPath(feedId: string | null, fileId: string, extension: string): string {
  return `${getFeedDirectory(feedId)}/${fileId}.${extension}`;
}

/** Where a transfer writes until its file has been verified. */
export function getTemporaryPath(fileId: string): string {
  return `${TEMPORARY_DIRECTORY}/${fileId}.part`;
}
