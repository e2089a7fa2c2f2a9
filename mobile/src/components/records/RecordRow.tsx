import type { ReactElement } from 'react';
import { openScreen } from '../../navigation/routes/navigation';
import { getNow } from '../../services/appServices';
import { formatShortDate } from '../../utils/format';
import { ListRow, Text } from '../ui';

interface RecordRowProps {
  title: string;
  valueText: string;
  setText?: string;
  workoutId: string;
  achievedAt: number;
}

/** Opens the workout in which the record was set. */
export function RecordRow({
  title,
  valueText,
  setText,
  workoutId,
  achievedAt,
}: RecordRowProps): ReactElement {
  return (
    <ListRow
      title={title}
      subtitle={[setText, formatShortDate(achievedAt, getNow())].filter(Boolean).join(' · ')}
      trailing={
        <Text variant="heading" color="accent">
          {valueText}
        </Text>
      }
      onPress={() => openScreen('CardDetail', { cardId: workoutId })}
    />
  );
}
