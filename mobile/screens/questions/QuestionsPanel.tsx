import { textLimits, type Question, type TenderDetail } from '@tender/models';
import { useState } from 'react';

import { LinkButton } from '@/components/buttons/LinkButton';
import { Panel } from '@/components/data/Panel';
import { ShortFeed } from '@/components/data/ShortFeed';
import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { TextField } from '@/components/form/TextField';
import { Lines } from '@/components/layout/Lines';
import { AppText } from '@/components/ui/AppText';
import { Pill } from '@/components/ui/Pill';
import { newsLetters } from '@/hooks/invitations/newsLetters';
import { useAnswerForm, useQuestionForm, useQuestions } from '@/hooks/questions/useQuestions';
import { UnreachedNote } from '@/screens/invitations/UnreachedNote';
import { momentText } from '@/utils/timeText';

function AskDialog({ tenderId, onClose }: { tenderId: string; onClose: () => void }) {
  const entry = useQuestionForm(tenderId, onClose);
  const text =
    'Your name is not shown, even to the buyer. Once answered, the question may be shown to all, so leave out prices and anything that tells who you are.';
  return (
    <ConfirmDialog
      icon="help-outline"
      title="Ask the buyer"
      text={text}
      confirmLabel="Send question"
      task={entry}
      onClose={onClose}
    >
      <TextField
        control={entry.form.control}
        name="text"
        label="Question"
        required
        multiline
        countTo={textLimits.prose}
      />
    </ConfirmDialog>
  );
}

const answerWords = {
  title: 'Answer the question',
  text: 'Everyone who can see the tender reads both.',
  confirmLabel: 'Publish answer',
};
const correctionWords = {
  title: 'Correct the answer',
  text: 'It is marked as corrected, and the suppliers are told.',
  confirmLabel: 'Publish correction',
};

function AnswerDialog({
  tender,
  question,
  onClose,
}: {
  tender: TenderDetail;
  question: Question;
  onClose: () => void;
}) {
  const entry = useAnswerForm(question, onClose);
  const { control, getValues } = entry.form;
  return (
    <ConfirmDialog {...(question.answer === null ? answerWords : correctionWords)} task={entry} onClose={onClose}>
      <TextField
        control={control}
        name="question"
        label="Question"
        required
        multiline
        hint="Reword it if it gives the asker away."
      />
      <TextField control={control} name="text" label="Answer" required multiline countTo={textLimits.prose} />
      <UnreachedNote
        tenderId={tender.id}
        letter={() => newsLetters.answer(tender.title, getValues('question'), getValues('text'))}
      />
    </ConfirmDialog>
  );
}

export function QuestionsPanel({ tender }: { tender: TenderDetail }) {
  const { id, status, viewer } = tender;
  const [asking, setAsking] = useState(false);
  const [answering, setAnswering] = useState<Question>();
  const isOpen = status === 'published';
  const canAnswer = viewer === 'buyer' && isOpen;

  const renderQuestion = (question: Question) => (
    <Lines gap="xs">
      <AppText bold>{question.text}</AppText>
      {question.answer !== null && <AppText>{question.answer}</AppText>}
      {question.correctedAt && (
        <AppText kind="small" tone="secondary">
          Corrected {momentText(question.correctedAt)}
        </AppText>
      )}
      {canAnswer ? (
        <LinkButton
          icon={question.answer === null ? 'reply' : 'edit'}
          label={question.answer === null ? 'Answer' : 'Correct the answer'}
          onPress={() => setAnswering(question)}
        />
      ) : (
        question.answer === null && <Pill label={isOpen ? 'Private until answered' : 'Not answered'} tone="grey" />
      )}
    </Lines>
  );
  return (
    <Panel title="Questions">
      <ShortFeed source={useQuestions(id)} empty="No questions." renderItem={renderQuestion} />
      {viewer === 'supplier' && isOpen && (
        <LinkButton icon="help-outline" label="Ask a question" onPress={() => setAsking(true)} />
      )}
      {asking && <AskDialog tenderId={id} onClose={() => setAsking(false)} />}
      {answering && <AnswerDialog tender={tender} question={answering} onClose={() => setAnswering(undefined)} />}
    </Panel>
  );
}
