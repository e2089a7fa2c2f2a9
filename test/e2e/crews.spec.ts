import { readFile } from 'node:fs/promises';
import { buildPhoto } from '../factories/images';
import { createCrew, findCrew } from '../support/crews';
import { sendMessage } from '../support/messages';
import { getMessage } from './support/chat';
import { openDeepLink } from './support/deepLinks';
import { expect, test } from './support/fixtures';
import { expectAccessibleScreen, expectScreenWithText } from './support/screenChecks';
import { getButton } from './support/workout';

test('acceptance 05: entering the code joins the crew, and a wrong code is not found', async ({
  server,
  openApp,
}) => {
  const alexPage = await openApp(await server.createUser({ displayName: 'Alex' }), '/crews');
  await getButton(alexPage, 'Create a crew').click();
  await alexPage.getByLabel('Crew name').fill('Dawn Patrol');
  await getButton(alexPage, 'Increase weekly goal').click();
  await getButton(alexPage, 'Create crew').click();
  const code = await alexPage.getByTestId('invite-code').innerText();
  await getButton(alexPage, 'Crew settings').click();
  await expect(alexPage.getByRole('button', { name: 'Weekly goal' })).toContainText('4 workouts');

  const mayaPage = await openApp(await server.createUser({ displayName: 'Maya' }), '/crews');
  await getButton(mayaPage, 'Join with a code').click();
  await mayaPage.getByLabel('Invite code').fill('000000');
  await getButton(mayaPage, 'Join crew').click();
  await expect(mayaPage.getByRole('alert')).toHaveText('Code not found');
  await expect(mayaPage.getByLabel('Invite code')).toHaveValue('000000');
  await mayaPage.getByLabel('Invite code').fill(code.toLowerCase());
  await getButton(mayaPage, 'Join crew').click();

  await expect(mayaPage.getByRole('textbox', { name: 'Message Dawn Patrol' })).toBeVisible();
  await expect(alexPage.getByRole('heading', { name: 'Members · 2 of 30' })).toBeVisible();
  await expect(getButton(alexPage, 'Maya')).toBeVisible();
});

test('the code is copied and shared, and its page, link and pasted text each open Join filled in', async ({
  server,
  openApp,
}) => {
  const alex = await server.createUser();
  const crew = await createCrew(alex);
  const page = await openApp(alex, `/crews/${crew.id}`);
  await getButton(page, 'Copy').click();
  await expect(page.getByText('Code copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(crew.code);

  const download = page.waitForEvent('download');
  await getButton(page, 'Share').click();
  const invitation = await readFile(await (await download).path(), 'utf8');
  const linkPath = `/invite/${crew.inviteToken}`;
  expect(invitation).toContain(`${server.url}${linkPath}`);

  const mayaPage = await openApp(await server.createUser({ displayName: 'Maya' }), linkPath);
  const codeField = mayaPage.getByLabel('Invite code');
  await expectScreenWithText(mayaPage, 'invitation-page', 'Join Dawn Patrol');
  await mayaPage.getByRole('link', { name: 'Open Rackmates' }).click();
  await expect(codeField).toHaveValue(crew.code);

  await codeField.fill(`${server.url}/invite/${'0'.repeat(32)}`);
  await expect(mayaPage.getByRole('alert')).toHaveText('Code not found');
  await codeField.fill(invitation);
  await expect(codeField).toHaveValue(crew.code);
  await expect(mayaPage.getByRole('alert')).toBeHidden();
  await expectScreenWithText(mayaPage, 'join-preview', '1 member · 3 workouts a week each');

  // A universal link gives the app the path of the server's page.
  await codeField.clear();
  await openDeepLink(mayaPage, linkPath);
  await expect(codeField.last()).toHaveValue(crew.code);
  await getButton(mayaPage, 'Join crew').click();
  await expect(mayaPage.getByRole('textbox', { name: 'Message Dawn Patrol' })).toBeVisible();
  await openDeepLink(mayaPage, '/sign-in-link?email=maya%40rackmates.test&linkToken=token');
  await expect(mayaPage).toHaveURL(/settings\/email-link.*linkToken=token/);
});

test("one crew's tab shows pictures, distinct names, messages, the week and what is next", async ({
  server,
  openApp,
}) => {
  const firstSam = await server.createUser({ displayName: 'Sam' });
  const secondSam = await server.createUser({ displayName: 'Sam' });
  const maya = await server.createUser({ displayName: 'Maya' });
  const crew = await createCrew(firstSam, [secondSam, maya]);
  await sendMessage(maya, crew.id, 'Legs tomorrow at six?');
  await sendMessage(firstSam, crew.id, 'Count me in');
  await sendMessage(secondSam, crew.id, 'Me too');
  const mayaPage = await openApp(maya, '/crews');
  for (const text of ['Sam (2): Me too', 'Sam: Count me in', '3 workouts to meet your goal']) {
    await expect(mayaPage.getByText(text)).toBeVisible();
  }
  await expect(mayaPage.getByLabel('Sam (2), 0 of 3')).toBeVisible();

  const page = await openApp(firstSam, '/settings');
  const photo = {
    name: 'me.jpg',
    mimeType: 'image/jpeg',
    buffer: await buildPhoto().jpeg().toBuffer(),
  };
  async function choosePicture(title: string): Promise<void> {
    await getButton(page, title).click();
    const fileChooser = page.waitForEvent('filechooser');
    await getButton(page, 'Choose from library').click();
    await (await fileChooser).setFiles(photo);
  }
  const pictures = mayaPage.getByRole('button', { name: 'Dawn Patrol' }).locator('img');
  await choosePicture('Profile picture');
  await expect(pictures).toHaveCount(1);
  await page.goto(`/crews/${crew.id}/settings`);
  await choosePicture('Crew picture');
  await expect(pictures).toHaveCount(2);
  await expectAccessibleScreen(mayaPage, 'one-crew');
  await expectScreenWithText(page, 'crew-qr-code', 'Friends can scan this');

  await getButton(page, 'Crew picture').click();
  await getButton(page, 'Remove picture').click();
  await expect(pictures).toHaveCount(1);
});

test('the owner renames the crew, regenerates the code and removes a member', async ({
  server,
  openApp,
}) => {
  const alex = await server.createUser();
  const maya = await server.createUser({ displayName: 'Maya' });
  const crew = await createCrew(alex, [maya]);
  await sendMessage(alex, crew.id, 'Members only');
  const page = await openApp(alex, `/crews/${crew.id}/settings`);
  const mayaPage = await openApp(maya, `/crews/${crew.id}`);
  await expect(getMessage(mayaPage, 'Alex: Members only')).toBeVisible();

  await page.getByRole('button', { name: 'Name Dawn Patrol' }).click();
  await page.getByLabel('Crew name').fill('Night Shift');
  await getButton(page, 'Save').click();
  await expect(mayaPage.getByRole('heading', { name: 'Night Shift' })).toBeVisible();

  await getButton(page, 'Regenerate code').click();
  await getButton(page, 'Get new code').click();
  await expect(page.getByTestId('invite-code')).not.toHaveText(crew.code);

  await getButton(page, 'Options for Maya').click();
  await getButton(page, 'Remove from crew').click();
  await expect(page.getByText('The invite code changes too')).toBeVisible();
  await getButton(page, 'Remove').click();
  await expect(page.getByRole('heading', { name: 'Members · 1 of 30' })).toBeVisible();
  await expect(mayaPage.getByRole('heading', { name: "You're not in this crew" })).toBeVisible();
  await expect
    .poll(() => mayaPage.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain('Members only');
});

test('when the owner leaves, the longest-standing member gets the controls', async ({
  server,
  openApp,
}) => {
  const alex = await server.createUser();
  const maya = await server.createUser({ displayName: 'Maya' });
  const crew = await createCrew(alex, [maya, await server.createUser({ displayName: 'Sam' })]);
  const mayaPage = await openApp(maya, `/crews/${crew.id}/settings`);
  await expect(getButton(mayaPage, 'Leave crew')).toBeVisible();
  await expect(getButton(mayaPage, 'Regenerate code')).toBeHidden();

  const page = await openApp(alex, `/crews/${crew.id}`);
  await getButton(page, 'Crew settings').click();
  await getButton(page, 'Leave crew').click();
  await expect(page.getByText('Maya becomes the owner.')).toBeVisible();
  await getButton(page, 'Leave').click();

  await expect(page.getByRole('heading', { name: 'Lift with your friends' })).toBeVisible();
  await expect(getButton(mayaPage, 'Regenerate code')).toBeVisible();
  expect((await findCrew(maya, crew.id))?.ownerId).toBe(maya.id);
});
