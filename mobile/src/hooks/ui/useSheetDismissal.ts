import { useState } from 'react';
import { confirmDiscardChanges } from '../../stores/overlays/dialogStore';

interface SheetDismissal {
  /** The sheet's `key`. It changes when the user keeps editing, to reopen a sheet that was dragged shut. */
  sheetKey: number;
  dismissSheet: () => void;
}

/** Asks before Back, a backdrop tap or a drag discards the changes to a sheet's form. */
export function useSheetDismissal(isDirty: boolean, onClose: () => void): SheetDismissal {
  const [sheetKey, setSheetKey] = useState(0);

  async function confirmDismissal(): Promise<void> {
    if (await confirmDiscardChanges()) onClose();
    else setSheetKey(sheetKey + 1);
  }

  return { sheetKey, dismissSheet: isDirty ? () => void confirmDismissal() : onClose };
}
