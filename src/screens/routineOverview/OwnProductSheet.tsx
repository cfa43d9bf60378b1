import { useState, type ReactElement } from 'react';

import type { RoutineStep } from '@domain/routine/routine';
import { countCharacters } from '@domain/text/phrases';

import { Button } from '@/components/Button';
import { saveOrReport } from '@/components/saveOrReport';
import { Sheet } from '@/components/Sheet';
import { Stack } from '@/components/Stack';
import { TextField } from '@/components/TextField';
import { useOwnProductLookup } from '@/hooks/useOwnProductLookup';
import { useDatabase } from '@/providers/session';
import { getOwnProductKey, MAX_PRODUCT_NAME_LENGTH } from '@/store/schemas/ownProducts';

export function OwnProductSheet({
  step,
  onClose,
}: {
  step: RoutineStep;
  onClose(): void;
}): ReactElement {
  const { ownProducts } = useDatabase();
  const savedName = useOwnProductLookup()(step);
  const [name, setName] = useState(savedName ?? '');
  const isValid = name.trim() !== '' && countCharacters(name) <= MAX_PRODUCT_NAME_LENGTH;

  async function saveName(nextName: string | null): Promise<void> {
    const write = ownProducts.update(({ [getOwnProductKey(step)]: _previousName, ...others }) =>
      nextName === null ? others : { ...others, [getOwnProductKey(step)]: nextName },
    );
    if (await saveOrReport(write)) onClose();
  }

  return (
    <Sheet title={`Your own ${step.stepType}`} onClose={onClose}>
      <TextField
        isInSheet
        label="Product name"
        placeholder="As it says on the bottle"
        value={name}
        onChangeText={setName}
        characterLimit={MAX_PRODUCT_NAME_LENGTH}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <Stack gap="xs">
        <Button label="Save" isDisabled={!isValid} onPress={() => void saveName(name.trim())} />
        {savedName && (
          <Button label="Remove my product" variant="text" onPress={() => void saveName(null)} />
        )}
      </Stack>
    </Sheet>
  );
}
