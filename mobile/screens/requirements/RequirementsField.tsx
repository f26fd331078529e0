import { MAX_REQUIREMENTS, quoted, type RequirementInput } from '@tender/models';
import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';

import { IconButton } from '@/components/buttons/IconButton';
import { LinkButton } from '@/components/buttons/LinkButton';
import { Panel } from '@/components/data/Panel';
import { Across, Lines } from '@/components/layout/Lines';
import { RequirementLabel } from '@/components/requirements/RequirementLabel';
import { AppText } from '@/components/ui/AppText';
import type { TenderFormValues } from '@/hooks/tenders/tenderFormValues';

import { RequirementDialog } from './RequirementDialog';

/** One quiet link, until the tender has a requirement. */
export function RequirementsField<Output>({ control }: { control: Control<TenderFormValues, unknown, Output> }) {
  const { value: requirements, onChange } = useController({ control, name: 'requirements' }).field;
  /** The place of the one in the dialog. A new one's is past the end. */
  const [openAt, setOpenAt] = useState<number>();
  const close = (): void => setOpenAt(undefined);
  const replace = (index: number, ...by: RequirementInput[]): void =>
    onChange([...requirements.slice(0, index), ...by, ...requirements.slice(index + 1)]);

  const add = (
    <LinkButton icon="playlist-add-check" label="Add a requirement" onPress={() => setOpenAt(requirements.length)} />
  );
  return (
    <>
      {requirements.length === 0 ? (
        add
      ) : (
        <Panel title="Requirements">
          {requirements.map((requirement, index) => (
            <Across key={index} gap="xs">
              <Lines fill>
                <RequirementLabel requirement={requirement} />
              </Lines>
              <IconButton icon="edit" label={`Change ${quoted(requirement.text)}`} onPress={() => setOpenAt(index)} />
              <IconButton
                icon="delete-outline"
                label={`Remove ${quoted(requirement.text)}`}
                onPress={() => replace(index)}
              />
            </Across>
          ))}
          {requirements.length < MAX_REQUIREMENTS ? (
            add
          ) : (
            <AppText kind="small" tone="secondary">
              A tender can have at most {MAX_REQUIREMENTS} requirements.
            </AppText>
          )}
        </Panel>
      )}
      {openAt !== undefined && (
        <RequirementDialog
          edited={requirements[openAt]}
          onRequirement={(requirement) => {
            replace(openAt, requirement);
            close();
          }}
          onClose={close}
        />
      )}
    </>
  );
}
