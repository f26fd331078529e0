import { columnParts, isolated, type ColumnPart, type ReadColumn } from '@tender/models';
import { useState } from 'react';
import { View } from 'react-native';

import { LinkButton } from '@/components/buttons/LinkButton';
import { Lines } from '@/components/layout/Lines';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';

const partWords: Record<ColumnPart, string> = {
  description: 'Description',
  quantity: 'Quantity',
  unit: 'Unit',
  code: 'Code',
  section: 'Section',
};

const nameOf = ({ letter, heading }: ReadColumn): string => (heading ? `${letter} (${isolated(heading)})` : letter);

interface ColumnChoicesProps {
  columns: ReadColumn[];
  startsOpen: boolean;
  onChoose: (letter: string, part: ColumnPart | null) => void;
}

/** Says which column was read as what, and opens to let that be changed. */
export function ColumnChoices({ columns, startsOpen, onChoose }: ColumnChoicesProps) {
  const [isOpen, setOpen] = useState(startsOpen);
  const summary = columns.flatMap((column) => (column.part ? [`${partWords[column.part]}: ${nameOf(column)}`] : []));
  return (
    <Lines gap="xs">
      <AppText kind="small" tone="secondary">
        {summary.join(' · ')}
      </AppText>
      <LinkButton
        icon="view-column"
        label={isOpen ? 'Hide columns' : 'Change columns'}
        onPress={() => setOpen(!isOpen)}
      />
      {isOpen &&
        columns.map((column) => (
          <View key={column.letter} role="radiogroup" aria-label={`Column ${column.letter}`}>
            <AppText kind="small" bold numberOfLines={1}>
              Column {nameOf(column)}
            </AppText>
            <AppText kind="small" tone="secondary" numberOfLines={1}>
              {column.sample.map(isolated).join(' · ')}
            </AppText>
            <ChipRow>
              {[...columnParts, null].map((part) => (
                <Chip
                  key={part ?? 'none'}
                  role="radio"
                  label={part ? partWords[part] : 'Not read'}
                  selected={part === column.part}
                  onPress={() => onChoose(column.letter, part)}
                />
              ))}
            </ChipRow>
          </View>
        ))}
    </Lines>
  );
}
