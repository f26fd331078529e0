import { counted, starWords } from '@tender/models';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Labelled, type Bound } from '@/components/form/Labelled';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { palette } from '@/styles/tokens';

export function StarsField<Values extends FieldValues, Output>({ control, name }: Bound<Values, Output>) {
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });
  const chosen: number = field.value;
  return (
    <Labelled ref={ref} label="Rating" required error={fieldState.error && 'Choose from 1 to 5 stars.'}>
      <View role="radiogroup" aria-label="Rating" style={styles.stars}>
        {starWords.map((word, index) => {
          const stars = index + 1;
          return (
            <Tappable
              key={word}
              role="radio"
              aria-checked={stars === chosen}
              aria-label={`${counted(stars, 'star')}, ${word}`}
              onPress={() => field.onChange(stars)}
              style={styles.star}
            >
              <Icon
                name={stars <= chosen ? 'star' : 'star-outline'}
                size="huge"
                color={stars <= chosen ? palette.star : palette.outline}
              />
              <AppText kind="tiny" centred bold={stars === chosen} tone={stars === chosen ? undefined : 'secondary'}>
                {word}
              </AppText>
            </Tappable>
          );
        })}
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row' },
  star: { flex: 1, alignItems: 'center', justifyContent: 'flex-start' },
});
