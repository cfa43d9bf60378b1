import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { findClashes } from '@domain/label/clashes';
import { getVerdict, isRatingOutdated } from '@domain/label/verdict';

import { Section } from '@/components/Heading';
import { ListGroup, ListRow } from '@/components/List';
import { OUTDATED_RATING_COPY, UNNAMED_PRODUCT, VERDICT_COPY } from '@/copy/label';
import { formatScanDate } from '@/copy/scanDate';
import { useLatestRecords } from '@/hooks/useLatestRecords';
import { useRegimen } from '@/hooks/useRegimen';
import { useToday } from '@/providers/NowProvider';
import { useDatabase } from '@/providers/session';
import { getRoutinePlans } from '@/store/profileStore';
import { getSkinScanKey } from '@/store/scanRecords';
import { getLabelPartitionId, type IngredientScan } from '@/store/schemas/ingredientScan';
import { hasProgressPhoto, isFinished, type FinishedScan } from '@/store/schemas/skinScan';

import { HistorySection } from './HistorySection';

const FIRST_PAGE_SIZE = 3;
const PAGE_SIZE = 15;

function isAnyLabel(_label: IngredientScan): _label is IngredientScan {
  return true;
}

function SkinScanRow({ scan }: { scan: FinishedScan }): ReactElement {
  const navigation = useNavigation();
  const date = formatScanDate(scan.date, useToday());
  const hasPhoto: boolean = hasProgressPhoto(scan);
  return (
    <ListRow
      icon={hasPhoto ? 'image-outline' : 'scan'}
      label={`Overall ${scan.analysis.overall}`}
      description={hasPhoto ? `${date} · With photo` : date}
      onPress={() => navigation.navigate('SkinScanResult', getSkinScanKey(scan))}
    />
  );
}

function LabelRow({ label }: { label: IngredientScan }): ReactElement {
  const navigation = useNavigation();
  const regimen = useRegimen();
  const date = formatScanDate(label.date, useToday());
  const clashes = findClashes(label.items, getRoutinePlans(regimen));
  const status = isRatingOutdated(label.profile, regimen.profile)
    ? OUTDATED_RATING_COPY
    : VERDICT_COPY[getVerdict(label.items, clashes)];
  return (
    <ListRow
      icon={status.icon}
      tone={status.tone}
      label={label.productName ?? UNNAMED_PRODUCT}
      description={`${date} · ${status.label}`}
      onPress={() => navigation.navigate('SavedLabel', { partitionId: getLabelPartitionId(label) })}
    />
  );
}

export function ScanHistory(): ReactElement {
  const { skinScans, ingredientScans } = useDatabase();
  const [scanCount, setScanCount] = useState(FIRST_PAGE_SIZE);
  const [labelCount, setLabelCount] = useState(FIRST_PAGE_SIZE);
  const scans = useLatestRecords(skinScans, isFinished, scanCount);
  const labels = useLatestRecords(ingredientScans, isAnyLabel, labelCount);

  if ([scans, labels].every(({ status, items }) => status === 'ready' && items.length === 0)) {
    return (
      <Section title="History">
        <ListGroup>
          <ListRow
            icon="time-outline"
            label="Nothing here yet"
            description="Your skin scans and the labels you save will show here."
          />
        </ListGroup>
      </Section>
    );
  }
  return (
    <>
      <HistorySection
        title="Saved labels"
        records={labels}
        renderRow={(label) => <LabelRow key={label.id} label={label} />}
        onShowMore={() => setLabelCount(labelCount + PAGE_SIZE)}
      />
      <HistorySection
        title="Past skin scans"
        records={scans}
        renderRow={(scan) => <SkinScanRow key={scan.id} scan={scan} />}
        onShowMore={() => setScanCount(scanCount + PAGE_SIZE)}
      />
    </>
  );
}
