import type { DoneSet } from '@rackmates/core/models/cards';
import type { TrackingType } from '@rackmates/core/models/exercises';
import { getRecordValues } from '@rackmates/core/rules/recordValues';
import type { ReactElement } from 'react';
import { useUnit } from '../../stores/account/authStore';
import { layoutStyles } from '../../theme';
import { formatOneRepMax, formatPace, formatSet } from '../../utils/format';
import { Row, Text } from '../ui';
import { SET_TYPES } from '../workout/setTypes';

interface DoneSetRowProps {
  set: DoneSet;
  trackingType: TrackingType;
}

export function DoneSetRow({ set, trackingType }: DoneSetRowProps): ReactElement {
  const unit = useUnit();
  const { e1rm } = getRecordValues(set, trackingType);
  const details = [
    formatPace(set, trackingType, unit),
    set.type !== 'normal' && SET_TYPES[set.type].label,
    set.rpe && `RPE ${set.rpe}`,
  ];
  return (
    <Row gap="sm">
      <Text variant="bodyBold">{formatSet(set, trackingType, unit)}</Text>
      {set.isRecord && (
        <Text variant="smallBold" color="accent">
          PR
        </Text>
      )}
      <Text variant="caption" color="textSecondary" style={layoutStyles.fill}>
        {details.filter(Boolean).join(' · ')}
      </Text>
      {e1rm !== null && (
        <Text variant="caption" color="textSecondary">
          est. {formatOneRepMax(e1rm, unit)}
        </Text>
      )}
    </Row>
  );
}
