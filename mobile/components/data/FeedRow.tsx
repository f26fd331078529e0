import type { NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PageLink } from '@/components/ui/PageLink';
import { Tappable } from '@/components/ui/Tappable';
import { listSize, palette, radius, size, space, tones } from '@/styles/tokens';

import { cellStyle, type TableColumn } from './TableRows';

export interface FeedColumn<Item> extends TableColumn<Item> {
  /** It is the heading too. */
  key: string;
  /** Left out where not all the columns fit. */
  isOptional?: boolean;
  /** Its links and buttons take a click before the row does. */
  hasControls?: boolean;
}

/** A row is a link, a button, or with `checked` a checkbox. */
export type RowAction = { name: string } & ({ to: NavigationAction } | { onPress: () => void; checked?: boolean });

/** It belongs to the first cell, and lies over the whole row. */
function RowTarget({ action }: { action: RowAction }) {
  const target = { 'aria-label': action.name, style: styles.target };
  if ('to' in action) return <PageLink to={action.to} {...target} />;
  const { checked, onPress } = action;
  const role = checked === undefined ? 'button' : 'checkbox';
  return <Tappable role={role} aria-checked={checked} onPress={onPress} {...target} />;
}

interface FeedRowProps<Item> {
  id: string;
  item: Item;
  columns: FeedColumn<Item>[];
  action: RowAction;
  isLast: boolean;
}

export function FeedRow<Item>({ id, item, columns, action, isLast }: FeedRowProps<Item>) {
  const [isHovered, setHovered] = useState(false);
  const isChecked = 'checked' in action && action.checked;
  return (
    <View
      id={id}
      role="row"
      onPointerEnter={() => setHovered(true)}
      onPointerLeave={() => setHovered(false)}
      style={[styles.row, isLast && styles.last, isHovered && styles.hovered, isChecked && styles.checked]}
    >
      {columns.map((column, index) => (
        <View
          key={column.key}
          role={index === 0 ? 'rowheader' : 'cell'}
          style={[cellStyle(column), index === 0 && styles.first, column.hasControls && styles.overTarget]}
        >
          {column.cell(item)}
          {index === 0 && <RowTarget action={action} />}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: listSize.row,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.sm,
    borderWidth: size.line,
    borderTopWidth: 0,
    borderColor: palette.divider,
    backgroundColor: palette.card,
  },
  last: { borderBottomLeftRadius: radius.sm, borderBottomRightRadius: radius.sm },
  hovered: { backgroundColor: palette.hovered },
  checked: { backgroundColor: tones.teal.tint },
  first: { position: 'static', zIndex: 1 },
  // The focus ring is drawn inside, or the next row would cover it.
  target: { position: 'absolute', inset: 0, borderRadius: radius.xs, outlineOffset: -size.focusRing },
  overTarget: { zIndex: 2, pointerEvents: 'box-none' },
});
