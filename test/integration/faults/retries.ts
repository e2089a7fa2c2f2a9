import { createApiClient, type ApiClient } from '@rackmates/mobile/src/services/apiClient';
import { createCredentials } from '@rackmates/mobile/src/services/credentials';
import { vi } from 'vitest';
import type { OperationContext } from './operationContext';

const RETRY_OPTIONS = { timeout: 90_000, interval: 20 };

type Attempt<Result> = (apiClient: ApiClient) => Promise<Result>;

/** Repeats `attempt` until it succeeds, through a client that outlives a crash of the app. */
export function runWithRetries<Result>(
  { app }: OperationContext,
  attempt: Attempt<Result>,
  serverUrl = app.serverUrl,
): Promise<Result> {
  const apiClient = createApiClient(serverUrl, createCredentials(app.token));
  return vi.waitFor(() => attempt(apiClient), RETRY_OPTIONS);
}

/**
 * Sets up the state that the next request reverses. It leaves no late duplicate, which would
 * reverse that request again, so the expected result does not depend on timing.
 */
export async function prepareState<Result>(
  context: OperationContext,
  attempt: Attempt<Result>,
): Promise<Result> {
  return runWithRetries(context, attempt, await context.getDirectUrl());
}
