import type { ReactNode } from 'react';
import { create } from 'zustand';
import { omitKey } from '../../utils/omitKey';

/** The open sheets by id, in the order in which they were opened. */
export const useSheetStore = create<Record<string, ReactNode>>(() => ({}));

export function setSheet(id: string, sheet: ReactNode): void {
  useSheetStore.setState({ [id]: sheet });
}

export function removeSheet(id: string): void {
  useSheetStore.setState((sheets) => omitKey(sheets, id), true);
}
