import type { Workload } from '@rackmates/core/models/api';
import { ApiError } from '@rackmates/core/models/errors';
import { Semaphore, withTimeout } from 'async-mutex';

export const RETRY_AFTER_MS = 2000;

/** The last three precede the identification of a user, so their key is a token or an IP address. */
type AdmittedWorkload = Workload | 'authentication' | 'handshake' | 'anonymous';

interface WorkloadLimits {
  maxRunningPerKey: number;
  maxWaitingPerKey: number;
  maxRunningPerNode: number;
}

/** With the default pool of 10 connections, neither one user nor one bounded workload can take all. */
const WORKLOAD_LIMITS: Record<AdmittedWorkload, WorkloadLimits> = {
  read: { maxRunningPerKey: 2, maxWaitingPerKey: 100, maxRunningPerNode: Infinity },
  write: { maxRunningPerKey: 2, maxWaitingPerKey: 100, maxRunningPerNode: Infinity },
  sync: { maxRunningPerKey: 1, maxWaitingPerKey: 16, maxRunningPerNode: 2 },
  bulk: { maxRunningPerKey: 1, maxWaitingPerKey: 8, maxRunningPerNode: 3 },
  export: { maxRunningPerKey: 1, maxWaitingPerKey: 8, maxRunningPerNode: 3 },
  upload: { maxRunningPerKey: 1, maxWaitingPerKey: 8, maxRunningPerNode: 6 },
  authentication: { maxRunningPerKey: 1, maxWaitingPerKey: 200, maxRunningPerNode: Infinity },
  handshake: { maxRunningPerKey: 1, maxWaitingPerKey: 32, maxRunningPerNode: 2 },
  anonymous: { maxRunningPerKey: 4, maxWaitingPerKey: 600, maxRunningPerNode: Infinity },
};

/** Both functions are idempotent. */
export interface Permit {
  /** Admits another key's work, while this work still counts against its own key. */
  releaseNodeSlot: () => void;
  releaseAllSlots: () => void;
}

export interface Admission {
  /** Rejects with `rate_limited` when `key` is at its limit, and `service_unavailable` when the node is. */
  acquirePermit: (workload: AdmittedWorkload, key: string) => Promise<Permit>;
  runWithPermit: <Result>(
    workload: AdmittedWorkload,
    key: string,
    work: () => Promise<Result>,
  ) => Promise<Result>;
}

export function createBusyError(
  code: 'rate_limited' | 'service_unavailable',
  message: string,
): ApiError {
  return new ApiError(code, message, { retryAfterMs: RETRY_AFTER_MS });
}

type ReleaseSlot = () => void;

interface SlotRequest {
  maxRunning: number;
  maxWaiting: number;
  timeoutMs: number;
}

/** Returns a function that resolves with `null` when the queue is full or `timeoutMs` passes. */
function createNamedSemaphores(): (
  name: string,
  request: SlotRequest,
) => Promise<ReleaseSlot | null> {
  const entriesByName = new Map<string, { semaphore: Semaphore; requests: Set<SlotRequest> }>();
  return async (name, request) => {
    const { maxRunning, maxWaiting, timeoutMs } = request;
    if (maxRunning === Infinity) return () => undefined;
    const entry = entriesByName.get(name) ?? {
      semaphore: new Semaphore(maxRunning),
      requests: new Set<SlotRequest>(),
    };
    const { semaphore, requests } = entry;
    if (requests.size >= maxRunning + maxWaiting) return null;
    entriesByName.set(name, entry);
    requests.add(request);
    const removeRequest = (): void => {
      if (requests.delete(request) && requests.size === 0) entriesByName.delete(name);
    };
    try {
      const [, releaseSemaphore] = await withTimeout(semaphore, timeoutMs).acquire();
      return () => {
        releaseSemaphore();
        removeRequest();
      };
    } catch {
      removeRequest();
      return null;
    }
  };
}

/**
 * Work waits for a slot of its key and then for one of the node, for `timeoutMs` in all. The node's
 * queue therefore holds at most `maxRunningPerKey` entries of a key, and serves the keys in turn.
 */
export function createAdmission(timeoutMs: number): Admission {
  const acquireSlot = createNamedSemaphores();

  const acquirePermit: Admission['acquirePermit'] = async (workload, key) => {
    const { maxRunningPerKey, maxWaitingPerKey, maxRunningPerNode } = WORKLOAD_LIMITS[workload];
    const deadline = performance.now() + timeoutMs;
    const releaseKeySlot = await acquireSlot(`${workload}:${key}`, {
      maxRunning: maxRunningPerKey,
      maxWaiting: maxWaitingPerKey,
      timeoutMs,
    });
    if (!releaseKeySlot) {
      const message = `A client can run at most ${maxRunningPerKey} ${workload} requests at once`;
      throw createBusyError('rate_limited', message);
    }
    const releaseNodeSlot = await acquireSlot(workload, {
      maxRunning: maxRunningPerNode,
      maxWaiting: Infinity,
      timeoutMs: Math.max(0, deadline - performance.now()),
    });
    if (!releaseNodeSlot) {
      releaseKeySlot();
      const message = `The server is running its maximum of ${maxRunningPerNode} ${workload} requests`;
      throw createBusyError('service_unavailable', message);
    }
    return {
      releaseNodeSlot,
      releaseAllSlots() {
        releaseNodeSlot();
        releaseKeySlot();
      },
    };
  };

  return {
    acquirePermit,
    async runWithPermit(workload, key, work) {
      const permit = await acquirePermit(workload, key);
      try {
        return await work();
      } finally {
        permit.releaseAllSlots();
      }
    },
  };
}
