import type { ReactNode } from 'react';
import { PanelSection, StoreSelect } from '../panel/controls';
import { hostStore } from './podcastHost';
import { LARGE_SHOW } from './shows';

export function PodcastControls(): ReactNode {
  return (
    <PanelSection title="Podcast host">
      <StoreSelect
        label="Feed requests"
        store={hostStore}
        field="feedResult"
        options={{
          Succeed: 'ok',
          'Time out': 'timeout',
          Unreachable: 'unreachable',
          'Not found': 'not_found',
          'Too large': 'too_large',
          'Web page': 'web_page',
        }}
      />
      <StoreSelect
        label="Downloads"
        store={hostStore}
        field="downloadResult"
        options={{
          Succeed: 'ok',
          'Lose connection': 'connection_lost',
          'Not found': 'not_found',
          Truncated: 'truncated',
          'Web page': 'web_page',
          'Exceed free space': 'no_space',
        }}
      />
      <StoreSelect
        label="Download speed"
        store={hostStore}
        field="downloadDurationS"
        options={{ Fast: 2, Slow: 20, Stalled: 3600 }}
      />
      <p>Any address serves a sample feed. {LARGE_SHOW.host} has 5,000 episodes.</p>
    </PanelSection>
  );
}
