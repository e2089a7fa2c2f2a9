import type { Crew } from '@rackmates/core/models/crews';
import { MAX_PROGRAMME_WEEKS, MIN_PROGRAMME_WEEKS } from '@rackmates/core/models/limits';
import { getWeekStartOfDate } from '@rackmates/core/rules/calendar';
import { countBadgeDays } from '@rackmates/core/rules/crewProgrammes/schedule';
import { listItems } from '@rackmates/core/rules/programmes';
import { addWeeks, DAYS_PER_WEEK } from '@rackmates/core/rules/weeks';
import type { ReactElement } from 'react';
import { clampValue } from '../../utils/clampValue';
import { describeProgrammeEnd } from '../../utils/crewProgrammeText';
import { formatCount } from '../../utils/format';
import { formatSplitTotals } from '../../utils/splitText';
import { getCreatorDate } from '../challenges/useChallengeForm';
import {
  ChipGroup,
  FormSection,
  ListRow,
  ListSection,
  Screen,
  ScreenHeader,
  Stepper,
  SubmitButton,
  SwitchRow,
  Text,
} from '../ui';
import { useProgrammeForm, type ChosenSplit } from './useProgrammeForm';

interface ProgrammeFormProps {
  crews: [Crew, ...Crew[]];
  choice: ChosenSplit;
  onChangeSplit: () => void;
}

export function ProgrammeForm({ crews, choice, onChangeSplit }: ProgrammeFormProps): ReactElement {
  const { values, changeValues, submit } = useProgrammeForm(crews[0].id, choice);
  const { split, isStarter } = choice;
  const today = getCreatorDate();
  const crewName = crews.find(({ id }) => id === values.crewId)?.name;
  return (
    <Screen
      header={<ScreenHeader title="New crew programme" subtitle={crewName} backButton="close" />}
      footer={<SubmitButton label="Start the programme" submit={submit} />}
    >
      <ListSection>
        <ListRow
          icon="assignment"
          title={split.name}
          subtitle={formatSplitTotals(split.days)}
          value="Change"
          onPress={onChangeSplit}
        />
        <SwitchRow
          title="Follow it yourself"
          isOn={values.isParticipating}
          onChange={(isParticipating) => changeValues({ isParticipating })}
        />
        {!isStarter && listItems(split).some(({ note }) => note) && (
          <SwitchRow
            title="Include your notes"
            subtitle="Your weights always stay with you"
            isOn={values.includesNotes}
            onChange={(includesNotes) => changeValues({ includesNotes })}
          />
        )}
      </ListSection>
      {crews.length > 1 && (
        <FormSection title="Crew">
          <ChipGroup
            label="Crew"
            options={crews.map(({ id, name }) => ({ value: id, label: name }))}
            value={values.crewId}
            onChange={(crewId) => changeValues({ crewId })}
          />
        </FormSection>
      )}
      <FormSection title="Starts">
        <ChipGroup
          label="Starts"
          options={[
            { value: today, label: 'Today' },
            { value: addWeeks(getWeekStartOfDate(today), 1), label: 'Next Monday' },
          ]}
          value={values.startDate}
          onChange={(startDate) => changeValues({ startDate })}
        />
      </FormSection>
      <FormSection title="Length and pace">
        <Stepper
          label="weeks"
          valueText={formatCount(values.weekCount, 'week')}
          onStep={(step) =>
            changeValues({
              weekCount: clampValue(
                values.weekCount + step,
                MIN_PROGRAMME_WEEKS,
                MAX_PROGRAMME_WEEKS,
              ),
            })
          }
        />
        <Stepper
          label="days a week"
          valueText={`${formatCount(values.daysPerWeek, 'day')} a week`}
          onStep={(step) =>
            changeValues({ daysPerWeek: clampValue(values.daysPerWeek + step, 1, DAYS_PER_WEEK) })
          }
        />
        <Text variant="caption" color="textSecondary">
          {`${describeProgrammeEnd(values)}. ${countBadgeDays(values)} days earn the Finisher badge.`}
        </Text>
      </FormSection>
    </Screen>
  );
}
