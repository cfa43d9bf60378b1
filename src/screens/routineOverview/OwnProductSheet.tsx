import { useState, type ReactElement } from 'react';

import type { RoutineStep } from '@domain/routine/routine';

import { ProductNameSheet } from '@/components/ProductNameSheet';
import { saveOrReport } from '@/components/saveOrReport';
import { useOwnProductLookup } from '@/hooks/useOwnProductLookup';
import { useDatabase } from '@/providers/session';
import { getOwnProductKey } from '@/store/schemas/ownProducts';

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

  async function saveName(nextName: string | null): Promise<void> {
    const write = ownProducts.update(({ [getOwnProductKey(step)]: _previousName, ...others }) =>
      nextName === null ? others : { ...others, [getOwnProductKey(step)]: nextName },
    );
    if (await saveOrReport(write)) onClose();
  }

  return (
    <ProductNameSheet
      title={`Your own ${step.stepType}`}
      name={name}
      onChangeName={setName}
      onSave={(productName) => void saveName(productName)}
      onClose={onClose}
    />
  );
}
