import { useState, type ReactElement } from 'react';

import type { SkinAnswers } from '@domain/profile/profile';
import { planRoutines } from '@domain/routine/planRoutines';
import { diffRoutinePlans } from '@domain/routine/routineDiff';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { RoutineDiff } from '@/components/routine/RoutineDiff';
import { useRegimen } from '@/hooks/useRegimen';
import { getRoutinePlans } from '@/store/profileStore';

interface RoutineChangeSheetProps {
  answers: SkinAnswers;
  isSaving: boolean;
  onConfirm(): void;
  onCancel(): void;
}

export function RoutineChangeSheet({
  answers,
  isSaving,
  ...handlers
}: RoutineChangeSheetProps): ReactElement {
  const regimen = useRegimen();
  const [changes] = useState(() =>
    diffRoutinePlans(getRoutinePlans(regimen), planRoutines(answers)),
  );
  const stepsSentence = changes.length > 0 ? 'These steps change.' : 'Your steps stay the same.';
  return (
    <ConfirmSheet
      title="Update your routines?"
      message={`${stepsSentence} Advice and product picks follow your new answers. Your streak and history are kept.`}
      confirmLabel="Update routines"
      isLoading={isSaving}
      {...handlers}
    >
      {changes.length > 0 && <RoutineDiff changes={changes} />}
    </ConfirmSheet>
  );
}
