import { DELETE_CONFIRMATION } from '@rackmates/core/models/accounts';
import { EMAIL_CODE_LIFETIME_MINUTES, type LinkCredentials } from '@rackmates/core/models/auth';
import type { ErrorCode } from '@rackmates/core/models/errors';
import { EMAIL_LINK_APP_PATH, PAGE_PATHS } from '@rackmates/core/models/linkPaths';
import escapeHtml from 'escape-html';
import { DELETION_SUMMARY_HTML, renderError } from './deletionPages';
import { renderPage } from './layout';

export const LINK_DELETION_PATH = `${PAGE_PATHS.deleteAccount}/link`;

export function renderLinkErrorPage(errorCode: ErrorCode): string {
  return errorCode === 'expired_code'
    ? renderPage(
        'This link has expired',
        `<p>A link works once, for ${EMAIL_CODE_LIFETIME_MINUTES} minutes. Ask for a new code, and its e-mail brings a new link.</p>`,
      )
    : renderPage(
        "This link didn't open",
        renderError(errorCode, 'Part of the link is missing. Copy all of it from the e-mail.'),
      );
}

/** The page signs nobody in: the app consumes the link when its user confirms. */
export function renderLinkPage(
  appLinkPrefix: string,
  { email, linkToken }: LinkCredentials,
  errorCode?: ErrorCode,
): string {
  if (errorCode === 'expired_code') return renderLinkErrorPage(errorCode);
  const query = new URLSearchParams({ email, linkToken }).toString();
  return renderPage(
    'Continue in the app',
    /* html */ `<p>Sign in as <strong>${escapeHtml(email)}</strong>, or choose a new password.</p>
<a class="button" href="${escapeHtml(`${appLinkPrefix}${EMAIL_LINK_APP_PATH}?${query}`)}">Open Rackmates</a>
<p>Nothing happens? Open the e-mail on the phone that has Rackmates. Only that phone is signed in.</p>
<details${errorCode ? ' open' : ''}>
<summary>I want to delete my account</summary>
${DELETION_SUMMARY_HTML}
<form method="post" action="${LINK_DELETION_PATH}">
<input name="email" type="hidden" value="${escapeHtml(email)}">
<input name="linkToken" type="hidden" value="${escapeHtml(linkToken)}">
<label for="confirmation">Type ${DELETE_CONFIRMATION} to confirm</label>
<input id="confirmation" name="confirmation" autocapitalize="characters" autocomplete="off" required>
${renderError(errorCode, `Type ${DELETE_CONFIRMATION} in capitals.`)}
<button class="destructive">Delete my account</button>
</form>
</details>`,
  );
}
