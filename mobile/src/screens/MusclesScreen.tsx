import { getWeekStartOfDate } from '@rackmates/core/rules/calendar';
import { addWeeks } from '@rackmates/core/rules/weeks';
import { USUAL_WEEK_COUNT, type MuscleSets } from '@rackmates/core/statistics/muscleSets';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from '../components/charts/BarChart';
import { MUSCLE_LABELS } from '../components/exercises/exerciseLabels';
import { BodyMap } from '../components/guides/BodyMap';
import { HistoryDownloadNotice } from '../components/history/HistoryDownloadNotice';
import {
  describeMuscleSets,
  formatSetCount,
  getMaxSetCount,
  MuscleBar,
  MuscleBarHeader,
} from '../components/progress/MuscleBars';
import { buildPeriodBar } from '../components/progress/periodLabels';
import { PeriodStepper } from '../components/progress/PeriodStepper';
import {
  AfterPaint,
  Card,
  QueryState,
  Screen,
  ScreenHeader,
  Sheet,
  Text,
  Touchable,
} from '../components/ui';
import { useHistoryQuery } from '../hooks/history/useHistoryQuery';
import { useLocalDate } from '../hooks/time/useLocalDate';
import { listMuscleSets } from '../services/history/reads/totalsReads';
import { sizes } from '../theme';

const BODY_MAP_HEIGHT = 220;

function MuscleWeek({
  muscles,
  weekStart,
}: {
  muscles: MuscleSets[];
  weekStart: string;
}): ReactElement {
  const [selected, setSelected] = useState<MuscleSets>();
  const trainedMuscles = muscles.filter(({ setCount }) => setCount > 0);
  const [mostTrained] = trainedMuscles;
  const intensities = trainedMuscles.map(
    ({ muscle, setCount }) => [muscle, setCount / (mostTrained?.setCount ?? 1)] as const,
  );
  return (
    <>
      <Card>
        <Text role="heading" variant="heading" align="center">
          {mostTrained
            ? `${MUSCLE_LABELS[mostTrained.muscle]} got the most: ${formatSetCount(mostTrained.setCount)}`
            : 'No sets in this week'}
        </Text>
        <View style={styles.bodyMap}>
          <AfterPaint>
            <BodyMap
              intensities={Object.fromEntries(intensities)}
              label={['Body map', ...trainedMuscles.map(describeMuscleSets)].join('. ')}
              height={BODY_MAP_HEIGHT}
            />
          </AfterPaint>
        </View>
      </Card>
      {muscles.length > 0 && (
        <Card style={styles.bars}>
          <MuscleBarHeader title="Working sets" muscles={muscles} />
          {muscles.map((sets) => (
            <Touchable
              key={sets.muscle}
              aria-label={describeMuscleSets(sets)}
              onPress={() => setSelected(sets)}
              style={styles.bar}
            >
              <MuscleBar {...sets} maxSetCount={getMaxSetCount(muscles)} />
            </Touchable>
          ))}
        </Card>
      )}
      {selected && (
        <Sheet title={describeMuscleSets(selected)} onClose={() => setSelected(undefined)}>
          <BarChart
            unit="sets"
            bars={selected.weeklySetCounts.map((count, index) =>
              buildPeriodBar(
                'week',
                addWeeks(weekStart, index - USUAL_WEEK_COUNT),
                count,
                formatSetCount(count),
              ),
            )}
          />
        </Sheet>
      )}
    </>
  );
}

export function MusclesScreen(): ReactElement {
  const [weekStart, setWeekStart] = useState(getWeekStartOfDate(useLocalDate()));
  return (
    <Screen header={<ScreenHeader title="Sets per muscle" />}>
      <HistoryDownloadNotice />
      <PeriodStepper period="week" startDate={weekStart} onChange={setWeekStart} />
      <QueryState query={useHistoryQuery(listMuscleSets, weekStart)}>
        {(muscles) => <MuscleWeek muscles={muscles} weekStart={weekStart} />}
      </QueryState>
      <Text variant="caption" color="textSecondary">
        A secondary muscle gets half a set. Warm-ups, cardio and stretching are left out. Your usual
        is your average over the {USUAL_WEEK_COUNT} weeks before, not counting weeks off.
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  bodyMap: { height: BODY_MAP_HEIGHT },
  bars: { gap: 0 },
  bar: { justifyContent: 'center', minHeight: sizes.touchTarget },
});
