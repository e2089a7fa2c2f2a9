import { ApiError } from '@rackmates/core/models/errors';
import type {
  FastifyReply,
  FastifyRequest,
  onSendHookHandler,
  preHandlerHookHandler,
} from 'fastify';
import { Readable } from 'node:stream';
import type { Permit } from '../admission';

/** A client that stops sending its body or reading its response loses its connection and permit. */
const TRANSFER_IDLE_TIMEOUT_MS = 20_000;

export interface AdmissionHooks {
  /** An `onRequest` hook, so that a waiting request costs no memory, or the first `preHandler`. */
  admitRequest: (request: FastifyRequest, reply: FastifyReply) => Promise<void>;
  preHandler: preHandlerHookHandler;
  onSend: onSendHookHandler;
}

interface HandlerTracker {
  markStarted: () => void;
  markEnded: (payload: unknown) => void;
}

function assertConnected({ socket }: FastifyRequest): void {
  if (socket.destroyed) throw new ApiError('invalid_input', 'The client closed the connection');
}

/**
 * Releases `permit` once the handler has ended and the response is closed, so that a client gains
 * nothing by disconnecting or by leaving responses unread.
 */
function trackHandler(
  { socket, raw: request }: FastifyRequest,
  { raw: response }: FastifyReply,
  permit: Permit,
): HandlerTracker {
  let isRunning = false;
  let isClosed = false;

  function handleClose(): void {
    isClosed = true;
    socket.off('close', handleClose);
    if (!isRunning) permit.releaseAllSlots();
  }
  // A pipelined response that is still queued when its socket closes emits no event of its own.
  socket.on('close', handleClose);
  response.on('close', handleClose);
  if (socket.destroyed) handleClose();
  // An upload's handler reads the body itself, so it can be running while the client is idle.
  response.setTimeout(TRANSFER_IDLE_TIMEOUT_MS, () => {
    if (!isRunning || !request.complete) socket.destroy();
  });

  return {
    markStarted() {
      isRunning = true;
    },
    markEnded(payload) {
      isRunning = false;
      socket.setTimeout(TRANSFER_IDLE_TIMEOUT_MS);
      if (isClosed) permit.releaseAllSlots();
      else if (!(payload instanceof Readable)) permit.releaseNodeSlot();
    },
  };
}

export function createAdmissionHooks(
  acquirePermit: (request: FastifyRequest) => Promise<Permit>,
): AdmissionHooks {
  const trackersByRequest = new WeakMap<FastifyRequest, HandlerTracker>();
  return {
    async admitRequest(request, reply) {
      trackersByRequest.set(request, trackHandler(request, reply, await acquirePermit(request)));
      assertConnected(request);
    },
    preHandler(request, _, done) {
      assertConnected(request);
      trackersByRequest.get(request)?.markStarted();
      done();
    },
    onSend(request, _, payload, done) {
      trackersByRequest.get(request)?.markEnded(payload);
      done();
    },
  };
}
