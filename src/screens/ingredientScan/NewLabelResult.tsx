import { useState, type ReactElement } from 'react';

import { XP_AWARDS } from '@domain/progress/xp';

import type { RatedLabel } from '@/api/useLabelRating';
import { Button } from '@/components/Button';
import { LabelReport } from '@/components/label/LabelReport';
import { ProductNameSheet } from '@/components/ProductNameSheet';
import { NavigationBar } from '@/components/NavigationBar';
import { saveOrReport } from '@/components/saveOrReport';
import { Screen } from '@/components/Screen';
import { showToast } from '@/components/Toast';
import { XpBadge } from '@/components/XpBadge';
import { useDatabase } from '@/providers/session';
import { addLabel } from '@/store/scanRecords';

interface NewLabelResultProps extends RatedLabel {
  onEdit(): void;
  onSaved(): void;
}

export function NewLabelResult({
  label,
  isXpAwarded,
  onEdit,
  onSaved,
}: NewLabelResultProps): ReactElement {
  const database = useDatabase();
  const [name, setName] = useState('');
  const [isNaming, setIsNaming] = useState(false);

  async function saveLabel(productName: string | null): Promise<void> {
    if (!(await saveOrReport(addLabel(database, { ...label, productName })))) return;
    setIsNaming(false);
    showToast('Saved to your labels');
    onSaved();
  }

  return (
    <Screen
      header={
        <NavigationBar exit="close" trailing={isXpAwarded && <XpBadge amount={XP_AWARDS.scan} />} />
      }
      footer={
        <>
          <Button label="Save to history" onPress={() => setIsNaming(true)} />
          <Button label="Edit the list" variant="text" onPress={onEdit} />
        </>
      }
    >
      <LabelReport items={label.items} />
      {isNaming && (
        <ProductNameSheet
          title="Name this product"
          name={name}
          onChangeName={setName}
          onSave={(productName) => void saveLabel(productName)}
          onClose={() => setIsNaming(false)}
        />
      )}
    </Screen>
  );
}
