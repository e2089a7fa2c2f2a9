import type { ReactElement } from 'react';
import { openServerPage } from '../actions/account/openServerPage';
import { AppearanceRow } from '../components/settings/AppearanceRow';
import { DataSection } from '../components/settings/DataSection';
import { DeviceSettingsRows } from '../components/settings/DeviceSettingsRows';
import { NotificationKindsSection } from '../components/settings/NotificationKindsSection';
import { ProfileSection } from '../components/settings/ProfileSection';
import { SecuritySection } from '../components/settings/SecuritySection';
import { SignOutRow } from '../components/settings/SignOutRow';
import { TrainingRows } from '../components/settings/TrainingRows';
import { ListRow, ListSection, Screen, ScreenHeader } from '../components/ui';
import { GoalReminderRow } from '../components/weeks/GoalReminderRow';
import { openScreen } from '../navigation/routes/navigation';

export function SettingsScreen(): ReactElement {
  return (
    <Screen header={<ScreenHeader title="Settings" />}>
      <ProfileSection />
      <ListSection title="Training">
        <TrainingRows />
        <GoalReminderRow />
      </ListSection>

      <ListSection title="This phone">
        <AppearanceRow />
        <DeviceSettingsRows />
      </ListSection>
      <NotificationKindsSection />
      <DataSection />
      <SecuritySection />
      <ListSection title="About">
        <ListRow icon="description" title="Terms" onPress={() => openServerPage('terms')} />
        <ListRow
          icon="privacy-tip"
          title="Privacy policy"
          onPress={() => openServerPage('privacy')}
        />
        <ListRow icon="mail" title="Contact us" onPress={() => openServerPage('contact')} />
      </ListSection>
      <ListSection title="Account">
        <SignOutRow />
        <ListRow
          icon="delete-forever"
          title="Delete account"
          isDestructive
          onPress={() => openScreen('DeleteAccount')}
        />
      </ListSection>
    </Screen>
  );
}
