import { expect } from '@playwright/test';
import { DEFAULT_SHOW } from '../../dev/podcasts/shows';
import type { AppDriver } from './appDriver';

/** The newest episode of the feed that `addFeed` adds by default. */
export const SAMPLE_EPISODE_TITLE = DEFAULT_SHOW.episodeTitles[0];

/** From any tab. */
export async function openPodcasts(app: AppDriver) {
  await app.openTab('Settings');
  await app.pressButton(/^Podcasts/);
}

export async function submitFeedAddress(app: AppDriver, address: string) {
  await app.fillField('Feed address', address);
  await app.pressButton('Subscribe');
}

/** Starts on Podcasts and ends on the feed's screen. */
export async function addFeed(app: AppDriver, address = `${DEFAULT_SHOW.host}/feed.xml`) {
  await app.pressButton('Add podcast');
  await submitFeedAddress(app, address);
  await expect(app.getButton('About this podcast')).toBeVisible();
}

/** The button that opens the episode's sheet. It contains the episode's status. */
export function getEpisodeRow(app: AppDriver, title: string) {
  return app.root.getByRole('button').and(app.page.locator(':not([aria-label])')).filter({ hasText: title });
}

export async function downloadEpisode(app: AppDriver, title: string) {
  await app.pressButton(`Download: ${title}`);
  await expect(getEpisodeRow(app, title)).toContainText('Downloaded');
}
