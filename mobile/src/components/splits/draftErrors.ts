import { createContext, use, useEffect, useState } from 'react';

type ChangeErrorCount = (update: (errorCount: number) => number) => void;

/** Lets fields that save as they go tell their form that they hold text that could not be saved. */
export const DraftErrorContext = createContext<ChangeErrorCount | null>(null);

export function useReportedError(hasError: boolean): void {
  const changeErrorCount = use(DraftErrorContext);
  useEffect(() => {
    if (!hasError) return undefined;
    changeErrorCount?.((errorCount) => errorCount + 1);
    return () => changeErrorCount?.((errorCount) => errorCount - 1);
  }, [changeErrorCount, hasError]);
}

/** Returns whether a field has an error, and the value for `DraftErrorContext`. */
export function useDraftErrors(): [hasError: boolean, ChangeErrorCount] {
  const [errorCount, changeErrorCount] = useState(0);
  return [errorCount > 0, changeErrorCount];
}
