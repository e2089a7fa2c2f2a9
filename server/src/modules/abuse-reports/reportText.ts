import type { StoredReport } from './repository';

const REMOVAL_COMMANDS: Record<StoredReport['targetType'], string> = {
  message: 'remove-message',
  card: 'remove-card',
  user: 'remove-user-picture',
  crew: 'remove-crew-picture',
};

/** Quotes every line, so that a user's text cannot be mistaken for an operator command. */
function quoteText(text: string): string {
  return text
    .split(/[\p{Cc}\p{Zl}\p{Zp}]+/u)
    .map((line) => `> ${line}`)
    .join('\n');
}

/** The report as the operator reads it, in an e-mail or a terminal. */
export function formatReport(report: StoredReport): string {
  const { id, targetType, targetId, reportedUserId } = report;
  const commands = [
    `${REMOVAL_COMMANDS[targetType]} ${targetId}`,
    `suspend ${reportedUserId}`,
    `resolve ${id}`,
  ];
  return [
    `Report ${id} of ${report.createdAt.toISOString()}`,
    `Reason: ${report.reason}`,
    `Reporter: ${report.reporterId ?? 'deleted account'}`,
    `Reported user: ${reportedUserId}`,
    `\nReported ${targetType}:\n${quoteText(report.targetText)}`,
    ...(report.details ? [`\nDetails from the reporter:\n${quoteText(report.details)}`] : []),
    '\nCommands:',
    ...commands.map((command) => `npm run operator -- ${command}`),
  ].join('\n');
}
