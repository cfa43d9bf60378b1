import { useState, type ReactElement } from 'react';

import { isRatingOutdated } from '@domain/label/verdict';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { IconButton } from '@/components/IconButton';
import { LabelReport } from '@/components/label/LabelReport';
import { ProductNameSheet } from '@/components/ProductNameSheet';
import { NavigationBar } from '@/components/NavigationBar';
import { saveOrReport } from '@/components/saveOrReport';
import { Screen } from '@/components/Screen';
import { Row } from '@/components/Stack';
import { showToast } from '@/components/Toast';
import { UNNAMED_PRODUCT } from '@/copy/label';
import { usePartitions } from '@/hooks/usePartitions';
import { useRegimen } from '@/hooks/useRegimen';
import type { ScreenProps } from '@/navigation/routes';
import { useDatabase } from '@/providers/session';
import { removeLabel, updateLabel } from '@/store/scanRecords';
import type { IngredientScan } from '@/store/schemas/ingredientScan';

import { OutdatedRatingNotice } from './OutdatedRatingNotice';

function SavedLabel({
  label,
  onDeleted,
}: {
  label: IngredientScan;
  onDeleted(): void;
}): ReactElement {
  const database = useDatabase();
  const { profile } = useRegimen();
  const [name, setName] = useState(label.productName ?? '');
  const [openSheet, setOpenSheet] = useState<'rename' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  async function renameLabel(productName: string | null): Promise<void> {
    if (await saveOrReport(updateLabel(database, label, { productName }))) closeSheet();
  }

  async function deleteLabel(): Promise<void> {
    closeSheet();
    if (!(await saveOrReport(removeLabel(database, label)))) return;
    showToast('Label deleted');
    onDeleted();
  }

  const actions = (
    <Row gap="sm">
      <IconButton
        icon="create-outline"
        accessibilityLabel="Rename"
        onPress={() => setOpenSheet('rename')}
      />
      <IconButton
        icon="trash-outline"
        accessibilityLabel="Delete this label"
        onPress={() => setOpenSheet('delete')}
      />
    </Row>
  );
  return (
    <Screen header={<NavigationBar trailing={actions} />}>
      <LabelReport
        items={label.items}
        saved={{ name: label.productName ?? UNNAMED_PRODUCT, date: label.date }}
        notice={isRatingOutdated(label.profile, profile) && <OutdatedRatingNotice label={label} />}
      />
      {openSheet === 'rename' && (
        <ProductNameSheet
          title="Rename this product"
          name={name}
          onChangeName={setName}
          onSave={(productName) => void renameLabel(productName)}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'delete' && (
        <ConfirmSheet
          isDestructive
          title="Delete this label?"
          message="Its ratings leave your history. You keep the XP."
          confirmLabel="Delete label"
          onConfirm={() => void deleteLabel()}
          onCancel={closeSheet}
        />
      )}
    </Screen>
  );
}

export function SavedLabelScreen({ navigation, route }: ScreenProps<'SavedLabel'>): ReactElement {
  // The history row has loaded the label. It is missing only while leaving after its deletion.
  const [label] = usePartitions(useDatabase().ingredientScans, [route.params.partitionId]).items;
  if (!label) return <Screen header={<NavigationBar />}>{null}</Screen>;
  return <SavedLabel label={label} onDeleted={navigation.goBack} />;
}
