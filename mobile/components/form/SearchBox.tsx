import { textLimits } from '@tender/models';

import { IconButton } from '@/components/buttons/IconButton';

import { TextBox } from './TextBox';

export function SearchBox({
  label,
  typed,
  setTyped,
}: {
  label: string;
  typed: string;
  setTyped: (typed: string) => void;
}) {
  return (
    <TextBox
      role="searchbox"
      icon="search"
      aria-label={label}
      placeholder={label}
      value={typed}
      onChangeText={setTyped}
      maxLength={textLimits.name}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      end={typed ? <IconButton icon="close" label="Clear the search" onPress={() => setTyped('')} /> : null}
    />
  );
}
