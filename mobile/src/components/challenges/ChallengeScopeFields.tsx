import type { Crew } from '@rackmates/core/models/crews';
import type { ReactElement } from 'react';
import { useCurrentUserId } from '../../stores/account/authStore';
import { useCrews } from '../../stores/crews/crewsStore';
import { useBlockedUserIds } from '../../stores/safety/blockedUsersStore';
import { ChipGroup, FieldError, FormSection, Notice } from '../ui';
import type { ChallengeFieldsProps } from './useChallengeForm';

const SCOPE_OPTIONS = [
  { value: 'crew', label: 'Whole crew' },
  { value: '1v1', label: '1v1' },
] as const;

type ScopeFieldsProps = ChallengeFieldsProps & { crew: Crew };

function OpponentField({ values, errors, onChange, crew }: ScopeFieldsProps): ReactElement {
  const viewerId = useCurrentUserId();
  const blockedUserIds = useBlockedUserIds();
  const options = crew.members
    .filter(({ id }) => id !== viewerId && !blockedUserIds.has(id))
    .map(({ id, displayName }) => ({ value: id, label: displayName }))
    .sort((left, right) => left.label.localeCompare(right.label));
  if (options.length === 0)
    return (
      <Notice message="There's nobody to challenge yet. Share the crew's code with a friend first." />
    );
  return (
    <FormSection title="Opponent">
      {errors.opponentId && <FieldError>Choose who you want to take on.</FieldError>}
      <ChipGroup
        label="Opponent"
        options={options}
        value={values.opponentId}
        onChange={(opponentId) => onChange({ opponentId })}
      />
    </FormSection>
  );
}

export function ChallengeScopeFields(props: ScopeFieldsProps): ReactElement {
  const { values, onChange } = props;
  const crews = useCrews();
  return (
    <>
      {crews.length > 1 && (
        <FormSection title="Crew">
          <ChipGroup
            label="Crew"
            options={crews.map(({ id, name }) => ({ value: id, label: name }))}
            value={values.crewId}
            onChange={(crewId) => onChange({ crewId, opponentId: null })}
          />
        </FormSection>
      )}
      {values.type !== 'crew_goal' && (
        <FormSection title="Who takes part">
          <ChipGroup
            label="Who takes part"
            options={SCOPE_OPTIONS}
            value={values.scope}
            onChange={(scope) => onChange({ scope, opponentId: null })}
          />
        </FormSection>
      )}
      {values.scope === '1v1' && <OpponentField {...props} />}
    </>
  );
}
