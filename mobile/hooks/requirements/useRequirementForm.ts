import { requirementsInput, type RequirementInput } from '@tender/models';

import { useEntry, type Entry } from '@/hooks/core/useEntry';

/** One requirement, which goes into the tender's form and is saved with that. */
export function useRequirementForm(
  initial: RequirementInput,
  onDone: (requirement: RequirementInput) => void,
): Entry<RequirementInput> {
  return useEntry({
    schema: requirementsInput.element,
    initial,
    readOnly: true,
    send: (requirement) => Promise.resolve(requirement),
    onDone,
  });
}
