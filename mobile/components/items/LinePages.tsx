import { counted } from '@tender/models';
import { useCallback, useDeferredValue, useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/buttons/IconButton';
import { LinkButton } from '@/components/buttons/LinkButton';
import { SearchBox } from '@/components/form/SearchBox';
import { Across, Lines } from '@/components/layout/Lines';
import { AppText } from '@/components/ui/AppText';
import { Callout } from '@/components/ui/Callout';
import { faultsIn, type ItemLine } from '@/utils/itemLines';
import type { LineInView } from '@/utils/viewState';

import { LineRow } from './LineRow';
import { SectionHeading } from './SectionHeading';

const PAGE = 10;

interface LinePagesProps {
  lines: ItemLine[];
  /** In a preview, lines go by their rows in the file, and have the reader's remarks. */
  file?: { rows: number[]; remarks: ReadonlyMap<number, string> };
  inView: LineInView | undefined;
  onShow: (line: LineInView) => void;
  onQuantity: (index: number, typed: string) => void;
  onRemove: (index: number) => void;
  onEdit?: (index: number) => void;
}

/** The buyer's lines, ten at a time, so that a thousand are as quick as three and leave room for the rest of the form. */
export function LinePages({ lines, file, inView, onShow, onQuantity, onRemove, onEdit }: LinePagesProps) {
  // A search ends when a line is asked for from outside it.
  const [search, setSearch] = useState({ typed: '', page: 0, since: inView });
  const asked = search.since === inView ? undefined : inView;
  const typed = asked ? '' : search.typed;
  const words = typed.trim().toLowerCase();
  const matches = lines
    .map((line, index) => ({ line, index, number: file?.rows[index] ?? index + 1 }))
    .filter(
      ({ line: { description, code, section }, number }) =>
        !words || String(number) === words || `${description} ${code} ${section}`.toLowerCase().includes(words),
    );
  const pageCount = Math.max(1, Math.ceil(matches.length / PAGE));
  const page = Math.min(pageCount - 1, words ? search.page : Math.floor((inView?.index ?? 0) / PAGE));
  const shown = matches.slice(page * PAGE, (page + 1) * PAGE);
  const later = matches.length - (page + 1) * PAGE;
  // The first page does not wait for a thousand lines to be checked.
  const faults = faultsIn(useDeferredValue(lines, []));

  const count = lines.length;
  const isSearching = words !== '';
  const onNext = useCallback(
    (index: number) => {
      if (!isSearching && index + 1 < count) onShow({ index: index + 1, focus: true });
    },
    [isSearching, count, onShow],
  );

  function turn(by: number): void {
    const next = (page + by + pageCount) % pageCount;
    if (words) setSearch({ ...search, page: next });
    else onShow({ index: next * PAGE });
  }

  return (
    <Lines>
      {(lines.length > PAGE || words !== '') && (
        <>
          <SearchBox
            label="Find by words or number"
            typed={typed}
            setTyped={(text) => setSearch({ typed: text, page: 0, since: inView })}
          />
          <Across spread>
            <IconButton icon="chevron-left" label="Earlier items" onPress={() => turn(-1)} />
            <AppText aria-live="polite" kind="small" tone="secondary">
              {shown.length > 0
                ? `${page * PAGE + 1} to ${page * PAGE + shown.length} of ${matches.length}`
                : 'Nothing matches.'}
            </AppText>
            <IconButton icon="chevron-right" label="Later items" onPress={() => turn(1)} />
          </Across>
        </>
      )}
      {shown.map(({ line, index, number }, place) => (
        <View key={index}>
          <SectionHeading item={line} previous={shown[place - 1]?.line} />
          <LineRow
            line={line}
            index={index}
            number={number}
            noun={file ? 'row' : 'item'}
            remark={file?.remarks.get(number)}
            asked={asked?.index === index ? asked : undefined}
            onQuantity={onQuantity}
            onNext={onNext}
            onRemove={onRemove}
            onEdit={onEdit}
          />
        </View>
      ))}
      {later > 0 && !words && (
        <LinkButton
          icon="chevron-right"
          label={counted(later, 'more item')}
          onPress={() => onShow({ index: (page + 1) * PAGE, reveal: true })}
        />
      )}
      {onEdit && shown.length > 0 && (
        <AppText kind="small" tone="secondary">
          Select an item to change it.
        </AppText>
      )}
      {/* Below the lines, so that they do not move as it comes and goes. */}
      {faults[0] !== undefined && (
        <Callout tone="amber" text={`${counted(faults.length, 'item')} cannot be saved yet.`}>
          <LinkButton label="Go to the first" onPress={() => onShow({ index: faults[0] ?? 0, reveal: true })} />
        </Callout>
      )}
    </Lines>
  );
}
