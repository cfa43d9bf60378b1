import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { formatCount } from '@domain/text/phrases';
import { getWeekStart } from '@domain/time/localDate';

import { Illustration } from '@/components/artwork/Illustration';
import { ProBadge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { Reveal } from '@/components/Reveal';
import { useIsPro, useProAccess } from '@/hooks/useProAccess';
import { useQuizDate } from '@/hooks/useQuizDate';
import { useRegimen } from '@/hooks/useRegimen';
import { useWeeklyEvidence } from '@/hooks/useWeeklyEvidence';
import { useToday } from '@/providers/NowProvider';
import { useDatabase } from '@/providers/session';
import { getCurrentPlan } from '@/store/weeklyPlanState';

import { PROMPT_ARTWORK_SIZE, PromptCard } from './PromptCard';

function WeeklyPlanCard({ hasProposal }: { hasProposal: boolean }): ReactElement {
  const navigation = useNavigation();
  const isPro = useIsPro();
  const { runWithPro } = useProAccess();
  const { missingCheckInCount } = useWeeklyEvidence();
  const proDescription =
    hasProposal || missingCheckInCount === 0
      ? 'Ready to review'
      : `${formatCount(missingCheckInCount, 'more check-in')} needed`;
  const description = isPro ? proDescription : 'Adapts to your week';
  return (
    <Reveal index={3}>
      <PromptCard
        accessibilityLabel={`Weekly plan. ${description}${isPro ? '' : '. Pro'}`}
        artwork={<Illustration name="plan" size={PROMPT_ARTWORK_SIZE} />}
        title="Weekly plan"
        description={description}
        trailing={isPro ? <Icon name="chevron-forward" color="accentText" /> : <ProBadge />}
        onPress={() => void runWithPro('weeklyPlan', () => navigation.navigate('WeeklyPlan'))}
      />
    </Reveal>
  );
}

/** Shown from each Monday after the quiz until that week's plan is answered. */
export function WeeklyPlanPrompt(): ReactElement | null {
  const today = useToday();
  const isFirstWeek = useQuizDate() >= getWeekStart(today);
  const plan = getCurrentPlan(useStore(useDatabase().weeklyPlan.state), useRegimen(), today);
  const isAnswered = plan !== null && plan.state !== 'proposed';
  return isFirstWeek || isAnswered ? null : <WeeklyPlanCard hasProposal={plan !== null} />;
}
