import type { ReactNode } from 'react';
import { RefreshControl, View, type RefreshControlProps } from 'react-native';
import { FlatIconButton } from '@/components/ui/IconButton';
import { Spinner } from '@/components/ui/Spinner';
import { useRefreshFeeds } from '@/hooks/podcasts/useFeeds';
import { usePalette } from '@/hooks/useTheme';

interface RefreshProps {
  /** Without it, every feed is refreshed. */
  feedId?: string;
}

/** The button equivalent of `PullToRefresh`. */
export function RefreshButton({ feedId, isSyncing }: RefreshProps & { isSyncing?: boolean }): ReactNode {
  const refresh = useRefreshFeeds(feedId);
  return refresh.isPending || isSyncing ? (
    <View className="h-11 w-11 items-center justify-center">
      <Spinner />
    </View>
  ) : (
    <FlatIconButton icon="refresh" label="Refresh" onPress={() => refresh.mutate()} />
  );
}

/** On Android the scroll view passes itself as `children`, so the other props must be forwarded. */
export function PullToRefresh({ feedId, ...props }: RefreshProps & Partial<RefreshControlProps>): ReactNode {
  const refresh = useRefreshFeeds(feedId);
  const { accent, surface } = usePalette();
  return (
    <RefreshControl
      {...props}
      refreshing={refresh.isPending}
      onRefresh={() => refresh.mutate()}
      tintColor={accent}
      colors={[accent]}
      progressBackgroundColor={surface}
    />
  );
}
