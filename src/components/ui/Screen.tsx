import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, ITEM_GAP } from '@/constants/theme';
import { useBottomPadding } from '@/hooks/useLayout';
import { DockHeightContext } from '@/providers/layoutContexts';

interface ScreenProps {
  /** Stays above the content, usually a `BackBar`. */
  topBar?: ReactNode;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  /** Lets the content, such as a map, extend under the status bar. */
  isEdgeToEdge?: boolean;
  /** For a screen without inputs, whose map would shrink while the runner types in a sheet. */
  ignoresKeyboard?: boolean;
}

/** A screen whose children fill it: a `VirtualList`, a map or a fixed layout. */
export function Screen({
  topBar,
  footer,
  isEdgeToEdge,
  ignoresKeyboard,
  children,
}: PropsWithChildren<ScreenProps>): ReactNode {
  const { top } = useSafeAreaInsets();
  // `KeyboardAvoidingView` assumes that it starts at the top of the window, but the run banner moves it down.
  const { y: offsetY } = useSafeAreaFrame();
  const bottomPadding = useBottomPadding();
  const dockHeight = bottomPadding - GUTTER;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={!ignoresKeyboard}
      keyboardVerticalOffset={offsetY}
      style={{ flex: 1 }}
    >
      <View className="flex-1 bg-background" style={{ paddingTop: isEdgeToEdge ? 0 : top }}>
        {topBar}
        <DockHeightContext value={footer ? 0 : dockHeight}>
          <View className="flex-1">{children}</View>
        </DockHeightContext>
        {footer && (
          <View className="gap-2 px-4 pt-2" style={{ paddingBottom: bottomPadding }}>
            {footer}
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

/** A screen of cards that scroll, with the gutter and the gap between them. */
export function ScrollScreen({ children, ...props }: PropsWithChildren<ScreenProps>): ReactNode {
  return (
    <Screen {...props}>
      <ScrollContent>{children}</ScrollContent>
    </Screen>
  );
}

function ScrollContent({ children }: PropsWithChildren): ReactNode {
  const paddingBottom = useBottomPadding();
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{ flexGrow: 1, gap: ITEM_GAP, paddingHorizontal: GUTTER, paddingBottom }}
    >
      {children}
    </ScrollView>
  );
}
