import type { ReactNode } from 'react';
import { create } from 'zustand';

interface OpenSheet {
  content: ReactNode;
  isModal: boolean;
}

/** The open sheets by id, in the order in which they were opened. */
export const useSheetStore = create<Record<string, OpenSheet>>(() => ({}));

export function setSheet(id: string, sheet: OpenSheet): void {
  useSheetStore.setState({ [id]: sheet });
}

export function removeSheet(id: string): void {
  useSheetStore.setState(
    (sheets) => Object.fromEntries(Object.entries(sheets).filter(([sheetId]) => sheetId !== id)),
    true,
  );
}
