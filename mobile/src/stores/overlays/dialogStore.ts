import { create } from 'zustand';

interface DialogText {
  title: string;
  message?: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
}

interface DialogAction<Value extends string> {
  label: string;
  value: Value;
  variant?: 'primary' | 'secondary' | 'destructive';
}

export interface Dialog<Value extends string = string> extends DialogText {
  actions: DialogAction<Value>[];
}

interface DialogState {
  dialog: Dialog | null;
  resolveChoice: ((value: string | null) => void) | null;
}

export const useDialogStore = create<DialogState>(() => ({ dialog: null, resolveChoice: null }));

export function closeDialog(value: string | null): void {
  useDialogStore.getState().resolveChoice?.(value);
  useDialogStore.setState({ dialog: null, resolveChoice: null });
}

/** Resolves the chosen action's value, or `null` on cancel. */
export function showDialog<Value extends string>(dialog: Dialog<Value>): Promise<Value | null> {
  closeDialog(null);
  return new Promise((resolve) => {
    useDialogStore.setState({ dialog, resolveChoice: (value) => resolve(value as Value | null) });
  });
}

export async function confirmAction({
  confirmLabel,
  isDestructive,
  ...text
}: DialogText & { confirmLabel: string; isDestructive?: boolean }): Promise<boolean> {
  const variant = isDestructive ? 'destructive' : 'primary';
  const choice = await showDialog({
    ...text,
    actions: [{ label: confirmLabel, value: 'confirm', variant }],
  });
  return choice !== null;
}

export function confirmDiscardChanges(message?: string): Promise<boolean> {
  return confirmAction({
    title: 'Discard your changes?',
    message,
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  });
}
