import { EMAIL_CODE_LENGTH, EMAIL_CODE_LIFETIME_MINUTES } from '@rackmates/core/models/auth';
import type { ErrorCode } from '@rackmates/core/models/errors';
import { PAGE_PATHS } from '@rackmates/core/models/linkPaths';
import escapeHtml from 'escape-html';
import { renderPage } from './layout';

export const CONFIRM_DELETION_PATH = `${PAGE_PATHS.deleteAccount}/confirm`;

export const DELETION_SUMMARY_HTML = /* html */ `<p>This erases your workouts, splits, records, cards, photos and messages. You leave your crews, and your posts there show “Deleted user”.</p>
<p>To keep a copy, first export your data from Settings in the app.</p>`;

const MESSAGES_BY_ERROR_CODE: Partial<Record<ErrorCode, string>> = {
  wrong_code: 'Wrong code. Check it and try again.',
  expired_code: 'That code has expired. Open the link in the e-mail, or ask for a new code.',
  rate_limited: 'Too many tries. Open the link in our latest e-mail instead.',
  mail_unavailable: "We couldn't send the e-mail. Try again in a moment.",
};

export function renderError(errorCode: ErrorCode | undefined, invalidInputMessage: string): string {
  if (!errorCode) return '';
  const messages = { ...MESSAGES_BY_ERROR_CODE, invalid_input: invalidInputMessage };
  return `<p role="alert">${messages[errorCode] ?? 'Something went wrong. Try again.'}</p>`;
}

export function renderEmailPage(email: string, errorCode?: ErrorCode): string {
  return renderPage(
    'Delete your account',
    /* html */ `${DELETION_SUMMARY_HTML}
<form method="post" action="${PAGE_PATHS.deleteAccount}">
<label for="email">E-mail</label>
<input id="email" name="email" type="email" autocomplete="email" required value="${escapeHtml(email)}">
${renderError(errorCode, 'Enter an e-mail address, like you@example.com.')}
<button>Send code</button>
</form>`,
  );
}

export function renderCodePage(email: string, errorCode?: ErrorCode): string {
  return renderPage(
    'Check your e-mail',
    /* html */ `<p>We sent a code to <strong>${escapeHtml(email)}</strong>. It works for ${EMAIL_CODE_LIFETIME_MINUTES} minutes.</p>
<p>Deletion happens at once and cannot be undone.</p>
<form method="post" action="${CONFIRM_DELETION_PATH}">
<input name="email" type="hidden" value="${escapeHtml(email)}">
<label for="code">Code</label>
<input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required autofocus>
${renderError(errorCode, `Enter the ${EMAIL_CODE_LENGTH}-digit code.`)}
<button class="destructive">Delete my account</button>
</form>
<p><a href="${PAGE_PATHS.deleteAccount}">Ask for a new code</a></p>`,
  );
}

export function renderResultPage(wasDeleted: boolean): string {
  return wasDeleted
    ? renderPage(
        'Your account has been deleted',
        '<p>Your data is erased from our servers. A phone that is signed in erases its copy when it next connects. On any other, uninstall the app to remove what is left.</p>',
      )
    : renderPage('No account for this e-mail', '<p>There was nothing to delete.</p>');
}
