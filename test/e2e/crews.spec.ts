import { readFile } from 'node:fs/promises';
import { createCrew, findCrew } from '../support/crews';
import { sendMessage } from '../support/messages';
import { getMessage } from './support/chat';
import { expect, test } from './support/fixtures';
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

test('the code is copied and shared, and its link opens Join filled in', async ({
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
  const [, linkPath] = invitation.split('rackmates:/');

  const mayaPage = await openApp(await server.createUser({ displayName: 'Maya' }), linkPath);
  await expect(mayaPage.getByLabel('Invite code')).toHaveValue(crew.code);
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
