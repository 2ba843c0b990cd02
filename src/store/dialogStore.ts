import { createStore } from 'zustand/vanilla';

export interface DialogOptions {
  title: string;
  message: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface Dialog extends DialogOptions {
  resolve: (isConfirmed: boolean) => void;
}

export const dialogStore = createStore<{ dialog: Dialog | null }>(() => ({ dialog: null }));

export function closeDialog(isConfirmed: boolean): void {
  const { dialog } = dialogStore.getState();
  dialogStore.setState({ dialog: null });
  dialog?.resolve(isConfirmed);
}

/** Shows a dialog, cancelling an open one, and resolves with the runner's answer. */
export function requestConfirmation(options: DialogOptions): Promise<boolean> {
  closeDialog(false);
  return new Promise((resolve) => dialogStore.setState({ dialog: { ...options, resolve } }));
}
