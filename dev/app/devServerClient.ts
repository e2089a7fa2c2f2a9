/** `npm run dev` sets the address; an export is served by the API server itself. */
export const SERVER_URL: string = process.env.EXPO_PUBLIC_API_URL ?? window.location.origin;

/** Calls a route under /dev: GET without `body`, else POST. */
export async function requestDevRoute<Response>(path: string, body?: object): Promise<Response> {
  const response = await fetch(
    `${SERVER_URL}/dev/${path}`,
    body && {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    },
  );
  if (!response.ok) throw new Error(`/dev/${path} answered with status ${response.status}`);
  return (await response.json()) as Response;
}
