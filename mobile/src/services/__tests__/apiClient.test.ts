import { challengeRoutes } from '@rackmates/core/models/challenges';
import { crewRoutes } from '@rackmates/core/models/crews';
import { createApiClient } from '../apiClient';
import { createCredentials } from '../credentials';
import { getErrorMessage } from '../errorMessages';

function createClient(status: number, body: string, headers: Record<string, string> = {}) {
  const fetchResponse = async () => ({
    ok: status === 200,
    status,
    headers: new Headers(headers),
    json: async () => JSON.parse(body),
  });
  return createApiClient('http://server.test', createCredentials('token'), fetchResponse);
}

test('an unknown error code keeps its status and Retry-After', async () => {
  const client = createClient(503, '{"code":"overloaded","message":"Busy"}', {
    'retry-after': '7',
  });
  await expect(client.callRoute(crewRoutes.listCrews)).rejects.toMatchObject({
    code: 'service_unavailable',
    status: 503,
    retryAfterMs: 7000,
  });
});

test("a proxy's error page is a network error with its Retry-After date", async () => {
  const client = createClient(503, '<h1>Maintenance</h1>', {
    date: 'Mon, 04 Jan 2027 09:00:00 GMT',
    'retry-after': 'Mon, 04 Jan 2027 09:02:00 GMT',
  });
  await expect(client.callRoute(crewRoutes.listCrews)).rejects.toMatchObject({
    name: 'NetworkError',
    retryAfterMs: 120_000,
  });
});

test('a response that is unreadable as a whole asks for an update', async () => {
  const response = createClient(200, '{"type":"relay"}').callRoute(challengeRoutes.getChallenge, {
    params: { challengeId: 'id' },
  });
  expect(await response.catch(getErrorMessage)).toBe('Update Rackmates to see this');
});
