import type { RequirementInput } from '@tender/models';

import { Across, Lines } from '@/components/layout/Lines';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';

export const requirementKinds = {
  must_have: { label: 'Must-have', icon: 'verified-user', hint: 'Each supplier answers yes or no. A no is flagged.' },
  question: { label: 'Question', icon: 'help-outline', hint: 'Each supplier answers in a few words.' },
} as const;

export function RequirementLabel({ requirement: { text, kind } }: { requirement: RequirementInput }) {
  return (
    <Across>
      <Icon name={requirementKinds[kind].icon} />
      <Lines gap="xs" fill>
        <AppText>{text}</AppText>
        <AppText kind="tiny" tone="secondary">
          {requirementKinds[kind].label}
        </AppText>
      </Lines>
    </Across>
  );
}
