import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Column, FormTextField, Row } from '../../ui';
import { FormSheet } from '../sheets/FormSheet';

export interface WorkoutTime {
  hour: number;
  minute: number;
  durationMin: number;
}

const MAX_VALUES: WorkoutTime = { hour: 23, minute: 59, durationMin: 24 * 60 };

const createFieldSchema = (name: keyof WorkoutTime) =>
  z.string().trim().regex(/^\d+$/).transform(Number).pipe(z.number().max(MAX_VALUES[name]));

const formSchema = z.object({
  hour: createFieldSchema('hour'),
  minute: createFieldSchema('minute'),
  durationMin: createFieldSchema('durationMin'),
});

interface WorkoutTimeSheetProps {
  time: WorkoutTime;
  onSubmit: (time: WorkoutTime) => void;
}

export function WorkoutTimeSheet({ time, onSubmit }: WorkoutTimeSheetProps): ReactElement {
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      hour: String(time.hour),
      minute: String(time.minute).padStart(2, '0'),
      durationMin: String(time.durationMin),
    },
  });
  const renderField = (name: keyof WorkoutTime, label: string): ReactElement => (
    <FormTextField
      control={form.control}
      name={name}
      label={label}
      invalidMessage={`Enter 0 to ${MAX_VALUES[name]}.`}
      inputMode="numeric"
      selectTextOnFocus
    />
  );
  return (
    <FormSheet title="Start and duration" form={form} onSubmit={onSubmit}>
      <Row gap="md" align="flex-start">
        <Column fill>{renderField('hour', 'Start hour')}</Column>
        <Column fill>{renderField('minute', 'Start minute')}</Column>
      </Row>
      {renderField('durationMin', 'Duration in minutes')}
    </FormSheet>
  );
}
