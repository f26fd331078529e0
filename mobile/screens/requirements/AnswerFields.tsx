import { MAX_ANSWER } from '@tender/models';
import type { Control } from 'react-hook-form';

import { Panel } from '@/components/data/Panel';
import { RadioField } from '@/components/form/RadioField';
import { TextField } from '@/components/form/TextField';
import type { BidFormOutput, BidFormValues } from '@/hooks/bids/bidFormValues';
import type { Sender } from '@/hooks/bids/sender';
import { answerName } from '@/hooks/requirements/answerFields';

interface AnswerFieldsProps {
  control: Control<BidFormValues, unknown, BidFormOutput>;
  sender: Sender;
}

export function AnswerFields({ control, sender: { tender, words } }: AnswerFieldsProps) {
  const { requirements } = tender;
  if (requirements.length === 0) return null;
  const yesOrNo = [
    { value: 'yes', label: 'Yes' },
    { value: 'no', label: 'No', hint: words.missedMustHave },
  ];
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
