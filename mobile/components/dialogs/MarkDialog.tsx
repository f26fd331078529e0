import type { DecimalMark, MarkQuestion } from '@tender/models';

import { ButtonRow } from '@/components/buttons/ButtonRow';
import { PushButton } from '@/components/buttons/PushButton';

import { Dialog } from './Dialog';

interface MarkDialogProps {
  question: MarkQuestion;
  answer: (mark: DecimalMark) => void;
  cancel: () => void;
}

/** Asks once, for a whole column, which mark its decimals follow. */
export function MarkDialog({ question, answer, cancel }: MarkDialogProps) {
  return (
    <Dialog icon="help-outline" title={question.text} closeLabel="Cancel" onClose={cancel}>
      <ButtonRow>
        {question.answers.map(({ label, decimalMark }) => (
          <PushButton key={decimalMark} label={label} onPress={() => answer(decimalMark)} />
        ))}
      </ButtonRow>
    </Dialog>
  );
}
