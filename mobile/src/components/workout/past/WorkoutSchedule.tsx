import {
  convertFromLocalTime,
  convertToLocalTime,
  getLocalDate,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
} from '@rackmates/core/rules/calendar';
import { applyChanges } from '@rackmates/core/rules/editing/entries';
import { getDurationSec } from '@rackmates/core/rules/workoutStats';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { shallow } from 'zustand/shallow';
import { applyEdit } from '../../../actions/workout/applyEdit';
import { useNow } from '../../../hooks/time/useNow';
import { closeSheet, type WorkoutEditor } from '../../../stores/workout/editor';
import { spacing } from '../../../theme';
import { formatDuration, formatRelativeDate } from '../../../utils/format';
import { DatePickerSheet, ListRow, ListSection } from '../../ui';
import { WorkoutTimeSheet, type WorkoutTime } from './WorkoutTimeSheet';

/** The date and time are those of the workout's own time zone, which also decides its week. */
export function WorkoutSchedule({ editor }: { editor: WorkoutEditor }): ReactElement {
  const startedAt = useStore(editor, ({ workout }) => workout.startedAt);
  const durationSec = useStore(editor, ({ workout }) => getDurationSec(workout));
  const [picker, setPicker] = useState<'date' | 'time' | null>(null);
  const now = useNow(MINUTE_MS);

  const { timeZone } = editor.getState().workout;
  const localStart = new Date(convertToLocalTime(startedAt, timeZone));
  const date = getLocalDate(startedAt, timeZone);
  const time: WorkoutTime = {
    hour: localStart.getUTCHours(),
    minute: localStart.getUTCMinutes(),
    durationMin: Math.floor(durationSec / 60),
  };

  function openPicker(nextPicker: 'date' | 'time'): void {
    closeSheet(editor);
    setPicker(nextPicker);
  }

  function applySchedule(nextDate: string, nextTime: WorkoutTime): void {
    setPicker(null);
    if (nextDate === date && shallow(nextTime, time)) return;
    const { hour, minute, durationMin } = nextTime;
    const localTime = Date.parse(nextDate) + hour * HOUR_MS + minute * MINUTE_MS;
    const nextStartedAt = convertFromLocalTime(localTime, timeZone);
    const durationMs =
      durationMin === time.durationMin ? durationSec * SECOND_MS : durationMin * MINUTE_MS;
    const schedule = { startedAt: nextStartedAt, endedAt: nextStartedAt + durationMs };
    applyEdit(editor, (workout, context) => applyChanges(workout, schedule, context.now));
  }

  return (
    <View style={styles.schedule}>
      <ListSection>
        <ListRow
          title="Date"
          icon="event"
          value={formatRelativeDate(date, now)}
          onPress={() => openPicker('date')}
        />
        <ListRow
          title="Start"
          icon="schedule"
          value={localStart.toISOString().slice(11, 16)}
          onPress={() => openPicker('time')}
        />
        <ListRow
          title="Duration"
          icon="timer"
          value={formatDuration(durationSec)}
          onPress={() => openPicker('time')}
        />
      </ListSection>
      {picker === 'date' && (
        <DatePickerSheet
          title="Date"
          date={date}
          maxDate={getLocalDate(now, timeZone)}
          onSelect={(nextDate) => applySchedule(nextDate, time)}
          onClose={() => setPicker(null)}
        />
      )}
      {picker === 'time' && (
        <WorkoutTimeSheet time={time} onSubmit={(nextTime) => applySchedule(date, nextTime)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ schedule: { marginBottom: spacing.md } });
