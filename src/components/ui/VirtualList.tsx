import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GUTTER, ITEM_GAP } from '@/constants/theme';
import { useBottomPadding } from '@/hooks/useLayout';

function ItemGap(): ReactNode {
  return <View style={{ height: ITEM_GAP }} />;
}

/** A virtualized list that fills a `Screen`. Rows are recycled, so they must not keep per-item state. */
export function VirtualList<Item>(props: FlashListProps<Item>): ReactNode {
  const paddingBottom = useBottomPadding();
  return (
    <FlashList
      ItemSeparatorComponent={ItemGap}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom }}
      {...props}
    />
  );
}
