import type { ProgressPhoto } from '@rackmates/core/models/progressPhotos';
import { countDaysBetween } from '@rackmates/core/rules/calendar';
import { DAYS_PER_WEEK } from '@rackmates/core/rules/weeks';
import type { ReactElement } from 'react';
import { useHistoryQuery } from '../../hooks/history/useHistoryQuery';
import { listMeasurements } from '../../services/history/reads/measurementReads';
import { useUnit } from '../../stores/account/authStore';
import { formatCount, formatWeight } from '../../utils/format';
import { Card, Column, Row, Text } from '../ui';
import { PhotoFigure } from './PhotoFigure';

export function PhotoComparisonCard({
  left,
  right,
}: Record<'left' | 'right', ProgressPhoto>): ReactElement {
  const unit = useUnit();
  const { data: weighIns = [] } = useHistoryQuery(listMeasurements, 'bodyweight');
  const dayCount = Math.abs(countDaysBetween(left.date, right.date));
  return (
    <Card>
      <Column gap="xs">
        <Text variant="overline" color="accent">
          Side by side
        </Text>
        <Text variant="heading">
          {dayCount === 0 ? 'The same day' : `${formatCount(dayCount, 'day')} apart`}
        </Text>
      </Column>
      <Row gap="sm" align="flex-start">
        {[left, right].map((photo, index) => {
          const weighIn = weighIns.filter(({ date }) => date <= photo.date).at(-1);
          return (
            <Column key={index} fill gap="xs">
              <PhotoFigure photo={photo} size="full" />
              {weighIn && countDaysBetween(weighIn.date, photo.date) <= DAYS_PER_WEEK && (
                <Text variant="caption" color="textSecondary" align="center">
                  {formatWeight(weighIn.value, unit)}
                </Text>
              )}
            </Column>
          );
        })}
      </Row>
    </Card>
  );
}
