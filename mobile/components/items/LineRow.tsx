import { LINE_DECIMALS } from '@tender/models';
import { memo, use, useEffect, useRef } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { IconButton } from '@/components/buttons/IconButton';
import { TextBox } from '@/components/form/TextBox';
import { Across } from '@/components/layout/Lines';
import { RevealContext } from '@/components/layout/RevealingScroll';
import { AppText } from '@/components/ui/AppText';
import { Tappable } from '@/components/ui/Tappable';
import { shared } from '@/styles/shared';
import { palette, size, space } from '@/styles/tokens';
import { verdictOn, type ItemLine } from '@/utils/itemLines';
import { numberIn } from '@/utils/typedNumbers';
import type { LineInView } from '@/utils/viewState';

import { ItemLabel } from './ItemLabel';

interface LineRowProps {
  line: ItemLine;
  index: number;
  number: number;
  /** "item" or "row": what `number` counts. */
  noun: string;
  /** What the file's reader had to say of it. */
  remark?: string;
  /** Set while this is the line that was last asked for. */
  asked?: LineInView;
  /** While these four keep their identity, a key redraws only its own row. */
  onQuantity: (index: number, typed: string) => void;
  onNext: (index: number) => void;
  onRemove: (index: number) => void;
  onEdit?: (index: number) => void;
}

/** A line of the buyer's list, with its quantity ready to be typed over. */
export const LineRow = memo(function LineRow(props: LineRowProps) {
  const { line, index, number, noun, remark, asked, onQuantity, onNext, onRemove, onEdit } = props;
  const [view, box] = [useRef<View>(null), useRef<TextInput>(null)];
  const reveal = use(RevealContext);
  useEffect(() => {
    if (asked?.reveal && view.current) reveal?.(view.current);
    if (asked?.focus) box.current?.focus();
  }, [asked, reveal, view, box]);

  const { fault } = verdictOn(line);
  const message = remark ?? fault;
  const item = { ...line, quantity: numberIn(line.quantity, LINE_DECIMALS) };
  const label = <ItemLabel item={item} number={number} lines={3} />;
  return (
    <View ref={view} style={styles.row}>
      <Across gap="xs">
        <View style={shared.fill}>
          {onEdit ? (
            <Tappable aria-label={`Edit ${noun} ${number}`} onPress={() => onEdit(index)}>
              {label}
            </Tappable>
          ) : (
            label
          )}
        </View>
        <View style={styles.quantity}>
          <TextBox
            ref={box}
            aria-label={`Quantity of ${noun} ${number}`}
            placeholder="Quantity"
            inputMode="decimal"
            enterKeyHint="next"
            submitBehavior="submit"
            value={line.quantity}
            invalid={fault !== undefined}
            onChangeText={(typed) => onQuantity(index, typed)}
            onSubmitEditing={() => onNext(index)}
          />
        </View>
        <IconButton icon="delete-outline" label={`Remove ${noun} ${number}`} onPress={() => onRemove(index)} />
      </Across>
      {message ? (
        <AppText kind="small" tone={fault ? 'red' : 'amber'}>
          {message}
        </AppText>
      ) : null}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: space.sm, borderBottomWidth: size.line, borderColor: palette.divider },
  quantity: { width: size.quantityBox },
});
