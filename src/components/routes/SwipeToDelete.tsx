import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';

interface SwipeToDeleteProps {
  onDelete: () => void;
  /** The row moves with the pointer, so it must ignore the press that ends a swipe. */
  children: (isSwiping: boolean) => ReactNode;
}

/** Inset, so that it stays hidden behind a card that sinks when pressed. */
function renderDeleteHint(): ReactNode {
  return (
    <View aria-hidden className="w-28 py-1.5 pl-2 pr-0.5">
      <Card variant="danger" isPadded={false} className="flex-1 items-center justify-center gap-1">
        <Icon name="trash" tone="onFill" size={22} />
        <AppText variant="chip" tone="onFill">
          Delete
        </AppText>
      </Card>
    </View>
  );
}

/** Calls `onDelete` after a swipe to the left and slides back, so that a recycled row is never left open. */
export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactNode {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiping, setIsSwiping] = useState(false);
  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      renderRightActions={renderDeleteHint}
      overshootFriction={8}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableWillOpen={() => {
        swipeableRef.current?.close();
        onDelete();
      }}
    >
      {children(isSwiping)}
    </ReanimatedSwipeable>
  );
}
