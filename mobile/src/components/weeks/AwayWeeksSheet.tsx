import { AWAY_WINDOW_WEEKS, MAX_AWAY_WEEKS_AHEAD } from '@rackmates/core/models/limits';
import { allowsAwayWeek, isWithinAwayLimit } from '@rackmates/core/rules/awayWeeks';
import { getWeekStartOfDate } from '@rackmates/core/rules/calendar';
import { addWeeks } from '@rackmates/core/rules/weeks';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useLocalDate } from '../../hooks/time/useLocalDate';
import { getNow } from '../../services/appServices';
import { useCrews } from '../../stores/crews/crewsStore';
import { useWorkingSet } from '../../stores/sync/workingSetQuery';
import { setWeekAway, useAwayWeekStarts } from '../../stores/weeks/awayWeeksStore';
import { weeksQuery } from '../../stores/weeks/weeksStore';
import { AWAY_LIMIT_TEXT } from '../../utils/awayText';
import { joinParts } from '../../utils/planText';
import { formatWeekRange } from '../../utils/weekText';
import { Button, Notice, Sheet, SwitchRow, Text } from '../ui';

const INITIAL_WEEK_COUNT = 5;
const MAX_WEEK_COUNT = 1 + MAX_AWAY_WEEKS_AHEAD;
const WEEK_NAMES = ['This week', 'Next week'];

export function AwayWeeksSheet({ onClose }: { onClose: () => void }): ReactElement {
  const currentWeekStart = getWeekStartOfDate(useLocalDate());
  const awayWeekStarts = useAwayWeekStarts();
  const statuses = useWorkingSet(weeksQuery, (weeks) => weeks.statuses);
  const strictCrewNames = useCrews()
    .filter(({ allowsAwayWeeks }) => !allowsAwayWeeks)
    .map(({ id, name }) =>
      allowsAwayWeek(statuses[id] ?? {}, currentWeekStart) ? `${name} from next week` : name,
    );
  const [weekCount, setWeekCount] = useState(INITIAL_WEEK_COUNT);
  return (
    <Sheet title="Your away weeks" onClose={onClose}>
      <Text color="textSecondary">
        Sit out {AWAY_LIMIT_TEXT}, no reason needed. Your crews see it, and your own streak waits
        for you.
      </Text>
      {strictCrewNames.length > 0 && (
        <Notice
          message={`Away weeks are off in ${strictCrewNames.join(', ')}, so the streak there still needs you.`}
        />
      )}
      <View>
        {Array.from({ length: weekCount }, (_, index) => {
          const weekStart = addWeeks(currentWeekStart, index);
          const isAvailable = isWithinAwayLimit(awayWeekStarts, weekStart);
          return (
            <SwitchRow
              key={weekStart}
              title={joinParts(
                WEEK_NAMES[index],
                formatWeekRange(weekStart, getNow()),
                !isAvailable && 'limit reached',
              )}
              isOn={awayWeekStarts.includes(weekStart)}
              disabled={!isAvailable}
              onChange={(isAway) => setWeekAway(weekStart, isAway)}
            />
          );
        })}
      </View>
      {weekCount < MAX_WEEK_COUNT && (
        <Button
          label="Show later weeks"
          variant="link"
          size="medium"
          onPress={() => setWeekCount(Math.min(weekCount + AWAY_WINDOW_WEEKS, MAX_WEEK_COUNT))}
        />
      )}
    </Sheet>
  );
}
