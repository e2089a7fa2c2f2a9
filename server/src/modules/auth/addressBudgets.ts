import { ApiError } from '@rackmates/core/models/errors';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@rackmates/core/rules/calendar';
import type { CodeRow } from './verificationRepository';

/** A row counts toward a budget for at most this long after its expiry. */
export const BUDGET_WINDOW_MS = DAY_MS;

const MAX_WRONG_CODES_PER_DAY = 25;
const MAIL_BUDGETS = [
  { maxCount: 5, windowMs: 15 * MINUTE_MS },
  { maxCount: 20, windowMs: BUDGET_WINDOW_MS },
];

const getExpiry = (row: CodeRow): number => row.expiresAt.getTime();

function createBudgetError(
  maxCount: number,
  name: string,
  windowMs: number,
  retryAfterMs: number,
): ApiError {
  return new ApiError(
    'rate_limited',
    `At most ${maxCount} ${name} per account are allowed in ${windowMs / SECOND_MS} s`,
    { retryAfterMs },
  );
}

/** The budgets apply only while a link is valid, so the owner of the address can always get one. */
export function assertMailBudget(rows: readonly CodeRow[], now: number): void {
  const linkExpiry = Math.max(...rows.filter((row) => row.linkHash !== null).map(getExpiry));
  if (linkExpiry <= now) return;
  for (const { maxCount, windowMs } of MAIL_BUDGETS) {
    const mailCount = rows.filter((row) => row.createdAt.getTime() > now - windowMs).length;
    if (mailCount >= maxCount)
      throw createBudgetError(maxCount, 'code requests', windowMs, linkExpiry - now);
  }
}

/** An attempt counts as made at its code's expiry, so the limit holds for every span of 24 hours. */
export function assertWrongCodeBudget(rows: readonly CodeRow[], now: number): void {
  const windowStart = now - BUDGET_WINDOW_MS;
  const countedRows = rows.filter((row) => row.attemptCount > 0 && getExpiry(row) > windowStart);
  const wrongCodeCount = countedRows.reduce((count, row) => count + row.attemptCount, 0);
  if (wrongCodeCount >= MAX_WRONG_CODES_PER_DAY) {
    const retryAfterMs = Math.min(...countedRows.map(getExpiry)) - windowStart;
    throw createBudgetError(MAX_WRONG_CODES_PER_DAY, 'wrong codes', BUDGET_WINDOW_MS, retryAfterMs);
  }
}
