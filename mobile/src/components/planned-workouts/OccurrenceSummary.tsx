import type { Occurrence } from '@rackmates/core/rules/plannedWorkouts/occurrences';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { promptAnswer } from '../../actions/planned-workouts/plannedWorkoutActions';
import { useCurrentUserId } from '../../stores/account/authStore';
import { usePublicUser } from '../../stores/crews/crewsStore';
import { layoutStyles, sizes } from '../../theme';
import { formatDate, formatTime } from '../../utils/format';
import { formatTimeZone } from '../../utils/plannedWorkoutText';
import { Card, ChipGroup, Column, Icon, Row, Text, type IconName } from '../ui';
import { useAttendance } from './useAttendance';

const ANSWER_OPTIONS = [
  { value: 'in', label: 'In' },
  { value: 'out', label: 'Out' },
];

function DetailLine({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <Row gap="sm" align="flex-start">
      <Icon name={icon} size={sizes.iconMedium} color="textSecondary" />
      <Text style={layoutStyles.fill}>{text}</Text>
    </Row>
  );
}

interface OccurrenceSummaryProps {
  occurrence: Occurrence;
  now: number;
}

export function OccurrenceSummary({ occurrence, now }: OccurrenceSummaryProps): ReactElement {
  const { plannedWorkout, startsAt } = occurrence;
  const { schedule, location, proposerId } = plannedWorkout;
  const { isViewerIn, usersIn, usersOut } = useAttendance(occurrence);
  const isProposer = useCurrentUserId() === proposerId;
  const proposer = usePublicUser(proposerId);
  const listNames = (isIn: boolean): string =>
    [
      ...(isViewerIn === isIn ? ['You'] : []),
      ...(isIn ? usersIn : usersOut).map(({ displayName }) => displayName),
    ].join(', ');
  return (
    <Card>
      <Column>
        <Text variant="overline" color="accent">
          {schedule.isWeekly ? `Every ${dayjs(startsAt).format('dddd')}` : 'Planned workout'}
        </Text>
        <Text role="heading" variant="title">
          {formatDate(startsAt, now)}, {formatTime(startsAt)}
        </Text>
      </Column>
      <Column gap="sm">
        {formatTime(startsAt) !== schedule.localTime && (
          <DetailLine
            icon="public"
            text={`Set for ${schedule.localTime} ${formatTimeZone(schedule.timeZone)} time`}
          />
        )}
        {location !== null && <DetailLine icon="place" text={location} />}
        {proposer && (
          <DetailLine
            icon="person"
            text={`Planned by ${isProposer ? 'you' : proposer.displayName}`}
          />
        )}
        <DetailLine icon="check" text={`In: ${listNames(true) || 'nobody yet'}`} />
        {listNames(false) !== '' && <DetailLine icon="close" text={`Out: ${listNames(false)}`} />}
      </Column>
      <ChipGroup<string | null>
        fill
        label="Your answer"
        options={ANSWER_OPTIONS}
        value={isViewerIn === undefined ? null : isViewerIn ? 'in' : 'out'}
        onChange={(value) => promptAnswer(occurrence, value === 'in')}
      />
    </Card>
  );
}
