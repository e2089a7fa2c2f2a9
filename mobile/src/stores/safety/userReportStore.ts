import type { Message } from '@rackmates/core/models/messages';
import { createAccountStore } from '../account/accountStore';

/** A report about a person, which can include one of their messages. */
export interface UserReport {
  userId: string;
  /** The message from which the report was opened. */
  message?: Message;
}

/** The report outlives the menu that opened it, which a block can remove from the screen. */
export const useUserReportStore = createAccountStore<{ report: UserReport | null }>({
  report: null,
});

export function openUserReport(report: UserReport): void {
  useUserReportStore.setState({ report });
}

export function closeUserReport(): void {
  useUserReportStore.setState({ report: null });
}
