import { Button, ListRow, ListSection, Row } from '@rackmates/mobile/src/components/ui';
import { useCurrentUser } from '@rackmates/mobile/src/stores/account/authStore';
import { showToast } from '@rackmates/mobile/src/stores/overlays/toastStore';
import type { ReactElement } from 'react';
import { getTestEmail } from '../../seed/testLogins';
import { requestDevRoute } from '../devServerClient';

const LABELS_BY_ACTION = { start: 'Lift live', tick: 'Do a set', finish: 'End' };

async function requestAnswer(senderId: string): Promise<void> {
  const { isAnswered } = await requestDevRoute<{ isAnswered: boolean }>('crew-mate/answer', {
    senderId,
  });
  if (!isAnswered) showToast({ message: 'Write to Dawn Patrol or one of its members first.' });
}

export function CrewMateSection(): ReactElement {
  const { id, email } = useCurrentUser();
  const name = email === getTestEmail('Maya') ? 'Jo' : 'Maya';
  return (
    <ListSection title="A seeded crew-mate">
      <Row gap="xs" wrap>
        {Object.entries(LABELS_BY_ACTION).map(([actionName, label]) => (
          <Button
            key={actionName}
            label={label}
            variant="secondary"
            size="medium"
            onPress={() => requestDevRoute(`crew-mate/${actionName}`, { name })}
          />
        ))}
      </Row>
      <ListRow
        icon="reply"
        title="Answer what I wrote last"
        trailing={null}
        onPress={() => requestAnswer(id)}
      />
    </ListSection>
  );
}
