import { useState, type ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FlatIconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import type { FeedSummary } from '@/domain/podcasts/types';
import { useDeleteFeed } from '@/hooks/podcasts/useFeeds';

/** Opens the show's description and address, with the action that deletes it. */
export function FeedMenu({ feed }: { feed: FeedSummary }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const deleteFeed = useDeleteFeed();
  return (
    <>
      <FlatIconButton icon="ellipsis-horizontal" label="About this podcast" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={feed.title} onClose={() => setIsOpen(false)}>
          {feed.description !== '' && (
            <AppText selectable className="px-1">
              {feed.description}
            </AppText>
          )}
          <Card className="gap-1">
            <AppText variant="overline" tone="secondary">
              Feed address
            </AppText>
            <AppText selectable variant="caption">
              {feed.url}
            </AppText>
          </Card>
          <Button
            variant="dangerOutline"
            icon="trash-outline"
            label="Delete podcast"
            onPress={() => deleteFeed.mutate(feed)}
          />
        </Sheet>
      )}
    </>
  );
}
