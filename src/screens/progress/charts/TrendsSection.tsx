import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { listRoutineChangeDates, selectDailyPoints } from '@domain/progress/scoreSeries';
import { addDays, listMonths } from '@domain/time/localDate';

import { Section } from '@/components/Heading';
import { SegmentedControl } from '@/components/SegmentedControl';
import { combinePartitions } from '@/hooks/combinePartitions';
import { usePartitions } from '@/hooks/usePartitions';
import { useRegimen } from '@/hooks/useRegimen';
import { useToday } from '@/providers/NowProvider';
import { useDatabase } from '@/providers/session';
import { listScanSummaries } from '@/store/schemas/skinScan';

import { HistoryPlaceholder } from '../HistoryPlaceholder';
import { FeelChartCard } from './FeelChartCard';
import { SkinScoreCard } from './SkinScoreCard';

const SHORT_RANGE_DAYS = 30;
const LONG_RANGE_DAYS = 90;
const RANGE_OPTIONS = [SHORT_RANGE_DAYS, LONG_RANGE_DAYS].map((value) => ({
  value,
  label: `${value} days`,
}));

export function TrendsSection(): ReactElement {
  const { activity, skinScans, profile } = useDatabase();
  const { routines } = useRegimen();
  const today = useToday();
  const [dayCount, setDayCount] = useState(SHORT_RANGE_DAYS);
  const range = { startDate: addDays(today, 1 - dayCount), endDate: today };
  const months = listMonths(range.startDate, today);
  const hasCheckIns = useStore(activity.checkIns.state).partitionIds.length > 0;
  const hasScans = useStore(skinScans.state).partitionIds.length > 0;
  const checkIns = usePartitions(activity.checkIns, months);
  const scans = usePartitions(skinScans, months);
  const retiredRoutines = usePartitions(profile.retiredRoutines, months);
  const history = combinePartitions(checkIns, scans, retiredRoutines);

  const changeDates = listRoutineChangeDates(
    [...retiredRoutines.items, routines.AM, routines.PM],
    range,
  );
  const feelPoints = checkIns.items.map(({ date, feelScore }) => ({ date, value: feelScore }));
  const scorePoints = listScanSummaries(scans.items).map(({ date, overall }) => ({
    date,
    value: overall,
  }));
  const shared = { range, changeDates };

  return (
    <Section title="Trends">
      {(hasCheckIns || hasScans) && (
        <SegmentedControl
          accessibilityLabel="Chart range"
          options={RANGE_OPTIONS}
          value={dayCount}
          onChange={setDayCount}
        />
      )}
      {history.status === 'ready' ? (
        <>
          <FeelChartCard {...shared} points={selectDailyPoints(feelPoints, range)} />
          <SkinScoreCard {...shared} points={selectDailyPoints(scorePoints, range)} />
        </>
      ) : (
        <HistoryPlaceholder history={history} height={320} />
      )}
    </Section>
  );
}
