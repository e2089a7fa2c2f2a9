import { createChallenge } from '../support/challenges';
import { createCrew, removeMember } from '../support/crews';
import { openDeepLink } from './support/deepLinks';
import { setOffline } from './support/device';
import { expect, test } from './support/fixtures';
import { getButton } from './support/workout';

test('crews, challenges and profiles read offline after a restart, until access ends', async ({
  server,
  openApp,
}) => {
  const jo = await server.createUser({ displayName: 'Jo' });
  const maya = await server.createUser({ displayName: 'Maya' });
  const crew = await createCrew(maya, [jo]);
  const challenge = await createChallenge(maya, crew.id);
  const page = await openApp(jo);
  const expectedTextsByPath = {
    '/crews': 'Dawn Patrol',
    '/challenges': 'Most workouts',
    [`/challenges/${challenge.id}`]: 'Maya',
    [`/users/${maya.id}`]: 'Bench Press',
  };
  async function expectScreens(): Promise<void> {
    await expect(page.getByRole('progressbar', { name: 'Weekly goal' })).toContainText('0/3');
    for (const [path, text] of Object.entries(expectedTextsByPath)) {
      await openDeepLink(page, path);
      await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
    }
  }
  await expectScreens();
  await setOffline(page, true);
  await page.goto('/');
  await expectScreens();

  await removeMember(maya, crew.id, jo.id);
  await setOffline(page, false);
  await page.goto(`/challenges/${challenge.id}`);
  await expect(page.getByText('Maya')).toHaveCount(0);
  await expect
    .poll(() => page.evaluate(() => Object.keys(localStorage).join()))
    .not.toContain(challenge.id);
});

test('a bootstrap that predates a join does not remove the crew', async ({ server, openApp }) => {
  const crew = await createCrew(await server.createUser());
  const page = await openApp(await server.createUser());
  await expect(getButton(page, 'Create your split')).toBeVisible();
  const fetched = Promise.withResolvers<void>();
  const joined = Promise.withResolvers<void>();
  await page.route('**/v1/bootstrap', async (route) => {
    const response = await route.fetch();
    fetched.resolve();
    await joined.promise;
    await route.fulfill({ response });
  });
  await page.goto(`/join/${crew.code}`);
  await fetched.promise;
  await getButton(page, 'Join crew').click();
  const composer = page.getByRole('textbox', { name: 'Message Dawn Patrol' });
  await expect(composer).toBeVisible();

  await page.route('**/v1/crews', (route) => route.abort());
  const refetch = page.waitForRequest('**/v1/crews');
  joined.resolve();
  await refetch;
  await expect(composer).toBeVisible();
});
