import { useEffect, type ReactNode } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { closeDialog, dialogStore } from '@/store/dialogStore';
import { AppText } from './AppText';
import { Backdrop } from './Backdrop';
import { Button } from './Button';
import { Card } from './Card';
import { Reveal } from './Reveal';

function cancelDialog(): void {
  closeDialog(false);
}

/** Shows the dialog opened by `requestConfirmation`. Mounted once, at the root. */
export function DialogHost(): ReactNode {
  const dialog = useStore(dialogStore, (state) => state.dialog);
  useAnnouncement(dialog?.title);

  useEffect(() => {
    if (dialog) Keyboard.dismiss();
  }, [dialog]);

  if (!dialog) return null;
  return (
    <View className="absolute inset-0 justify-center px-6 py-16">
      <Backdrop onDismiss={cancelDialog} />
      <Reveal style={{ flexShrink: 1 }}>
        <Card
          role="alertdialog"
          aria-label={dialog.title}
          onAccessibilityEscape={cancelDialog}
          radius="dialog"
          isPadded={false}
          className="shrink gap-5 p-5"
        >
          <ScrollView alwaysBounceVertical={false}>
            <AppText role="heading" variant="subheading">
              {dialog.title}
            </AppText>
            <AppText tone="secondary" className="mt-2">
              {dialog.message}
            </AppText>
          </ScrollView>
          <View className="flex-row flex-wrap gap-2">
            <Button
              label={dialog.cancelLabel ?? 'Cancel'}
              variant="neutral"
              onPress={cancelDialog}
              className="grow"
            />
            <Button
              label={dialog.confirmLabel}
              variant={dialog.isDestructive ? 'danger' : 'accent'}
              onPress={() => closeDialog(true)}
              className="grow"
            />
          </View>
        </Card>
      </Reveal>
    </View>
  );
}
