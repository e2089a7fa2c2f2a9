import formBody from '@fastify/formbody';
import { DELETE_CONFIRMATION } from '@rackmates/core/models/accounts';
import {
  authRoutes,
  codeCredentialsSchema,
  linkCredentialsSchema,
  type LinkCredentials,
} from '@rackmates/core/models/auth';
import type { ErrorCode } from '@rackmates/core/models/errors';
import { INVITATION_PATH, PAGE_PATHS } from '@rackmates/core/models/linkPaths';
import { isInviteToken } from '@rackmates/core/rules/crewCodes';
import type { FastifyInstance, RouteOptions } from 'fastify';
import { z } from 'zod';
import { convertToApiError } from '../../infrastructure/http/errors';
import type { Infrastructure } from '../../infrastructure/infrastructure';
import { createAuthAttemptLimits, type AuthService } from '../auth/service';
import type { CrewsService } from '../crews/service';
import { buildAssociationFiles } from './pages/associationFiles';
import {
  CONFIRM_DELETION_PATH,
  renderCodePage,
  renderEmailPage,
  renderResultPage,
} from './pages/deletionPages';
import { renderInvitationErrorPage, renderInvitationPage } from './pages/invitationPages';
import { renderContactPage, renderPrivacyPage, renderTermsPage } from './pages/legalPages';
import { LINK_DELETION_PATH, renderLinkErrorPage, renderLinkPage } from './pages/linkPages';
import type { AccountsService } from './service';

const HTML_CONTENT_TYPE = 'text/html; charset=utf-8';

const echoedTextSchema = z.string().max(1000).catch('');
/** The fields that a refused form keeps, valid or not. */
const echoedFieldsSchema = z
  .object({ email: echoedTextSchema, linkToken: echoedTextSchema.default('') })
  .catch({ email: '', linkToken: '' });

interface PageDependencies extends Pick<Infrastructure, 'config' | 'pool'> {
  accounts: AccountsService;
  auth: AuthService;
  crews: CrewsService;
}

interface Form<Values> {
  path: string;
  schema: z.ZodType<Values>;
  /** Shows the form again after a failure. */
  renderForm: (fields: z.infer<typeof echoedFieldsSchema>, errorCode: ErrorCode) => string;
  /** Returns the next page. */
  submitForm: (values: Values, ipAddress: string) => Promise<string>;
}

function addPage(app: FastifyInstance, path: string, html: string): void {
  app.get(path, { schema: { hide: true } }, (_, reply) => reply.type(HTML_CONTENT_TYPE).send(html));
}

function createErrorHandler(
  renderErrorPage: (errorCode: ErrorCode, body: unknown) => string,
): RouteOptions['errorHandler'] {
  return (error, { body, log }, reply) => {
    const { status, code } = convertToApiError(error, log);
    void reply.status(status).type(HTML_CONTENT_TYPE).send(renderErrorPage(code, body));
  };
}

function addForm<Values>(app: FastifyInstance, form: Form<Values>): void {
  app.post(form.path, {
    schema: { hide: true, body: form.schema },
    async handler({ body, ip }, reply) {
      return reply.type(HTML_CONTENT_TYPE).send(await form.submitForm(body as Values, ip));
    },
    errorHandler: createErrorHandler((errorCode, body) =>
      form.renderForm(echoedFieldsSchema.parse(body), errorCode),
    ),
  });
}

export function registerPageRoutes(
  app: FastifyInstance,
  { accounts, auth, config, crews, pool }: PageDependencies,
): void {
  const { limitCodeAttempt } = createAuthAttemptLimits(pool);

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
      renderForm: ({ email }, errorCode) => renderEmailPage(email, errorCode),
      async submitForm({ email }, ipAddress) {
        await auth.requestCode(email, ipAddress);
        return renderCodePage(email);
      },
    });

    addForm(pages, {
      path: CONFIRM_DELETION_PATH,
      schema: codeCredentialsSchema,
      renderForm: ({ email }, errorCode) => renderCodePage(email, errorCode),
      submitForm: (credentials, ipAddress) =>
        limitCodeAttempt(ipAddress, () => accounts.deleteAccountWithCode(credentials)).then(
          renderResultPage,
        ),
    });

    for (const [path, content] of Object.entries(buildAssociationFiles(config))) {
      pages.get(path, { schema: { hide: true } }, (_, reply) => reply.send(content));
    }

    // The page needs no account, so it accepts only tokens, which cannot be guessed, and no codes.
    pages.get(INVITATION_PATH, {
      schema: { hide: true, params: z.object({ token: z.string().refine(isInviteToken) }) },
      async handler({ params }, reply) {
        const preview = await crews.previewCrew((params as { token: string }).token);
        return reply
          .type(HTML_CONTENT_TYPE)
          .header('x-robots-tag', 'noindex')
          .send(renderInvitationPage(config, preview));
      },
      errorHandler: createErrorHandler(renderInvitationErrorPage),
    });

    // Mail scanners fetch links, so this request consumes nothing.
    pages.get(PAGE_PATHS.signInLink, {
      schema: { hide: true, querystring: linkCredentialsSchema },
      async handler({ query }, reply) {
        const credentials = query as LinkCredentials;
        await auth.verifyLink(credentials);
        return reply
          .type(HTML_CONTENT_TYPE)
          .send(renderLinkPage(config.appLinkPrefix, credentials));
      },
      errorHandler: createErrorHandler(renderLinkErrorPage),
    });

    addForm(pages, {
      path: LINK_DELETION_PATH,
      schema: linkCredentialsSchema.extend({
        confirmation: z.string().trim().pipe(z.literal(DELETE_CONFIRMATION)),
      }),
      renderForm: (fields, errorCode) => renderLinkPage(config.appLinkPrefix, fields, errorCode),
      submitForm: (credentials) =>
        accounts.deleteAccountWithCode(credentials).then(renderResultPage),
    });
  });
}
