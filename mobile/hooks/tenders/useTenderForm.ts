import type { Currency, OwnTenderDetail, Terms } from '@tender/models';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { useFileQueue, type FileQueue } from '@/hooks/attachments/useFileQueue';
import { useEntry, type Entry } from '@/hooks/core/useEntry';
import { useRemote } from '@/hooks/core/useRemote';
import { tenderCalls } from '@/services/entities/tenders';
import { keepForm } from '@/stores/unsentForms';
import { Failure } from '@/utils/failure';

import { tenderFormSchema, tenderFormValues, type Intent, type TenderFormValues } from './tenderFormValues';
import { keepTender, useTender } from './useTender';

interface TenderForm {
  entry: Entry<TenderFormValues, Terms & { intent: Intent }>;
  files: FileQueue;
  currencies: Currency[];
  save: (intent: Intent) => void;
  /** That of the last `save`. */
  intent: Intent;
}

const formName = (id = 'new'): string => `tender ${id}`;

/** The tender is saved, then its files go up, and only then is it published. A retry carries on with the same draft. */
export function useTenderForm(
  existing: OwnTenderDetail | undefined,
  onSaved: (tender: OwnTenderDetail, intent: Intent) => void,
): TenderForm {
  const [id, setId] = useState(existing?.id);
  const saved = useTender<OwnTenderDetail>(existing ? undefined : id).data ?? existing;
  const files = useFileQueue(saved?.attachments ?? []);

  async function store({ deadline, ...terms }: Terms): Promise<OwnTenderDetail> {
    if (id) return tenderCalls.edit(id, saved?.status === 'published' ? terms : { ...terms, deadline });
    const draft = await tenderCalls.create(formName(), { ...terms, deadline });
    keepForm(formName());
    setId(draft.id);
    return draft;
  }

  const entry = useEntry({
    schema: tenderFormSchema,
    initial: tenderFormValues(existing),
    keepAs: formName(id),
    async send({ intent, ...terms }) {
      const tender = keepTender(await store(terms));
      if (!(await files.uploadAll({ ownerType: 'tender', ownerId: tender.id }))) {
        throw new Failure(
          'refused',
          `The terms are saved${tender.status === 'draft' ? ' as a draft' : ''}, but a file did not upload. Retry or remove it.`,
        );
      }
      // It is published already if only the reply to an earlier try was lost.
      onSaved(
        intent === 'publish' && tender.status === 'draft' ? keepTender(await tenderCalls.publish(tender.id)) : tender,
        intent,
      );
    },
  });

  return {
    entry,
    files,
    currencies: useRemote(tenderCalls.currencies).data?.items ?? [],
    intent: useWatch({ control: entry.form.control, name: 'intent' }),
    save(intent) {
      entry.form.setValue('intent', intent);
      void entry.run();
    },
  };
}
