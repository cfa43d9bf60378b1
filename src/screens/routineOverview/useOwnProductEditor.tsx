import { useState, type ReactNode } from 'react';

import type { RoutineStep } from '@domain/routine/routine';

import { ProductNameSheet } from '@/components/ProductNameSheet';
import { saveOrReport } from '@/components/saveOrReport';
import { useOwnProductLookup } from '@/hooks/useOwnProductLookup';
import { useDatabase } from '@/providers/session';
import { getOwnProductKey } from '@/store/schemas/ownProducts';

interface OwnProductEditor {
  openSheet(step: RoutineStep): void;
  /** The caller renders it. */
  sheet: ReactNode;
}

/** Edits a step's own product in a sheet. An unsaved name is still there when it opens again. */
export function useOwnProductEditor(): OwnProductEditor {
  const { ownProducts } = useDatabase();
  const getOwnProduct = useOwnProductLookup();
  const [step, setStep] = useState<RoutineStep | null>(null);
  const [draftsByStepId, setDraftsByStepId] = useState<Record<string, string>>({});

  async function saveName(key: string, name: string | null): Promise<void> {
    const write = ownProducts.update(({ [key]: _previousName, ...others }) =>
      name === null ? others : { ...others, [key]: name },
    );
    if (await saveOrReport(write)) setStep(null);
  }

  return {
    openSheet: setStep,
    sheet: step && (
      <ProductNameSheet
        title={`Your own ${step.stepType}`}
        name={draftsByStepId[step.id] ?? getOwnProduct(step) ?? ''}
        onChangeName={(name) => setDraftsByStepId((drafts) => ({ ...drafts, [step.id]: name }))}
        onSave={(name) => void saveName(getOwnProductKey(step), name)}
        onClose={() => setStep(null)}
      />
    ),
  };
}
