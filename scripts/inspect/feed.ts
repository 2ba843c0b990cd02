import { readFileSync } from 'node:fs';
import { removeRepeatedItems } from '@/domain/podcasts/episodeIdentity';
import { convertHtmlToText } from '@/domain/podcasts/htmlText';
import { parseFeed, takeItems } from '@/domain/podcasts/parseFeed';
import type { InspectTask } from './task';

export function createFeedTasks(filePaths: string[]): InspectTask[] {
  return filePaths.map((filePath) => () => {
    const { details, pages } = parseFeed(readFileSync(filePath));
    const episodes = removeRepeatedItems(takeItems(pages)).map(({ descriptionHtml, ...item }) => ({
      ...item,
      showNotes: convertHtmlToText(descriptionHtml),
    }));
    return { ...details, episodes };
  });
}
