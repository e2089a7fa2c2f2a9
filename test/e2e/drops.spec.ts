import { createCrew } from '../support/crews';
import { sendMessage } from '../support/messages';
import { grantAllItemsExcept, grantItems, saveCountedWorkout } from '../support/weeks';
import { getMessage, openMessageActions } from './support/chat';
import { setOffline } from './support/device';
import { expect, test } from './support/fixtures';
import { getButton } from './support/workout';

const WEEK_START = '2027-01-04';

test("a drop's item can be equipped, and shows in a crew-mate's chat", async ({
  server,
  openApp,
}) => {
  const alex = await server.createUser();
  const maya = await server.createUser({ displayName: 'Maya' });
  const crew = await createCrew(alex, [maya], { weeklyGoal: 1 });
  await grantAllItemsExcept(server, alex.id, ['color-lagoon']);
  await sendMessage(alex, crew.id, 'New look');
  const mayaPage = await openApp(maya, `/crews/${crew.id}`);
  const bubble = getMessage(mayaPage, 'Alex: New look').getByTestId('chat-bubble');
  await expect(bubble).toHaveCSS('background-color', 'rgb(64, 57, 46)');

  const page = await openApp(alex, '/drops', { reducedMotion: 'no-preference' });
  await expect(page.getByText('Locked · 0/1 · 5 days left')).toBeVisible();
  await saveCountedWorkout(alex, WEEK_START);
  await getButton(page, 'Open drop').click();
  await expect(page.getByRole('heading', { name: 'Lagoon' })).toBeVisible();
  await expect(page.getByText('62 of 62 collected')).toBeVisible();
  await getButton(page, 'Equip').click();
  await expect(page.getByRole('switch', { name: 'Lagoon' })).toBeChecked();
  await expect(bubble).toHaveCSS('background-image', /rgb\(15, 79, 76\)/);
  await getButton(page, 'Done').click();
  await expect(page.getByText('Opened: Lagoon')).toBeVisible();

  await page.getByRole('radio', { name: 'Borders' }).click();
  await page.getByRole('switch', { name: 'Stitched' }).click();
  await expect(mayaPage.getByTestId('border-ornament')).toHaveCSS('border-top-style', 'dashed');
  await page.getByRole('radio', { name: 'Badges' }).click();
  await page.getByRole('switch', { name: 'Crown' }).click();
  await expect(bubble.getByLabel('Crown badge')).toBeVisible();
  await page.getByRole('radio', { name: 'Colours' }).click();
  await page.getByRole('switch', { name: 'Lagoon' }).click();
  await expect(bubble).toHaveCSS('background-color', 'rgb(64, 57, 46)');

  await mayaPage.goto(`/users/${alex.id}`);
  await expect(mayaPage.getByText('Amber · Stitched · Crown')).toBeVisible();
});

test('a drop stays ready when opening fails offline, and a complete collection earns a badge tier', async ({
  server,
  openApp,
}) => {
  const alex = await server.createUser();
  await createCrew(alex, [], { weeklyGoal: 1 });
  await grantAllItemsExcept(server, alex.id, []);
  await saveCountedWorkout(alex, WEEK_START);
  const page = await openApp(alex);
  await page.getByRole('button', { name: 'Your drop is ready' }).click();

  await setOffline(page, true);
  await getButton(page, 'Open drop').click();
  await expect(page.getByText("Can't reach Rackmates")).toBeVisible();
  await setOffline(page, false);
  await page.reload();
  await getButton(page, 'Open drop').click();
  await expect(page.getByRole('heading', { name: 'Badge tier +1' })).toBeVisible();
  await page.getByRole('switch', { name: 'Gem' }).click();
  await expect(page.getByRole('img', { name: 'Gem badge, tier 1' })).toBeVisible();
});

test('the reaction picker offers the unlocked reactions only', async ({ server, openApp }) => {
  const alex = await server.createUser();
  const crew = await createCrew(alex);
  await grantItems(server, alex.id, ['reaction-goat']);
  await sendMessage(alex, crew.id, 'Hello');
  const page = await openApp(alex, `/crews/${crew.id}`);
  const sheet = await openMessageActions(getMessage(page, 'You: Hello'));
  await expect(sheet.getByLabel('Fire')).toBeVisible();
  await expect(sheet.getByLabel('Dragon')).toBeHidden();
  await sheet.getByLabel('GOAT').click();
  await expect(page.getByLabel('GOAT, 1')).toBeVisible();
});
