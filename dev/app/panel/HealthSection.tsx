import { getDurationSec } from '@rackmates/core/rules/workoutStats';
import { ListRow, ListSection, SwitchRow } from '@rackmates/mobile/src/components/ui';
import { formatCount, formatDuration, formatTime } from '@rackmates/mobile/src/utils/format';
import type { ReactElement } from 'react';
import { useHealthRecorder } from '../standIns/recordingHealthStore';

export function HealthSection(): ReactElement {
  const { sessions, isPermitted, shouldFailNextWrite, writeCount } = useHealthRecorder();
  return (
    <ListSection
      title={`Health: ${formatCount(sessions.length, 'record')}, ${formatCount(writeCount, 'write')}`}
    >
      <SwitchRow
        title="Grant permission"
        isOn={isPermitted}
        onChange={(isOn) => useHealthRecorder.setState({ isPermitted: isOn })}
      />
      <SwitchRow
        title="Fail the next write"
        isOn={shouldFailNextWrite}
        onChange={(isOn) => useHealthRecorder.setState({ shouldFailNextWrite: isOn })}
      />
      {sessions.map((session) => (
        <ListRow
          key={session.workoutId}
          icon="favorite"
          title={session.title}
          subtitle={`${formatTime(session.startedAt)} · ${formatDuration(getDurationSec(session))}`}
        />
      ))}
    </ListSection>
  );
}
