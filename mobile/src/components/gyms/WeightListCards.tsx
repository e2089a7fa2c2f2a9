import type { Gym } from '@rackmates/core/models/gyms';
import { createGymDraft, mergeWeights } from '@rackmates/core/rules/gyms';
import { useState, type ReactElement } from 'react';
import { changeEquipment } from '../../actions/gyms/gymActions';
import { Button, CheckboxChips, Row } from '../ui';
import { AddWeightButton, EquipmentCard } from './EquipmentCard';
import { DumbbellRangeSheet } from './WeightSheets';

interface WeightListProps {
  gym: Gym;
  field: 'barWeights' | 'dumbbellWeights';
}

/** An unchecked weight keeps its chip, so that no other chip moves. */
function WeightChips({ gym, field }: WeightListProps): ReactElement {
  const weights = gym[field];
  const [listedWeights, setListedWeights] = useState(
    weights.length > 0 ? [] : createGymDraft(gym.name, gym.unit)[field],
  );
  const allWeights = mergeWeights(listedWeights, weights);
  if (allWeights.length > listedWeights.length) setListedWeights(allWeights);
  return (
    <CheckboxChips
      options={allWeights.map((value) => ({ value, label: String(value) }))}
      values={weights}
      onChange={(values) => changeEquipment(gym.id, field, values)}
    />
  );
}

function AddToListButton({ gym, field, label }: WeightListProps & { label: string }): ReactElement {
  return (
    <AddWeightButton
      label={label}
      unit={gym.unit}
      onSave={(weight) => changeEquipment(gym.id, field, mergeWeights(gym[field], [weight]))}
    />
  );
}

export function BarsCard({ gym }: { gym: Gym }): ReactElement {
  return (
    <EquipmentCard title={`Bars (${gym.unit})`}>
      <WeightChips gym={gym} field="barWeights" />
      <AddToListButton gym={gym} field="barWeights" label="Add a bar" />
    </EquipmentCard>
  );
}

export function DumbbellsCard({ gym }: { gym: Gym }): ReactElement {
  const [isEditingRange, setIsEditingRange] = useState(false);
  const [rangeCount, setRangeCount] = useState(0);

  function saveRange(weights: number[]): void {
    changeEquipment(gym.id, 'dumbbellWeights', weights);
    setRangeCount(rangeCount + 1);
  }

  return (
    <EquipmentCard title={`Dumbbells (${gym.unit})`}>
      <WeightChips key={rangeCount} gym={gym} field="dumbbellWeights" />
      <Row wrap justify="center">
        <Button
          label="Set range"
          variant="link"
          size="medium"
          onPress={() => setIsEditingRange(true)}
        />
        <AddToListButton gym={gym} field="dumbbellWeights" label="Add a pair" />
        <Button
          label="None"
          variant="link"
          size="medium"
          onPress={() => changeEquipment(gym.id, 'dumbbellWeights', [])}
        />
      </Row>
      {isEditingRange && (
        <DumbbellRangeSheet
          weights={gym.dumbbellWeights}
          unit={gym.unit}
          onSave={saveRange}
          onClose={() => setIsEditingRange(false)}
        />
      )}
    </EquipmentCard>
  );
}
