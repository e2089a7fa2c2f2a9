import { zodResolver } from '@hookform/resolvers/zod';
import {
  abuseReportRoutes,
  abuseReportSchema,
  MAX_REPORT_DETAILS_LENGTH,
  type AbuseReport,
  type ReportTarget,
} from '@rackmates/core/models/abuseReports';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useFormSubmit } from '../../hooks/ui/useFormSubmit';
import { useSheetDismissal } from '../../hooks/ui/useSheetDismissal';
import { getServices } from '../../services/appServices';
import { showToast } from '../../stores/overlays/toastStore';
import { formatInteger } from '../../utils/format';
import {
  ChipGroup,
  FieldError,
  FormTextField,
  Sheet,
  SubmitButton,
  Text,
  type ChipOption,
} from '../ui';

const TITLES_BY_TARGET_TYPE: Record<ReportTarget['type'], string> = {
  message: 'Report message',
  card: 'Report card',
  user: 'Report person',
  crew: 'Report crew',
};

const REASON_OPTIONS: ChipOption<AbuseReport['reason']>[] = [
  { value: 'harassment', label: 'Harassment' },
  { value: 'hate', label: 'Hate speech' },
  { value: 'spam', label: 'Spam' },
  { value: 'sexual', label: 'Sexual content' },
  { value: 'violence', label: 'Violence' },
  { value: 'other', label: 'Something else' },
];

interface ReportSheetProps {
  target: ReportTarget;
  onClose: () => void;
  /** Shown below the reasons; it may change `target`. */
  children?: ReactNode;
}

export function ReportSheet({ target, onClose, children }: ReportSheetProps): ReactElement {
  // One id for every attempt, so that a retry files no second report.
  const [reportId] = useState(() => getServices().generateId());
  const form = useForm({
    resolver: zodResolver(abuseReportSchema),
    defaultValues: { target, details: '' },
  });
  const { field: reason, fieldState } = useController({ control: form.control, name: 'reason' });
  const submit = useFormSubmit(form, async (values) => {
    const body = { ...values, target };
    const { apiClient } = getServices();
    await apiClient.callRoute(abuseReportRoutes.createReport, { params: { reportId }, body });
    onClose();
    showToast({ message: "Report sent. We'll take a look." });
  });
  const { sheetKey, dismissSheet } = useSheetDismissal(
    form.formState.dirtyFields.details === true,
    onClose,
  );

  return (
    <Sheet key={sheetKey} title={TITLES_BY_TARGET_TYPE[target.type]} onClose={dismissSheet}>
      <Text color="textSecondary">
        What&apos;s wrong? Only the people who run Rackmates see your report.
      </Text>
      <ChipGroup
        label="Reason"
        options={REASON_OPTIONS}
        value={reason.value}
        onChange={reason.onChange}
      />
      {fieldState.invalid && <FieldError>Choose a reason.</FieldError>}
      {children}
      <FormTextField
        control={form.control}
        name="details"
        label="Details (optional)"
        multiline
        characterLimit={MAX_REPORT_DETAILS_LENGTH}
        invalidMessage={`Use up to ${formatInteger(MAX_REPORT_DETAILS_LENGTH)} characters.`}
      />
      <SubmitButton label="Send report" submit={submit} />
    </Sheet>
  );
}
