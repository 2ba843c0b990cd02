import { useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';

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
export function SwipeToDelete({
  onDelete,
  children,
}: PropsWithChildren<{ onDelete: () => void }>): ReactNode {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiping, setIsSwiping] = useState(false);
  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      renderRightActions={renderDeleteHint}
      overshootFriction={8}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableWillClose={() => setIsSwiping(false)}
      onSwipeableWillOpen={() => {
        swipeableRef.current?.close();
        onDelete();
      }}
    >
      {/* The row moves with the pointer, so releasing a swipe would also press it. */}
      <View style={{ pointerEvents: isSwiping ? 'none' : 'auto' }}>{children}</View>
    </ReanimatedSwipeable>
  );
}
