import type { Gym } from '@rackmates/core/models/gyms';
import type { ReactElement } from 'react';
import { openScreen } from '../../navigation/routes/navigation';
import { selectGym, useCurrentGym } from '../../stores/gyms/gymsStore';
import { layoutStyles } from '../../theme';
import { formatCount } from '../../utils/format';
import { Icon, IconButton, ListRow, ListSection, Row, Touchable } from '../ui';

function describeGym({ barWeights, dumbbellWeights, unit }: Gym): string {
  const dumbbellText =
    dumbbellWeights.length > 0
      ? `dumbbells to ${Math.max(...dumbbellWeights)} ${unit}`
      : 'no dumbbells';
  return `${barWeights.length > 0 ? formatCount(barWeights.length, 'bar') : 'No bar'} · ${dumbbellText}`;
}

function GymOption({ gym }: { gym?: Gym }): ReactElement {
  const isSelected = useCurrentGym() === gym;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => selectGym(gym?.id ?? null)}
      style={layoutStyles.fill}
    >
      <ListRow
        title={gym?.name ?? 'Anywhere else'}
        subtitle={gym ? describeGym(gym) : 'Standard plates and weight steps'}
        leading={
          <Icon
            name={isSelected ? 'radio-button-checked' : 'radio-button-unchecked'}
            color={isSelected ? 'accent' : 'textSecondary'}
          />
        }
      />
    </Touchable>
  );
}

export function GymList({ gyms }: { gyms: readonly Gym[] }): ReactElement {
  return (
    <ListSection title="Where you train now">
      {[...gyms]
        .sort((left, right) => left.name.localeCompare(right.name))
        .map((gym) => (
          <Row key={gym.id}>
            <GymOption gym={gym} />
            <IconButton
              icon="edit"
              label={`Edit ${gym.name}`}
              color="textSecondary"
              onPress={() => openScreen('Gym', { gymId: gym.id })}
            />
          </Row>
        ))}
      <Row>
        <GymOption />
      </Row>
    </ListSection>
  );
}
