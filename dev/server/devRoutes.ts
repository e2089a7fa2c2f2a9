import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { AdjustableClock } from './adjustableClock';
import { renderInboxPage } from './inboxPage';
import type { MailInbox } from './mailInbox';
import { registerOcrRoute } from './ocrRoute';

interface DevRouteDependencies {
  clock: AdjustableClock;
  inbox: MailInbox;
  runJobs: () => Promise<void>;
}

export function registerDevRoutes(
  http: FastifyInstance,
  { clock, inbox, runJobs }: DevRouteDependencies,
): void {
  const schema = { hide: true };
  http.get('/dev/inbox', { schema }, (_, reply) =>
    reply.type('text/html; charset=utf-8').send(renderInboxPage(inbox.mails)),
  );
  http.get('/dev/clock', { schema }, () => ({ offsetMs: clock.getOffsetMs() }));
  http.post<{ Body: { durationMs: number } }>(
    '/dev/clock',
    { schema: { ...schema, body: z.object({ durationMs: z.number().int().positive() }) } },
    ({ body }) => {
      clock.advanceTime(body.durationMs);
      return { offsetMs: clock.getOffsetMs() };
    },
  );
  http.post('/dev/jobs', { schema }, () => runJobs().then(() => ({})));
  registerOcrRoute(http);
}
