import { type Requirement, type RequirementAnswer } from '@tender/models';

import { LabelValue } from '@/components/data/LabelValue';
import { Across, Lines } from '@/components/layout/Lines';
import { AppText } from '@/components/ui/AppText';
import { Pill } from '@/components/ui/Pill';

interface AnswerListProps {
  requirements: Requirement[];
  answers: RequirementAnswer[] | undefined;
}

/** A bid's answers, in the tender's order. */
export function AnswerList({ requirements, answers }: AnswerListProps) {
  return requirements.map(({ id, text }) => {
    const answer = answers?.find(({ requirementId }) => requirementId === id);
    if (!answer) return null;
    if (answer.met === undefined) return <LabelValue key={id} label={text} value={answer.text} />;
    return (
      <Lines key={id} gap="xs">
        <Across top spread>
          <AppText tone="secondary">{text}</AppText>
          <Pill label={answer.met ? 'Yes' : 'No'} tone={answer.met ? 'green' : 'red'} />
        </Across>
        {answer.text ? <AppText kind="small">{answer.text}</AppText> : null}
      </Lines>
    );
  });
}
