import { useEffect, useRef } from 'react';
import type { ChatRow } from '../../services/chat/chatRows';

/** The list has measured the rows around its opening row by then. */
const OPENING_DURATION_MS = 3000;
const SETTLING_DELAY_MS = 600;

type ReportRows = (rows: ChatRow[]) => void;

/**
 * Passes reports on to `reportRows`. While FlashList replaces estimated heights, it can report rows
 * that were never on screen, so an early report without `openingRowId` counts only if none follows.
 */
export function useVisibleRowReports(
  openingRowId: string | undefined,
  reportRows: ReportRows,
): ReportRows {
  const isOpening = useRef(true);
  const reportTimeout = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => {
    const openingTimeout = setTimeout(() => (isOpening.current = false), OPENING_DURATION_MS);
    return () => {
      clearTimeout(openingTimeout);
      clearTimeout(reportTimeout.current);
    };
  }, []);

  return (rows) => {
    clearTimeout(reportTimeout.current);
    if (!openingRowId || !isOpening.current || rows.some(({ id }) => id === openingRowId))
      return reportRows(rows);
    reportTimeout.current = setTimeout(() => reportRows(rows), SETTLING_DELAY_MS);
  };
}
