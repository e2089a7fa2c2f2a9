import type { Unit } from '@rackmates/core/models/primitives';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Button, Card, FormSection } from '../ui';
import { WeightSheet } from './WeightSheets';

export function EquipmentCard({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Card role="group" aria-label={title}>
      <FormSection title={title}>{children}</FormSection>
    </Card>
  );
}

interface AddWeightButtonProps {
  label: string;
  unit: Unit;
  onSave: (weight: number) => void;
}

export function AddWeightButton({ label, ...props }: AddWeightButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label={label} variant="link" size="medium" onPress={() => setIsOpen(true)} />
      {isOpen && <WeightSheet {...props} title={label} onClose={() => setIsOpen(false)} />}
    </>
  );
}
