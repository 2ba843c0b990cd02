import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { GUTTER, type StatusTone } from '@/constants/theme';
import { hideToast, toastStore, type ToastKind } from '@/store/toastStore';
import { AppText } from './AppText';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Reveal } from './Reveal';

const TOAST_STYLES: Record<ToastKind, { icon: IconName; tone: StatusTone; durationMs: number }> = {
  success: { icon: 'checkmark', tone: 'accent', durationMs: 2500 },
  info: { icon: 'information', tone: 'info', durationMs: 4000 },
  error: { icon: 'warning', tone: 'danger', durationMs: 6000 },
};

/** Shows the toast opened by `showToast`. Mounted once, at the root. Touches pass through it. */
export function ToastHost(): ReactNode {
  const toast = useStore(toastStore, (state) => state.toast);
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, TOAST_STYLES[toast.kind].durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { icon, tone } = TOAST_STYLES[toast.kind];
  return (
    <Reveal
      key={toast.message}
      offsetY={-16}
      style={{ position: 'absolute', top: top + 4, left: GUTTER, right: GUTTER, pointerEvents: 'none' }}
    >
      <Card
        role="status"
        variant={toast.kind === 'error' ? 'dangerOutline' : 'accentOutline'}
        isPadded={false}
        className="flex-row items-center gap-3 p-3"
      >
        <IconTile icon={icon} tone={tone} />
        <AppText variant="label" className="flex-1">
          {toast.message}
        </AppText>
      </Card>
    </Reveal>
  );
}
