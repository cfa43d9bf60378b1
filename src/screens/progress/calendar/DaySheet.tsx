import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { CheckIn } from '@domain/progress/checkIn';
import type { RoutineLog, StepLog } from '@domain/progress/routineLog';
import { PERIODS, type Period } from '@domain/routine/routine';
import { getStepTitle } from '@domain/routine/routineDiff';
import { getMonth, type LocalDate } from '@domain/time/localDate';

import { PeriodArtwork } from '@/components/artwork/PeriodArtwork';
import { Badge } from '@/components/Badge';
import { FeelFace } from '@/components/checkIn/FeelFace';
import { IconTile } from '@/components/IconTile';
import { ListGroup } from '@/components/List';
import { Sheet } from '@/components/Sheet';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { formatCheckIn } from '@/copy/checkIn';
import { formatDate } from '@/copy/dates';
import { getRoutineTitle } from '@/copy/routine';
import { combinePartitions } from '@/hooks/combinePartitions';
import { usePartitions } from '@/hooks/usePartitions';
import { useDatabase } from '@/providers/session';
import { SPACING } from '@/theme';

import { HistoryPlaceholder } from '../HistoryPlaceholder';

const ARTWORK_SIZE = 36;
const STATUS_LABELS = { complete: 'Done', open: 'Started' } as const;

interface EntryProps {
  artwork: ReactNode;
  title: string;
  description: string;
  children?: ReactNode;
}

function Entry({ artwork, title, description, children }: EntryProps): ReactElement {
  return (
    <Stack gap="md" style={styles.entry}>
      <Row accessible gap="md">
        {artwork}
        <Stack isFlexible>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="small" color="textSecondary">
            {description}
          </Text>
        </Stack>
      </Row>
      {children}
    </Stack>
  );
}

function StepBadge({ step }: { step: StepLog }): ReactElement {
  return step.status === 'done' ? (
    <Badge label={getStepTitle(step)} tone="success" icon="checkmark" />
  ) : (
    <Badge label={`${getStepTitle(step)} skipped`} icon="remove" />
  );
}

function RoutineEntry({ period, log }: { period: Period; log?: RoutineLog }): ReactElement {
  return (
    <Entry
      artwork={<PeriodArtwork period={period} size={ARTWORK_SIZE} />}
      title={getRoutineTitle(period)}
      description={log ? STATUS_LABELS[log.status] : 'Nothing logged'}
    >
      {log && (
        <Row gap="sm" isWrapping>
          {log.steps.map((step) => (
            <StepBadge key={step.stepType} step={step} />
          ))}
        </Row>
      )}
    </Entry>
  );
}

function CheckInEntry({ checkIn }: { checkIn?: CheckIn }): ReactElement {
  const artwork = checkIn ? (
    <FeelFace feelScore={checkIn.feelScore} size={ARTWORK_SIZE} />
  ) : (
    <IconTile name="create-outline" tone="neutral" size={ARTWORK_SIZE} />
  );
  return (
    <Entry
      artwork={artwork}
      title="Check-in"
      description={checkIn ? formatCheckIn(checkIn) : 'Nothing logged'}
    >
      {checkIn && checkIn.note !== '' && <Text variant="callout">{checkIn.note}</Text>}
    </Entry>
  );
}

/** The steps and the check-in that were logged on `date`. */
export function DaySheet({ date, onClose }: { date: LocalDate; onClose(): void }): ReactElement {
  const { activity } = useDatabase();
  const logs = usePartitions(activity.routineLogs, [getMonth(date)]);
  const checkIns = usePartitions(activity.checkIns, [getMonth(date)]);
  const history = combinePartitions(logs, checkIns);
  return (
    <Sheet title={formatDate(date, 'weekdayLong')} onClose={onClose}>
      {history.status === 'ready' ? (
        <ListGroup>
          {PERIODS.map((period) => (
            <RoutineEntry
              key={period}
              period={period}
              log={logs.items.find((log) => log.date === date && log.period === period)}
            />
          ))}
          <CheckInEntry checkIn={checkIns.items.find((checkIn) => checkIn.date === date)} />
        </ListGroup>
      ) : (
        <HistoryPlaceholder history={history} height={300} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ entry: { paddingVertical: SPACING.lg } });
