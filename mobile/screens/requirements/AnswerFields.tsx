import { MAX_ANSWER, type Requirement } from '@tender/models';
import type { Control } from 'react-hook-form';

import { Panel } from '@/components/data/Panel';
import { RadioField } from '@/components/form/RadioField';
import { TextField } from '@/components/form/TextField';
import type { BidFormOutput, BidFormValues } from '@/hooks/bids/bidFormValues';
import { answerName } from '@/hooks/requirements/answerFields';

const yesOrNo = [
  { value: 'yes', label: 'Yes' },
  {
    value: 'no',
    label: 'No',
    hint: 'You can still bid. Your bid will be flagged to the buyer as missing a must-have.',
  },
];

interface AnswerFieldsProps {
  control: Control<BidFormValues, unknown, BidFormOutput>;
  requirements: Requirement[];
}

export function AnswerFields({ control, requirements }: AnswerFieldsProps) {
  if (requirements.length === 0) return null;
  return (
    <Panel title="Requirements">
      {requirements.map((requirement) => {
        const field = { control, name: answerName(requirement), label: requirement.text, required: true };
        return requirement.kind === 'must_have' ? (
          <RadioField key={requirement.id} {...field} choices={yesOrNo} />
        ) : (
          <TextField key={requirement.id} {...field} multiline countTo={MAX_ANSWER} />
        );
      })}
    </Panel>
  );
}
