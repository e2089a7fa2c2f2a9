import { buildUser } from '../../../../../test/factories/users';
import { openTestAccount } from '../../../../../test/support/mobile/testAccount';
import { getCurrentUser } from '../../../stores/account/authStore';
import { updateProfile } from '../../../stores/account/profileUpdates';
import { applySettings, createSettingsChange, revertSettings } from '../importedSettings';

test("undoing an import restores the user's settings, except one that they changed since", async () => {
  await openTestAccount({}, buildUser({ unit: 'kg', restDefaultSec: 90 }));
  const change = createSettingsChange({ unit: 'lb', restDefaultSec: 120, rankStandard: 'womens' });
  applySettings(change.imported);
  updateProfile({ restDefaultSec: 150 });
  revertSettings(change);
  expect(getCurrentUser()).toMatchObject({
    unit: 'kg',
    restDefaultSec: 150,
    rankStandard: 'default',
  });
});
