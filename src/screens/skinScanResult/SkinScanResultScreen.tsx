import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { reportScanError } from '@/api/reportScanError';
import { deleteScanPhoto } from '@/api/scanPhotos';
import { useScanPhotoContext } from '@/api/useScanPhotos';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { IconButton } from '@/components/IconButton';
import { ListGroup, ListRow } from '@/components/List';
import { NavigationBar } from '@/components/NavigationBar';
import { Screen } from '@/components/Screen';
import { DiagnosisDisclaimer } from '@/components/skin/DiagnosisDisclaimer';
import { SkinScanReport } from '@/components/skin/SkinScanReport';
import { showToast } from '@/components/Toast';
import { useSkinScan } from '@/hooks/useSkinScan';
import type { ScreenProps } from '@/navigation/routes';
import { removeSkinScan } from '@/store/scanRecords';
import { hasProgressPhoto } from '@/store/schemas/skinScan';

const DELETION_COPY = {
  photo: {
    title: 'Delete this photo?',
    message: "It's removed from this phone and from our server. The scores stay.",
    confirmLabel: 'Delete photo',
  },
  scan: {
    title: 'Delete this scan?',
    message: 'Its scores leave your chart, and any photo is deleted with it. You keep the XP.',
    confirmLabel: 'Delete scan',
  },
};

type DeletionTarget = keyof typeof DELETION_COPY;

export function SkinScanResultScreen({
  navigation,
  route: { params: key },
}: ScreenProps<'SkinScanResult'>): ReactElement {
  const context = useScanPhotoContext();
  const scan = useSkinScan(key);
  const [deletionTarget, setDeletionTarget] = useState<DeletionTarget | null>(null);
  const deletion = useMutation({
    async mutationFn(target: DeletionTarget) {
      if (scan?.photoRef) await deleteScanPhoto(context, key, scan.photoRef);
      if (target === 'scan') await removeSkinScan(context.database, key);
    },
    onSuccess: (_result, target) => showToast(target === 'scan' ? 'Scan deleted' : 'Photo deleted'),
    onError: (error, target) => reportScanError(error, `The ${target} wasn't deleted.`),
    onSettled: () => setDeletionTarget(null),
  });

  function confirmDeletion(target: DeletionTarget): void {
    deletion.mutate(target, { onSuccess: () => target === 'scan' && navigation.goBack() });
  }

  const deleteScanButton = (
    <IconButton
      icon="trash-outline"
      accessibilityLabel="Delete this scan"
      onPress={() => setDeletionTarget('scan')}
    />
  );
  const photoControl = scan && hasProgressPhoto(scan) && (
    <ListGroup>
      <ListRow
        label="Saved as a progress photo"
        trailing={
          <Button
            isCompact
            label="Delete"
            accessibilityLabel="Delete this photo"
            variant="secondary"
            onPress={() => setDeletionTarget('photo')}
          />
        }
      />
    </ListGroup>
  );
  return (
    <>
      <Screen
        header={<NavigationBar trailing={deleteScanButton} />}
        footer={<DiagnosisDisclaimer />}
      >
        {scan && <SkinScanReport scan={scan} photoControl={photoControl} />}
      </Screen>
      {deletionTarget && (
        <ConfirmSheet
          {...DELETION_COPY[deletionTarget]}
          isDestructive
          isLoading={deletion.isPending}
          onConfirm={() => confirmDeletion(deletionTarget)}
          onCancel={() => setDeletionTarget(null)}
        />
      )}
    </>
  );
}
