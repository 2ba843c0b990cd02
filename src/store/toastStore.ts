import { createStore } from 'zustand/vanilla';

export type ToastKind = 'success' | 'info' | 'error';

export interface Toast {
  message: string;
  kind: ToastKind;
}

export const toastStore = createStore<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(message: string, kind: ToastKind = 'success'): void {
  toastStore.setState({ toast: { message, kind } });
}

export function hideToast(): void {
  toastStore.setState({ toast: null });
}
