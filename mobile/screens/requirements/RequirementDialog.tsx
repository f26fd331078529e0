import type { RequirementInput } from '@tender/models';

import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { RadioField } from '@/components/form/RadioField';
import { TextField } from '@/components/form/TextField';
import { requirementKinds } from '@/components/requirements/RequirementLabel';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { useRequirementForm } from '@/hooks/requirements/useRequirementForm';

const common: Record<string, RequirementInput> = {
  Insurance: { text: 'Holds liability insurance', kind: 'must_have' },
  Certificate: { text: 'Holds an ISO 9001 certificate', kind: 'must_have' },
  'Payment terms': { text: 'Payment terms', kind: 'question' },
  Warranty: { text: 'Length and scope of the warranty', kind: 'question' },
};

const kindChoices = Object.entries(requirementKinds).map(([value, { label, hint }]) => ({ value, label, hint }));

interface RequirementDialogProps {
  /** Missing for a new one. */
  edited: RequirementInput | undefined;
  onRequirement: (requirement: RequirementInput) => void;
  onClose: () => void;
}

export function RequirementDialog({ edited, onRequirement, onClose }: RequirementDialogProps) {
  const entry = useRequirementForm(edited ?? { text: '', kind: 'must_have' }, onRequirement);
  const { control, reset } = entry.form;
  return (
    <ConfirmDialog
      title={edited ? 'Change the requirement' : 'Add a requirement'}
      text={edited ? undefined : 'Pick one, or write your own.'}
      confirmLabel={edited ? 'Change' : 'Add'}
      task={entry}
      onClose={onClose}
    >
      {!edited && (
        <ChipRow>
          {Object.entries(common).map(([label, requirement]) => (
            <Chip key={label} role="button" label={label} onPress={() => reset(requirement)} />
          ))}
        </ChipRow>
      )}
      <TextField control={control} name="text" label="Requirement" required onSubmitEditing={entry.run} />
      <RadioField control={control} name="kind" label="Kind" choices={kindChoices} />
    </ConfirmDialog>
  );
}
