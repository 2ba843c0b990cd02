import { useIsFocused } from 'expo-router';
import { useEffect, useLayoutEffect, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, ITEM_GAP } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { requestConfirmation } from '@/store/dialogStore';
import { AppText } from './AppText';
import { Backdrop } from './Backdrop';
import { FlatIconButton } from './IconButton';
import { Portal } from './Portal';
import { Reveal } from './Reveal';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Asks before closing, so that typed text is not lost. */
  hasUnsavedChanges?: boolean;
}

/** A bottom sheet that is open while it is mounted. It sees the root providers but not a screen's context. */
export function Sheet(props: PropsWithChildren<SheetProps>): ReactNode {
  const { hasUnsavedChanges, onClose } = props;
  const isFocused = useIsFocused();

  // A sheet with unsaved changes stays mounted, and shows again when its screen regains focus.
  useEffect(() => {
    if (!isFocused && !hasUnsavedChanges) onClose();
  }, [isFocused, hasUnsavedChanges, onClose]);

  // An open keyboard would cover the sheet. This runs before the panel mounts, so `autoFocus` still works.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <SheetPanel {...props} />
    </Portal>
  );
}

function confirmDiscard(): Promise<boolean> {
  return requestConfirmation({
    title: 'Discard changes?',
    message: "What you entered won't be saved.",
    confirmLabel: 'Discard',
    cancelLabel: 'Keep',
    isDestructive: true,
  });
}

function SheetPanel({
  title,
  onClose,
  hasUnsavedChanges,
  children,
}: PropsWithChildren<SheetProps>): ReactNode {
  const insets = useSafeAreaInsets();
  useAnnouncement(title);

  async function requestClose(): Promise<void> {
    if (!hasUnsavedChanges || (await confirmDiscard())) onClose();
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[StyleSheet.absoluteFill, { justifyContent: 'flex-end' }]}
    >
      <Backdrop onDismiss={requestClose} />
      <Reveal offsetY={64} style={{ flexShrink: 1, marginTop: insets.top + GUTTER }}>
        <View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={requestClose}
          className="shrink rounded-t-dialog border-2 border-b-0 border-edge bg-background"
        >
          <View className="flex-row items-center gap-2 py-3 pl-5 pr-2">
            <AppText role="heading" variant="subheading" numberOfLines={2} className="flex-1">
              {title}
            </AppText>
            <FlatIconButton icon="close" label="Close" tone="secondary" onPress={requestClose} />
          </View>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{
              gap: ITEM_GAP,
              paddingHorizontal: GUTTER,
              paddingBottom: Math.max(insets.bottom, GUTTER),
            }}
          >
            {children}
          </ScrollView>
        </View>
      </Reveal>
    </KeyboardAvoidingView>
  );
}
