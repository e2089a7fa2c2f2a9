import type { NewCrew } from '@rackmates/core/models/crews';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { AWAY_OPTION_TEXT } from '../../utils/awayText';
import { ListSection, SwitchRow } from '../ui';

export function AwayOptionField({ control }: { control: Control<NewCrew> }): ReactElement {
  const { value = false, onChange } = useController({ control, name: 'allowsAwayWeeks' }).field;
  return (
    <ListSection>
      <SwitchRow {...AWAY_OPTION_TEXT} isOn={value} onChange={onChange} />
    </ListSection>
  );
}
