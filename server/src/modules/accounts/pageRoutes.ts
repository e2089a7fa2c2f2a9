import formBody from '@fastify/formbody';
import { PAGE_PATHS } from '@rackmates/core/models/accounts';
import { authRoutes, codeCredentialsSchema } from '@rackmates/core/models/auth';
import type { ErrorCode } from '@rackmates/core/models/errors';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { convertToApiError } from '../../infrastructure/http/errors';
import type { Infrastructure } from '../../infrastructure/infrastructure';
import { createAuthAttemptLimits, type AuthService } from '../auth/service';
import {
  CONFIRM_DELETION_PATH,
  renderCodePage,
  renderEmailPage,
  renderResultPage,
} from './pages/deletionPages';
import { renderContactPage, renderPrivacyPage, renderTermsPage } from './pages/legalPages';
import type { AccountsService } from './service';

const HTML_CONTENT_TYPE = 'text/html; charset=utf-8';

const typedEmailSchema = z.object({ email: z.string().max(1000) }).catch({ email: '' });

interface PageDependencies extends Pick<Infrastructure, 'config' | 'pool'> {
  accounts: AccountsService;
  auth: AuthService;
}

interface Form<Values> {
  path: string;
  schema: z.ZodType<Values>;
  /** Shows the form again after a failure. */
  renderForm: (email: string, errorCode: ErrorCode) => string;
  /** Returns the next page. */
  submitForm: (values: Values, ipAddress: string) => Promise<string>;
}

function addPage(app: FastifyInstance, path: string, html: string): void {
  app.get(path, { schema: { hide: true } }, (_, reply) => reply.type(HTML_CONTENT_TYPE).send(html));
}

function addForm<Values>(app: FastifyInstance, form: Form<Values>): void {
  app.post(form.path, {
    schema: { hide: true, body: form.schema },
    async handler({ body, ip }, reply) {
      return reply.type(HTML_CONTENT_TYPE).send(await form.submitForm(body as Values, ip));
    },
    errorHandler(error, { body, log }, reply) {
      const { status, code } = convertToApiError(error, log);
      const html = form.renderForm(typedEmailSchema.parse(body).email, code);
      void reply.status(status).type(HTML_CONTENT_TYPE).send(html);
    },
  });
}

export function registerPageRoutes(
  app: FastifyInstance,
  { accounts, auth, config, pool }: PageDependencies,
): void {
  const { limitCodeRequest, limitCodeAttempt } = createAuthAttemptLimits(pool);

  // A plugin scope of their own keeps the API from accepting form bodies.
  void app.register(async (pages) => {
    await pages.register(formBody);
    addPage(pages, PAGE_PATHS.terms, renderTermsPage(config));
    addPage(pages, PAGE_PATHS.privacy, renderPrivacyPage(config));
    addPage(pages, PAGE_PATHS.contact, renderContactPage(config));
    addPage(pages, PAGE_PATHS.deleteAccount, renderEmailPage(''));

    addForm(pages, {
      path: PAGE_PATHS.deleteAccount,
      schema: authRoutes.requestCode.body,
      renderForm: renderEmailPage,
      async submitForm({ email }, ipAddress) {
        await limitCodeRequest({ subject: email, ipAddress }, () => auth.sendCode(email));
        return renderCodePage(email);
      },
    });

    addForm(pages, {
      path: CONFIRM_DELETION_PATH,
      schema: codeCredentialsSchema,
      renderForm: renderCodePage,
      submitForm: (credentials, ipAddress) =>
        limitCodeAttempt({ subject: credentials.email, ipAddress }, () =>
          accounts.deleteAccountWithCode(credentials),
        ).then(renderResultPage),
    });
  });
}
