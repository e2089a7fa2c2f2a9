import type { Mail } from '@rackmates/server/infrastructure/mailer';
import escapeHtml from 'escape-html';
import { LINK_PATTERN } from './mailInbox';

const renderText = (text: string): string =>
  escapeHtml(text).replace(LINK_PATTERN, '<a href="$&">$&</a>');

export function renderInboxPage(mails: readonly Mail[]): string {
  const articles = mails
    .toReversed()
    .map(
      ({ to, subject, text }) =>
        `<article><h2>${escapeHtml(subject)}</h2><p>To ${escapeHtml(to)}</p><pre>${renderText(text)}</pre></article>`,
    );
  return `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width">
<meta http-equiv="refresh" content="5">
<title>Rackmates dev inbox</title>
<style>
  body { font-family: sans-serif; max-width: 40rem; margin: auto; padding: 1rem; color-scheme: light }
  article { border-top: 1px solid } pre { white-space: pre-wrap; overflow-wrap: anywhere }
</style>
<h1>Dev inbox</h1>
${articles.join('\n') || '<p>No mail yet.</p>'}`;
}
