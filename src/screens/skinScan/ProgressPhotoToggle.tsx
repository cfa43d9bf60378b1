import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { reportScanError } from '@/api/reportScanError';
import { deleteScanPhoto, uploadScanPhoto } from '@/api/scanPhotos';
import { useScanPhotoContext } from '@/api/useScanPhotos';
import { ListGroup, ListRow } from '@/components/List';
import { Toggle } from '@/components/Toggle';
import { getErrorCode } from '@/copy/errors';
import { useOfferPro } from '@/hooks/useOnlineActions';
import { getSkinScanKey } from '@/store/scanRecords';
import { hasProgressPhoto, type SkinScan } from '@/store/schemas/skinScan';

const LABEL = 'Save as progress photo';

function describeState(isOn: boolean, isPending: boolean): string {
  if (isPending) return isOn ? 'Saving…' : 'Deleting…';
  return isOn ? 'Saved to your Progress tab.' : "Or it's deleted when you leave.";
}

export function ProgressPhotoToggle({
  scan,
  photoUri,
}: {
  scan: SkinScan;
  photoUri: string;
}): ReactElement {
  const context = useScanPhotoContext();
  const offerPro = useOfferPro('photos');
  const key = getSkinScanKey(scan);
  const { mutate, isPending, variables } = useMutation({
    async mutationFn(shouldSave: boolean) {
      if (shouldSave) await uploadScanPhoto(context, key, photoUri, { isProgressPhoto: true });
      else if (scan.photoRef) await deleteScanPhoto(context, key, scan.photoRef);
    },
    onError: (error, shouldSave) =>
      reportScanError(error, `The photo wasn't ${shouldSave ? 'saved' : 'deleted'}.`),
  });

  function setIsSaved(shouldSave: boolean): void {
    mutate(shouldSave, {
      onError(error) {
        if (getErrorCode(error) === 'proRequired') void offerPro(() => setIsSaved(shouldSave));
      },
    });
  }

  const isOn = isPending ? variables : hasProgressPhoto(scan);
  return (
    <ListGroup>
      <ListRow
        label={LABEL}
        description={describeState(isOn, isPending)}
        trailing={
          <Toggle
            accessibilityLabel={LABEL}
            isOn={isOn}
            isDisabled={isPending}
            onChange={setIsSaved}
          />
        }
      />
    </ListGroup>
  );
}
