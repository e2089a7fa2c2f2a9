import { zodResolver } from '@hookform/resolvers/zod';
import { programmeTermsSchema, type ProgrammeTerms } from '@rackmates/core/models/crewProgrammes';
import type { Programme } from '@rackmates/core/models/splits';
import { suggestDaysPerWeek } from '@rackmates/core/rules/crewProgrammes/splits';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { joinProgramme, startProgramme } from '../../actions/crew-programmes/programmeActions';
import { buildSnapshotDraft } from '../../actions/splits/splitSnapshots';
import { useFormSubmit, type FormSubmit } from '../../hooks/ui/useFormSubmit';
import { goBack, openScreen } from '../../navigation/routes/navigation';
import { getServices } from '../../services/appServices';
import { getCreatorDate } from '../challenges/useChallengeForm';

const DEFAULT_WEEK_COUNT = 8;
const MESSAGES_BY_ERROR_CODE = {
  conflict: 'Your first try went through and can no longer be changed. Find it in Challenges.',
};

const formSchema = programmeTermsSchema.extend({
  includesNotes: z.boolean(),
  isParticipating: z.boolean(),
});
type ProgrammeFormValues = z.infer<typeof formSchema>;

export interface ChosenSplit {
  split: Programme;
  /** A starter's notes are instructions, and always go with it. */
  isStarter: boolean;
}

interface ProgrammeFormState {
  values: ProgrammeFormValues;
  changeValues: (changes: Partial<ProgrammeFormValues>) => void;
  submit: FormSubmit;
}

/** Midnight may have passed while the form was open. */
function clampStartDate(terms: ProgrammeTerms): ProgrammeTerms {
  const today = getCreatorDate();
  return terms.startDate < today ? { ...terms, startDate: today } : terms;
}

export function useProgrammeForm(
  crewId: string,
  { split, isStarter }: ChosenSplit,
): ProgrammeFormState {
  // One id per form, so that submitting again after a lost response starts nothing twice.
  const [programmeId] = useState(getServices().generateId);
  const navigation = useNavigation();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      crewId,
      startDate: getCreatorDate(),
      weekCount: DEFAULT_WEEK_COUNT,
      daysPerWeek: suggestDaysPerWeek(split),
      includesNotes: isStarter,
      isParticipating: true,
    },
  });

  async function sendProgramme(values: ProgrammeFormValues): Promise<void> {
    const { includesNotes, isParticipating, ...terms } = values;
    const draft = buildSnapshotDraft(split, includesNotes);
    if (!draft) return;
    const programme = await startProgramme(programmeId, { ...clampStartDate(terms), split: draft });
    if (isParticipating) await joinProgramme(programme);
    if (!navigation.isFocused()) return;
    // Replacing the modal would show the board without the tab bar.
    goBack();
    openScreen('CrewProgramme', { programmeId });
  }

  return {
    values: useWatch({ control: form.control, compute: (values) => values }),
    changeValues: (changes) => form.reset({ ...form.getValues(), ...changes }),
    submit: useFormSubmit(form, sendProgramme, {}, MESSAGES_BY_ERROR_CODE),
  };
}
