import { escapeXml } from '@/domain/xml/escapeXml';
import type { Show } from './shows';

/** The one audio file of the preview. It is served from dev/public, so episodes can also stream. */
export const AUDIO_PATH = '/generated/episode.mp3';

const DAY_MS = 86_400_000;
const REFERENCE_DATE = Date.UTC(2027, 0, 13, 6);

function writeItem(show: Show, title: string, index: number): string {
  const guid = `${show.host}-${show.episodeTitles.length - index}`;
  return `
    <item>
      <title>${escapeXml(title)}</title>
      <guid>${guid}</guid>
      <pubDate>${new Date(REFERENCE_DATE - (index + 1) * show.intervalDays * DAY_MS).toUTCString()}</pubDate>
      <enclosure url="${location.origin}${AUDIO_PATH}?episode=${guid}" type="audio/mpeg" length="540000"/>
      <itunes:duration>3:00</itunes:duration>
      <description><![CDATA[
        <p>An invented episode of <em>${show.title}</em>. The audio is three minutes of generated music.</p>
        <ul><li>Download it to listen offline</li><li>Start a run to hear it make way for turn cues</li></ul>
      ]]></description>
      <psc:chapters>
        <psc:chapter start="0:00" title="Warm-up"/>
        <psc:chapter start="0:45" title="The main set"/>
        <psc:chapter start="2:20" title="Cool-down"/>
      </psc:chapters>
    </item>`;
}

export function writeShowFeed(show: Show): string {
  return `<?xml version="1.0" encoding="UTF-8"?>
<rss version="2.0" xmlns:itunes="http://www.itunes.com/dtds/podcast-1.0.dtd" xmlns:psc="http://podlove.org/simple-chapters">
  <channel>
    <title>${escapeXml(show.title)}</title>
    <description>${escapeXml(show.description)}</description>
    <itunes:image href="https://${show.host}/artwork.png"/>${show.episodeTitles.map((title, index) => writeItem(show, title, index)).join('')}
  </channel>
</rss>`;
}
