import { useState } from 'react';

import { PushButton } from '@/components/buttons/PushButton';
import { FormFooter } from '@/components/form/FormFooter';
import { TextField } from '@/components/form/TextField';
import { useOfflineBlock } from '@/hooks/core/useOffline';
import { useMessageForm } from '@/hooks/messages/useThread';

function MessageForm({ bidId, onSent }: { bidId: string; onSent: () => void }) {
  const entry = useMessageForm(bidId, onSent);
  const blocked = useOfflineBlock();
  return (
    <>
      <TextField control={entry.form.control} name="text" label="Message" multiline numberOfLines={4} />
      <FormFooter task={entry}>
        <PushButton icon="send" label="Send message" busy={entry.busy} blocked={blocked} onPress={entry.run} />
      </FormFooter>
    </>
  );
}

/** Each message has a fresh form. */
export function Composer({ bidId }: { bidId: string }) {
  const [sent, setSent] = useState(0);
  return <MessageForm key={sent} bidId={bidId} onSent={() => setSent(sent + 1)} />;
}
