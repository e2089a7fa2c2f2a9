import { EMAIL_CODE_LIFETIME_MINUTES, type LinkCredentials } from '@rackmates/core/models/auth';
import { ApiError } from '@rackmates/core/models/errors';
import { PAGE_PATHS } from '@rackmates/core/models/linkPaths';
import type { Infrastructure } from '../../infrastructure/infrastructure';
import { isRecipientRejected, type SmtpError } from '../../infrastructure/mailer';

/** Each function rejects with `mail_unavailable` when SMTP fails. */
interface AuthMails {
  sendCodeMail: (link: LinkCredentials, code: string) => Promise<void>;
  sendEmailChangeNotice: (previousEmail: string, email: string) => Promise<void>;
}

export type AuthMailDependencies = Pick<Infrastructure, 'config' | 'logger' | 'mailer'>;

export function createAuthMails({ config, logger, mailer }: AuthMailDependencies): AuthMails {
  const sendMail = (to: string, subject: string, paragraphs: string[]): Promise<void> =>
    mailer.sendMail({ to, subject, text: paragraphs.join('\n\n') });

  function throwMailError(error: SmtpError): never {
    // The error's message can quote the recipient.
    logger.error({ errorCode: error.code }, 'account mail failed');
    throw new ApiError('mail_unavailable', 'The SMTP server did not accept the mail');
  }

  return {
    sendCodeMail({ email, linkToken }, code) {
      const query = new URLSearchParams({ email, linkToken }).toString();
      return sendMail(email, `${code} is your Rackmates code`, [
        `Your Rackmates code is ${code}`,
        `Or open this link on your phone. It works even if the code is refused:\n${config.publicUrl}${PAGE_PATHS.signInLink}?${query}`,
        `Use one of them, once, within ${EMAIL_CODE_LIFETIME_MINUTES} minutes. Whoever has either can sign in to or delete an account with this address, so don't share them.`,
        "If you didn't ask for a code, you can ignore this e-mail.",
      ]).catch(throwMailError);
    },

    sendEmailChangeNotice: (previousEmail, email) =>
      sendMail(previousEmail, 'Your Rackmates e-mail address was changed', [
        `Your Rackmates account now uses ${email}. This address no longer signs in to it.`,
        `If you didn't make this change, write to ${config.operatorEmail} straight away.`,
      ]).catch((error: SmtpError) => {
        // A mailbox that no longer exists is a reason to change the address, and must not prevent it.
        if (!isRecipientRejected(error)) throwMailError(error);
      }),
  };
}
