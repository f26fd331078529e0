import { categories, type ProfileInput } from '@tender/models';
import type { Control, Path } from 'react-hook-form';

import { choicesOf } from '@/components/dialogs/ChoiceDialog';

import { FieldPair } from './FieldPair';
import { SelectField } from './SelectField';
import { TextField } from './TextField';

type Shared = Omit<ProfileInput, 'description'>;

/** The fields that Sign up and Edit profile have in common. */
export function ProfileFields<Values extends Shared, Output>({
  control,
  isUnlisted = false,
}: {
  control: Control<Values, unknown, Output>;
  /** Such an account may go on without a city and categories. */
  isUnlisted?: boolean;
}) {
  const bound = (name: keyof Shared) => ({
    control,
    name: name as Path<Values>,
    required: name === 'orgName' || !isUnlisted,
  });
  return (
    <>
      <FieldPair>
        <TextField {...bound('orgName')} label="Organisation name" icon="business" autoComplete="organization" />
        <TextField {...bound('city')} label="City" icon="place" />
      </FieldPair>
      <SelectField
        {...bound('categories')}
        label="Categories"
        hint="What you buy or supply."
        choices={choicesOf(categories)}
        multiple
      />
    </>
  );
}
