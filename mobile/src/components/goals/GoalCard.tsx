import type { ReactElement } from 'react';
import { confirmDeleteGoal } from '../../actions/body/bodyActions';
import { openScreen } from '../../navigation/routes/navigation';
import { getNow } from '../../services/appServices';
import type { TrackedGoal } from '../../services/history/reads/goalReads';
import { useUnit } from '../../stores/account/authStore';
import { layoutStyles, usePalette } from '../../theme';
import { formatShortDate } from '../../utils/format';
import { formatForecast, formatGoalRemainder, formatGoalValue } from '../../utils/goalText';
import { Card, Column, IconButton, ProgressBar, Row, Text } from '../ui';
import { GoalTitle } from './GoalTitle';

export function GoalCard({ goal, progress }: TrackedGoal): ReactElement {
  const colors = usePalette();
  const unit = useUnit();
  const tone = progress.forecast.status === 'reached' ? 'success' : 'accent';
  return (
    <Card>
      <Row gap="xs" align="flex-start">
        <Column fill gap="xs">
          <Text variant="overline" color={tone}>
            {goal.targetDate ? `By ${formatShortDate(goal.targetDate, getNow())}` : 'No deadline'}
          </Text>
          <GoalTitle goal={goal} />
        </Column>
        <IconButton
          icon="edit"
          label="Edit goal"
          onPress={() => openScreen('GoalEditor', { goalId: goal.id })}
        />
        <IconButton
          icon="delete-outline"
          label="Delete goal"
          onPress={() => confirmDeleteGoal(goal)}
        />
      </Row>
      <ProgressBar label="Goal progress" progress={progress.fraction} color={colors[tone]} />
      <Row gap="sm">
        <Text variant="caption" color="textSecondary" style={layoutStyles.fill}>
          From {formatGoalValue(goal.type, goal.startValue, unit)}, now{' '}
          {formatGoalValue(goal.type, progress.currentValue, unit)}
        </Text>
        <Text variant="captionBold" color={tone}>
          {formatGoalRemainder(goal, progress, unit)}
        </Text>
      </Row>
      <Text>{formatForecast(goal, progress.forecast, getNow())}</Text>
    </Card>
  );
}
