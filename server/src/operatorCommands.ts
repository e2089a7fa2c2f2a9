import { emailSchema } from '@rackmates/core/models/auth';
import { ApiError } from '@rackmates/core/models/errors';
import { idSchema } from '@rackmates/core/models/primitives';
import { createInputParser } from './infrastructure/http/validation';
import type { UserKey } from './modules/users/service';
import type { Services } from './services';

interface OperatorCommand {
  /** The command's name, followed by that of its operand if it takes one. */
  syntax: string[];
  description: string;
  /** Returns the text to print. */
  runCommand: (services: Services, operand: string) => Promise<string>;
}

const parseId = createInputParser(idSchema, 'ID');
const parseEmail = createInputParser(emailSchema, 'EMAIL');

function parseUserKey(operand: string): UserKey {
  return operand.includes('@') ? { email: parseEmail(operand) } : { id: parseId(operand) };
}

const COMMANDS: OperatorCommand[] = [
  {
    syntax: ['reports'],
    description: 'List the oldest unresolved reports',
    runCommand: async ({ abuseReports }) =>
      (await abuseReports.listOpenReports()).join('\n\n---\n\n') || 'No unresolved reports',
  },
  {
    syntax: ['resolve', 'ID'],
    description: 'Mark a report as resolved',
    async runCommand({ abuseReports }, reportId) {
      await abuseReports.resolveReport(parseId(reportId));
      return `Resolved report ${reportId}`;
    },
  },
  {
    syntax: ['remove-message', 'ID'],
    description: 'Delete a message or post',
    async runCommand({ messages, runTransaction }, messageId) {
      await runTransaction((transaction) =>
        messages.deleteMessageAsOperator(transaction, parseId(messageId)),
      );
      return `Removed message ${messageId}`;
    },
  },
  {
    syntax: ['remove-card', 'ID'],
    description: 'Delete a card with its posts and photos',
    async runCommand({ cards, runTransaction }, cardId) {
      await runTransaction((transaction) =>
        cards.deleteCardAsOperator(transaction, parseId(cardId)),
      );
      return `Removed card ${cardId}`;
    },
  },
  {
    syntax: ['remove-user-picture', 'ID'],
    description: "Delete a user's profile picture",
    async runCommand({ accounts }, userId) {
      await accounts.setPicture(parseId(userId), null);
      return `Removed the picture of user ${userId}`;
    },
  },
  {
    syntax: ['remove-crew-picture', 'ID'],
    description: "Delete a crew's picture",
    async runCommand({ crews }, crewId) {
      await crews.deletePictureAsOperator(parseId(crewId));
      return `Removed the picture of crew ${crewId}`;
    },
  },
  {
    syntax: ['suspend', 'ID|EMAIL'],
    description: 'Sign a user out everywhere and refuse their sign-ins',
    runCommand: async ({ accounts }, operand) =>
      `Suspended user ${(await accounts.setSuspended(parseUserKey(operand), true)).id}`,
  },
  {
    syntax: ['reinstate', 'ID|EMAIL'],
    description: 'End a suspension',
    runCommand: async ({ accounts }, operand) =>
      `Reinstated user ${(await accounts.setSuspended(parseUserKey(operand), false)).id}`,
  },
  {
    syntax: ['delete-account', 'ID'],
    description: 'Delete an account that a restore brought back',
    runCommand: async ({ accounts }, userId) =>
      (await accounts.deleteAccountByKey({ id: parseId(userId) }))
        ? `Deleted user ${userId}`
        : `User ${userId} has no account`,
  },
];

const USAGE = [
  'Usage: npm run operator -- COMMAND\n',
  ...COMMANDS.map(({ syntax, description }) => `  ${syntax.join(' ').padEnd(24)}${description}`),
].join('\n');

/** Returns the text to print. Rejects with `ApiError` for a wrong argument. */
export async function runOperatorCommand(
  services: Services,
  commandArguments: readonly string[],
): Promise<string> {
  const [name, operand = ''] = commandArguments;
  const command = COMMANDS.find(
    ({ syntax }) => syntax[0] === name && syntax.length === commandArguments.length,
  );
  if (!command) throw new ApiError('invalid_input', USAGE);
  return command.runCommand(services, operand);
}
