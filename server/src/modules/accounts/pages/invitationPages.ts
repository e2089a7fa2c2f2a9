import type { CrewPreview } from '@rackmates/core/models/crews';
import type { ErrorCode } from '@rackmates/core/models/errors';
import escapeHtml from 'escape-html';
import type { Config } from '../../../infrastructure/config';
import { renderError } from './deletionPages';
import { renderPage } from './layout';

function renderStoreLinks({ appStoreUrl, playStoreUrl }: Config): string {
  const links = Object.entries({ 'App Store': appStoreUrl, 'Google Play': playStoreUrl }).flatMap(
    ([label, url]) =>
      url ? `<a class="button secondary" href="${escapeHtml(url)}">${label}</a>` : [],
  );
  return links.join('\n') || '<p>Ask the friend who invited you where to get it.</p>';
}

export function renderInvitationPage(
  config: Config,
  { name, code, memberCount, weeklyGoal }: CrewPreview,
): string {
  return renderPage(
    `Join ${name}`,
    /* html */ `<p>${memberCount} ${memberCount === 1 ? 'member' : 'members'} · ${weeklyGoal} ${weeklyGoal === 1 ? 'workout' : 'workouts'} a week each</p>
<a class="button" href="${escapeHtml(`${config.appLinkPrefix}join/${code}`)}">Open Rackmates</a>
<p class="code">Invite code <strong>${escapeHtml(code)}</strong></p>
<h2>New to Rackmates?</h2>
<p>It's a free training log that you share with friends. Install it, then open this link again or enter the code under Crews.</p>
${renderStoreLinks(config)}`,
  );
}

export function renderInvitationErrorPage(errorCode: ErrorCode): string {
  return errorCode === 'crew_code_not_found'
    ? renderPage('This invitation has expired', '<p>Ask anyone in the crew for a new link.</p>')
    : renderPage(
        "This invitation didn't open",
        renderError(errorCode, 'Part of the link is missing. Copy all of it from the message.'),
      );
}
