import type { CrewWeek } from '@rackmates/core/rules/crewWeek';
import type { ReactElement } from 'react';
import { shareInviteCode } from '../../actions/crews/inviteCodeActions';
import { Button, Notice } from '../ui';

export function SecondMemberNotice({ week }: { week: CrewWeek }): ReactElement {
  const streakText = week.streakWeeks > 0 ? 'continue' : 'start';
  return (
    <Notice icon="group-add" message={`Waiting for a second member to ${streakText} the streak`}>
      <Button
        label="Invite"
        variant="link"
        size="medium"
        onPress={() => shareInviteCode(week.crew)}
      />
    </Notice>
  );
}
