import type { ReactElement } from 'react';

import { MIN_INGREDIENT_COUNT } from '@domain/contracts/rateIngredients';

import { useRateLabel } from '@/api/useLabelRating';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { LabelErrorNotice } from '@/components/label/LabelErrorNotice';
import { useLabelRefusal } from '@/components/label/useLabelRefusal';
import { saveOrReport } from '@/components/saveOrReport';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { useIsPro } from '@/hooks/useProAccess';
import { useDatabase } from '@/providers/session';
import { updateLabel } from '@/store/scanRecords';
import type { IngredientScan } from '@/store/schemas/ingredientScan';

export function OutdatedRatingNotice({ label }: { label: IngredientScan }): ReactElement {
  const database = useDatabase();
  const isPro = useIsPro();
  const rating = useRateLabel();
  const handleRefusal = useLabelRefusal();

  async function saveRating({ items, profile }: IngredientScan): Promise<void> {
    if (await saveOrReport(updateLabel(database, label, { items, profile }))) {
      showToast('Rated for your current profile');
    }
  }

  function rateAgain(): void {
    rating.mutate(label.rawText, {
      onSuccess(result) {
        if (result) void saveRating(result.label);
        else showToast(`We found fewer than ${MIN_INGREDIENT_COUNT} ingredients.`, 'alert-circle');
      },
      onError: (error) => handleRefusal(error, rateAgain),
    });
  }

  return (
    <>
      <Card variant="tinted">
        <Stack gap="xs">
          <Text variant="bodyStrong">Your profile has changed since this scan</Text>
          <Text variant="small" color="textSecondary">
            These ratings are for your earlier answers.
            {!isPro && ' Rating it again can use a free scan.'}
          </Text>
        </Stack>
        <Button isCompact label="Rate again" isLoading={rating.isPending} onPress={rateAgain} />
      </Card>
      {rating.error && <LabelErrorNotice error={rating.error} />}
    </>
  );
}
