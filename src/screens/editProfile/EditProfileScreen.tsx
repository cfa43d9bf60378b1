import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';

import { getSkinAnswers, type SkinAnswers } from '@domain/profile/profile';

import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { ScreenHeading, Section } from '@/components/Heading';
import { NavigationBar } from '@/components/NavigationBar';
import { BudgetPicker } from '@/components/profile/BudgetPicker';
import { ConcernPicker } from '@/components/profile/ConcernPicker';
import { FacialHairPicker } from '@/components/profile/FacialHairPicker';
import { SkinTypePicker } from '@/components/profile/SkinTypePicker';
import { TonePicker } from '@/components/profile/TonePicker';
import { saveOrReport } from '@/components/saveOrReport';
import { Screen } from '@/components/Screen';
import { showToast } from '@/components/Toast';
import { useRegimen } from '@/hooks/useRegimen';
import { useTapGuard } from '@/hooks/useTapGuard';
import type { ScreenProps } from '@/navigation/routes';
import { useDatabase } from '@/providers/session';

import { RoutineChangeSheet } from './RoutineChangeSheet';

function haveSameQuizAnswers(first: SkinAnswers, second: SkinAnswers): boolean {
  return (
    first.skinType === second.skinType &&
    first.monkTone === second.monkTone &&
    first.budget === second.budget &&
    first.concerns.join() === second.concerns.join()
  );
}

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>): ReactElement {
  const database = useDatabase();
  const { profile } = useRegimen();
  const { isBusy, runGuarded } = useTapGuard();
  const [draft, setDraft] = useState(() => getSkinAnswers(profile));
  const [stage, setStage] = useState<'editing' | 'confirming' | 'saved'>('editing');
  const [exitAction, setExitAction] = useState<NavigationAction | null>(null);
  const updateDraft = (fields: Partial<SkinAnswers>): void => setDraft({ ...draft, ...fields });
  const needsNewRoutines = !haveSameQuizAnswers(draft, profile);
  const isChanged = needsNewRoutines || draft.facialHair !== profile.facialHair;

  usePreventRemove(isChanged, ({ data }) => setExitAction(data.action));
  useEffect(() => {
    if (stage === 'saved') navigation.goBack();
  }, [navigation, stage]);

  function saveDraft(): void {
    void runGuarded(async () => {
      const write = needsNewRoutines
        ? database.profile.saveProfile({ ...profile, ...draft })
        : database.profile.updatePreferences({ facialHair: draft.facialHair });
      if (!(await saveOrReport(write))) return;
      showToast('Your routines are updated.');
      setStage('saved');
    });
  }

  return (
    <Screen
      header={<NavigationBar />}
      footer={
        <Button
          label="Save changes"
          isDisabled={!isChanged}
          onPress={needsNewRoutines ? () => setStage('confirming') : saveDraft}
        />
      }
    >
      <ScreenHeading
        title="Your skin"
        description="Skin changes with the seasons. Update your answers and your routines follow."
      />
      <Section title="Skin type">
        <SkinTypePicker value={draft.skinType} onChange={(skinType) => updateDraft({ skinType })} />
      </Section>
      <Section title="Skin tone">
        <TonePicker value={draft.monkTone} onChange={(monkTone) => updateDraft({ monkTone })} />
      </Section>
      <Section title="Concerns">
        <ConcernPicker value={draft.concerns} onChange={(concerns) => updateDraft({ concerns })} />
      </Section>
      <Section title="Budget">
        <BudgetPicker value={draft.budget} onChange={(budget) => updateDraft({ budget })} />
      </Section>
      <Section title="Facial hair">
        <FacialHairPicker
          value={draft.facialHair}
          onChange={(facialHair) => updateDraft({ facialHair })}
        />
      </Section>
      {stage === 'confirming' && (
        <RoutineChangeSheet
          answers={draft}
          isSaving={isBusy}
          onConfirm={saveDraft}
          onCancel={() => setStage('editing')}
        />
      )}
      {exitAction && (
        <ConfirmSheet
          title="Discard your changes?"
          message="Your routines will stay as they are."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          isDestructive
          onConfirm={() => navigation.dispatch(exitAction)}
          onCancel={() => setExitAction(null)}
        />
      )}
    </Screen>
  );
}
