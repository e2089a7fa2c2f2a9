import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@rackmates/core/rules/calendar';
import { Button, ListRow, ListSection, Row } from '@rackmates/mobile/src/components/ui';
import { useNow } from '@rackmates/mobile/src/hooks/time/useNow';
import { formatDate, formatTime } from '@rackmates/mobile/src/utils/format';
import type { ReactElement } from 'react';
import { requestDevRoute } from '../devServerClient';
import { syncClockOffset } from '../standIns/offsetClock';

const DURATION_MS_BY_LABEL = {
  '+10 min': 10 * MINUTE_MS,
  '+1 h': HOUR_MS,
  '+1 day': DAY_MS,
  '+1 week': 7 * DAY_MS,
};

async function advanceClock(durationMs: number): Promise<void> {
  await syncClockOffset(durationMs);
  // The app sees the jump as a return to the foreground after that long.
  document.dispatchEvent(new Event('visibilitychange'));
}

export function ClockSection(): ReactElement {
  const now = useNow(SECOND_MS);
  return (
    <ListSection title="Clock of the app and server">
      <ListRow icon="schedule" title={`${formatDate(now, now)} ${formatTime(now)}`} />
      <Row gap="xs" wrap>
        {Object.entries(DURATION_MS_BY_LABEL).map(([label, durationMs]) => (
          <Button
            key={label}
            label={label}
            variant="secondary"
            size="medium"
            onPress={() => advanceClock(durationMs)}
          />
        ))}
      </Row>
      <ListRow
        icon="play-arrow"
        title="Run due jobs"
        subtitle="Week close, challenges and clean-up"
        trailing={null}
        onPress={() => requestDevRoute('jobs', {})}
      />
    </ListSection>
  );
}
