import { counted, quoted, type ContactReading } from '@tender/models';
import { useState, type ReactNode } from 'react';

import { LinkButton } from '@/components/buttons/LinkButton';
import { Across, Lines } from '@/components/layout/Lines';
import { AppText } from '@/components/ui/AppText';
import { Callout } from '@/components/ui/Callout';
import { Pill } from '@/components/ui/Pill';

const MORE_AT_A_TIME = 100;

function FirstFew<Item>({
  items,
  count,
  renderItem,
}: {
  items: Item[];
  count: number;
  renderItem: (item: Item) => ReactNode;
}) {
  const [shown, setShown] = useState(count);
  return (
    <>
      {items.slice(0, shown).map((item, index) => (
        <Lines key={index} gap="xs">
          {renderItem(item)}
        </Lines>
      ))}
      {items.length > shown && (
        <LinkButton
          icon="expand-more"
          label={`${items.length - shown} more`}
          onPress={() => setShown(shown + MORE_AT_A_TIME)}
        />
      )}
    </>
  );
}

/** What was skipped comes first, as a long list would hide it. */
export function PasteReading({ reading: { contacts, skipped } }: { reading: ContactReading }) {
  return (
    <>
      {skipped.length > 0 && (
        <Callout live tone="amber" title={`${skipped.length} skipped`}>
          <FirstFew
            items={skipped}
            count={3}
            renderItem={({ text, reason }) => (
              <>
                <AppText kind="small" tone="amber" bold numberOfLines={2}>
                  {quoted(text)}
                </AppText>
                <AppText kind="small" tone="amber">
                  {reason}
                </AppText>
              </>
            )}
          />
        </Callout>
      )}
      <AppText bold aria-live="polite">
        {counted(contacts.length, 'supplier')} understood
      </AppText>
      <FirstFew
        items={contacts}
        count={20}
        renderItem={({ name, email, note, known, knownAs }) => (
          <Across top>
            <Lines gap="xs" fill>
              <AppText>{name}</AppText>
              {email !== name && (
                <AppText kind="small" tone="secondary">
                  {email}
                </AppText>
              )}
              {knownAs ? (
                <AppText kind="small" tone="amber">
                  {`Replaces the name ${quoted(knownAs)}`}
                </AppText>
              ) : null}
              {note ? (
                <AppText kind="small" tone="secondary" numberOfLines={2}>
                  {note}
                </AppText>
              ) : null}
            </Lines>
            {known ? <Pill label="Update" tone="grey" /> : <Pill label="New" tone="green" />}
          </Across>
        )}
      />
    </>
  );
}
