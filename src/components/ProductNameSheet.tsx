import type { ReactElement } from 'react';

import { countCharacters } from '@domain/text/phrases';

import { MAX_PRODUCT_NAME_LENGTH } from '@/store/schemas/ownProducts';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { TextField } from './TextField';

interface ProductNameSheetProps {
  title: string;
  /** The parent holds the draft, so that closing the sheet does not lose it. */
  name: string;
  onChangeName(name: string): void;
  /** `productName` is null when the field is blank. */
  onSave(productName: string | null): void;
  onClose(): void;
}

export function ProductNameSheet({
  title,
  name,
  onChangeName,
  onSave,
  onClose,
}: ProductNameSheetProps): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <TextField
        isInSheet
        label="Product name (optional)"
        placeholder="As it says on the bottle"
        value={name}
        onChangeText={onChangeName}
        characterLimit={MAX_PRODUCT_NAME_LENGTH}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <Button
        label="Save"
        isDisabled={countCharacters(name) > MAX_PRODUCT_NAME_LENGTH}
        onPress={() => onSave(name.trim() || null)}
      />
    </Sheet>
  );
}
