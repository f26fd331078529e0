import { categories, type Category } from '@tender/models';
import { useState } from 'react';

import { ChoiceDialog, choicesOf } from '@/components/dialogs/ChoiceDialog';
import { Chip } from '@/components/ui/Chip';

const choices = [{ value: undefined, label: 'Any category' }, ...choicesOf(categories)];

export function CategoryFilter({
  category,
  onChange,
}: {
  category: Category | undefined;
  onChange: (category?: Category) => void;
}) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Chip
        role="button"
        icon="expand-more"
        label={category ?? 'Category'}
        selected={category !== undefined}
        onPress={() => setOpen(true)}
      />
      {open && (
        <ChoiceDialog
          title="Category"
          choices={choices}
          chosen={[category]}
          onChoose={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
