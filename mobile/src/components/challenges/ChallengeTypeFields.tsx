import {
  CHALLENGE_EXERCISE_IDS,
  MAX_CHALLENGE_TARGET,
  type ChallengeInput,
} from '@rackmates/core/models/challenges';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useUnit } from '../../stores/account/authStore';
import { spacing } from '../../theme';
import { getChallengeLiftName } from '../../utils/challengeText';
import { clampValue } from '../../utils/clampValue';
import { Card, ChipGroup, Column, FormSection, Icon, Stepper, Text, type IconName } from '../ui';
import { getTypeChanges, type ChallengeFieldsProps } from './useChallengeForm';

const TYPE_OPTIONS: {
  type: ChallengeInput['type'];
  icon: IconName;
  title: string;
  description: string;
}[] = [
  {
    type: 'most_workouts',
    icon: 'local-fire-department',
    title: 'Most workouts',
    description: 'Who turns up the most',
  },
  {
    type: 'lift_gain',
    icon: 'trending-up',
    title: 'Biggest lift gain',
    description: 'Who adds most to one lift',
  },
  {
    type: 'crew_goal',
    icon: 'groups',
    title: 'Crew goal',
    description: 'Everyone hits one target',
  },
];

export function ChallengeTypeFields({ values, onChange }: ChallengeFieldsProps): ReactElement {
  const { exerciseId, scoring = 'absolute', target } = values;
  const unit = useUnit();
  return (
    <>
      <Column role="radiogroup" aria-label="Type" gap="sm">
        {TYPE_OPTIONS.map(({ type, icon, title, description }) => {
          const isSelected = type === values.type;
          const color = isSelected ? 'accent' : 'textSecondary';
          return (
            <Card
              key={type}
              role="radio"
              aria-checked={isSelected}
              isHighlighted={isSelected}
              style={styles.option}
              onPress={() => onChange(getTypeChanges(type, values))}
            >
              <Icon name={icon} color={color} />
              <Column fill>
                <Text variant="bodyBold">{title}</Text>
                <Text variant="caption" color="textSecondary">
                  {description}
                </Text>
              </Column>
              <Icon
                name={isSelected ? 'radio-button-checked' : 'radio-button-unchecked'}
                color={color}
              />
            </Card>
          );
        })}
      </Column>
      {exerciseId !== null && (
        <FormSection title="Lift">
          <ChipGroup
            label="Lift"
            options={CHALLENGE_EXERCISE_IDS.map((value) => ({
              value,
              label: getChallengeLiftName(value),
            }))}
            value={exerciseId}
            onChange={(value) => onChange({ exerciseId: value })}
          />
        </FormSection>
      )}
      {exerciseId !== null && (
        <FormSection title="Score by">
          <ChipGroup
            label="Score by"
            options={[
              { value: 'absolute', label: `Gain in ${unit}` },
              { value: 'percent', label: 'Gain in percent' },
            ]}
            value={scoring}
            onChange={(value) => onChange({ scoring: value })}
          />
          <Text variant="caption" color="textSecondary">
            Percent is fairer when you lift very different weights.
          </Text>
        </FormSection>
      )}
      {target !== null && (
        <FormSection title="Workouts each">
          <Stepper
            label="workouts each"
            valueText={String(target)}
            onStep={(direction) =>
              onChange({ target: clampValue(target + direction, 1, MAX_CHALLENGE_TARGET) })
            }
          />
        </FormSection>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.sm },
});
