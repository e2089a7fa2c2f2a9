import { useMemo, useState } from 'react';

/** The message whose actions, report form or photo covers the screen. */
export type MessageSelection = { messageId: string } & (
  { view: 'actions' | 'report' } | { view: 'photo'; photoIndex: number }
);

export interface MessageHandlers {
  onOpenActions: (messageId: string) => void;
  onOpenPhoto: (messageId: string, photoIndex: number) => void;
}

interface MessageSelectionState {
  selection: MessageSelection | null;
  setSelection: (selection: MessageSelection | null) => void;
  /** Keeps its identity, for memoised rows. */
  handlers: MessageHandlers;
}

export function useMessageSelection(): MessageSelectionState {
  const [selection, setSelection] = useState<MessageSelection | null>(null);
  const handlers = useMemo(
    (): MessageHandlers => ({
      onOpenActions: (messageId) => setSelection({ messageId, view: 'actions' }),
      onOpenPhoto: (messageId, photoIndex) =>
        setSelection({ messageId, view: 'photo', photoIndex }),
    }),
    [],
  );
  return { selection, setSelection, handlers };
}
