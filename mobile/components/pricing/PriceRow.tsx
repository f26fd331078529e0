import { memo, useEffect, useRef } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { TextBox } from '@/components/form/TextBox';
import { ItemLabel } from '@/components/items/ItemLabel';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { shared } from '@/styles/shared';
import { palette, size, space, tones } from '@/styles/tokens';
import { amountText } from '@/utils/numberText';
import type { FormLine } from '@/utils/typedLines';

import { cellProps, listenToCell } from './cellKeys';
import { FIGURE_WIDTH, headingHeight, remarksOn, rowHeight, type RowRoom } from './rowSizes';

/** The same for every row, and for as long as the list is. */
export interface RowActions {
  onType: (index: number, price: string) => void;
  onPaste: (index: number, text: string) => void;
  onOpen: (index: number) => void;
  onLeave: (index: number) => void;
  goTo: (index: number) => void;
  /** Tells the list of a box that is drawn, and gives a function to call when it no longer is. */
  enrol: (index: number, cell: TextInput) => () => void;
}

interface PriceRowProps {
  line: FormLine;
  index: number;
  heading: string | undefined;
  /** Marks the line if it has no price. */
  isRequired: boolean;
  room: RowRoom;
  actions: RowActions;
}

export const PriceRow = memo(function PriceRow({ line, index, heading, isRequired, room, actions }: PriceRowProps) {
  const cell = useRef<TextInput>(null);
  useEffect(() => {
    if (!cell.current) return;
    const stops = [
      actions.enrol(index, cell.current),
      listenToCell(cell.current, {
        onMove: (rows) => actions.goTo(index + rows),
        onPaste: (text) => actions.onPaste(index, text),
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }, [actions, index]);

  const [number, remarks] = [index + 1, remarksOn(line, room)];
  const isMissing = isRequired && !line.offered;
  const noTotal = isMissing && !line.problem ? 'Needs a price' : ' ';
  return (
    <View style={room.isWide && styles.inset}>
      {heading && (
        <View style={[styles.heading, { height: headingHeight(room) }]}>
          <AppText role="heading" aria-level={3} kind="small" tone="teal" bold numberOfLines={1}>
            {heading}
          </AppText>
        </View>
      )}
      <View style={[styles.row, { height: rowHeight(remarks, room) }]}>
        <View style={styles.main}>
          <Tappable
            accessibilityHint="Shows the whole item, and takes a note"
            onPress={() => actions.onOpen(index)}
            style={styles.item}
          >
            <View style={shared.fill}>
              <ItemLabel item={line.item} number={number} lines={2} />
            </View>
            <Icon name={line.note ? 'comment' : 'add-comment'} color={line.note ? palette.teal : palette.outline} />
          </Tappable>
          <View style={room.isWide && styles.beside}>
            <View style={styles.figure}>
              <TextBox
                ref={cell}
                aria-label={`Unit price of line ${number}`}
                placeholder="Unit price"
                inputMode="decimal"
                {...cellProps}
                value={line.price}
                invalid={isMissing || line.problem !== undefined}
                onChangeText={(price) => actions.onType(index, price)}
                onSubmitEditing={() => actions.goTo(index + 1)}
                onBlur={() => actions.onLeave(index)}
              />
            </View>
            <AppText
              kind="small"
              bold={line.total !== undefined}
              tone={isMissing ? 'red' : undefined}
              numberOfLines={1}
              adjustsFontSizeToFit
              style={[styles.figure, styles.total]}
            >
              {line.total === undefined ? noTotal : amountText(line.total)}
            </AppText>
          </View>
        </View>
        {remarks.map(({ text, tone, lines }) => (
          <AppText
            key={tone}
            role={tone === 'red' ? 'alert' : undefined}
            kind="small"
            tone={tone}
            numberOfLines={lines}
          >
            {text}
          </AppText>
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  inset: { marginHorizontal: space.lg },
  heading: { justifyContent: 'center', paddingHorizontal: space.lg, backgroundColor: tones.teal.tint },
  row: {
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    borderBottomWidth: size.line,
    borderColor: palette.divider,
    backgroundColor: palette.card,
  },
  main: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  item: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  beside: { flexDirection: 'row', alignItems: 'center' },
  figure: { width: FIGURE_WIDTH },
  total: { textAlign: 'right' },
});
