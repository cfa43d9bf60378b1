import { useEffect, useState, type ReactElement } from 'react';

import { skinAnswersSchema } from '@domain/profile/profile';

import { Illustration } from '@/components/artwork/Illustration';
import { Button } from '@/components/Button';
import { ScreenHeading } from '@/components/Heading';
import { NavigationBar } from '@/components/NavigationBar';
import { BudgetPicker } from '@/components/profile/BudgetPicker';
import { ConcernPicker } from '@/components/profile/ConcernPicker';
import { ReminderTimeCard } from '@/components/profile/ReminderTimeCard';
import { SkinTypePicker } from '@/components/profile/SkinTypePicker';
import { TonePicker } from '@/components/profile/TonePicker';
import { ProgressBar } from '@/components/ProgressBar';
import { Reveal } from '@/components/Reveal';
import { saveOrReport } from '@/components/saveOrReport';
import { Screen } from '@/components/Screen';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useTapGuard } from '@/hooks/useTapGuard';
import type { ScreenProps } from '@/navigation/routes';
import { useServices } from '@/providers/services';
import { useDatabase } from '@/providers/session';
import type { ProfileFields } from '@/store/profileStore';
import { SPACING } from '@/theme';

import { QUESTIONS } from './questions';

type Draft = Partial<ProfileFields> & Pick<ProfileFields, 'concerns' | 'amReminder' | 'pmReminder'>;

const INITIAL_DRAFT: Draft = { concerns: [], amReminder: '07:30', pmReminder: '21:30' };

export function QuizScreen({ navigation }: ScreenProps<'Quiz'>): ReactElement {
  const { reminders } = useServices();
  const database = useDatabase();
  const isShortWindow = useIsShortWindow();
  const { isBusy, runGuarded } = useTapGuard();
  const [questionIndex, setQuestionIndex] = useState(0);
  const [draft, setDraft] = useState(INITIAL_DRAFT);
  const question = QUESTIONS[questionIndex] ?? QUESTIONS[0];

  const updateDraft = (fields: Partial<Draft>): void => setDraft({ ...draft, ...fields });
  const goBack = (): void =>
    questionIndex === 0 ? navigation.goBack() : setQuestionIndex(questionIndex - 1);
  useAndroidBack(goBack);
  useAnnouncement(question.title);
  // iOS's back swipe would leave the quiz and discard the answers.
  useEffect(
    () => navigation.setOptions({ gestureEnabled: questionIndex === 0 }),
    [navigation, questionIndex],
  );

  function submitAnswer(fields: Partial<Draft>): void {
    void runGuarded(() => {
      updateDraft(fields);
      setQuestionIndex(questionIndex + 1);
    });
  }

  function submitQuiz(shouldRemind: boolean): void {
    void runGuarded(async () => {
      if (shouldRemind) await reminders.requestPermission().catch(() => undefined);
      else
        await saveOrReport(
          database.habit.update((state) => ({
            ...state,
            isReminderEnabled: { AM: false, PM: false },
          })),
        );
      await saveOrReport(
        database.profile.saveProfile({ ...draft, ...skinAnswersSchema.parse(draft) }),
      );
    });
  }

  const inputs = {
    skinType: (
      <SkinTypePicker value={draft.skinType} onChange={(skinType) => submitAnswer({ skinType })} />
    ),
    skinTone: (
      <TonePicker value={draft.monkTone} onChange={(monkTone) => submitAnswer({ monkTone })} />
    ),
    concerns: (
      <ConcernPicker value={draft.concerns} onChange={(concerns) => updateDraft({ concerns })} />
    ),
    budget: <BudgetPicker value={draft.budget} onChange={(budget) => submitAnswer({ budget })} />,
    reminder: (
      <Stack gap="md">
        <ReminderTimeCard
          period="AM"
          value={draft.amReminder}
          onChange={(amReminder) => updateDraft({ amReminder })}
        />
        <ReminderTimeCard
          period="PM"
          value={draft.pmReminder}
          onChange={(pmReminder) => updateDraft({ pmReminder })}
        />
      </Stack>
    ),
  };

  const footers: Partial<Record<keyof typeof inputs, ReactElement>> = {
    concerns: (
      <Button
        label={draft.concerns.length > 0 ? 'Continue' : 'Nothing in particular'}
        variant="ink"
        isBusy={isBusy}
        onPress={() => submitAnswer({})}
      />
    ),
    reminder: (
      <>
        <Button label="Build my routines" isBusy={isBusy} onPress={() => submitQuiz(true)} />
        <Button
          label="Continue without reminders"
          variant="text"
          isBusy={isBusy}
          onPress={() => submitQuiz(false)}
        />
      </>
    ),
  };

  const position = `${questionIndex + 1} of ${QUESTIONS.length}`;
  const header = (
    <NavigationBar
      onExit={goBack}
      trailing={
        <Text variant="smallStrong" color="textSecondary">
          {position}
        </Text>
      }
    >
      <ProgressBar
        accessibilityLabel={`Question ${position}`}
        fraction={(questionIndex + 1) / QUESTIONS.length}
        height={4}
      />
    </NavigationBar>
  );

  return (
    <Screen pageKey={question.id} header={header} footer={footers[question.id]}>
      <Reveal style={{ gap: SPACING.lg }}>
        {!isShortWindow && (
          <Stack align="center">
            <Illustration name={question.id} size={84} />
          </Stack>
        )}
        <ScreenHeading title={question.title} description={question.reason} align="center" />
      </Reveal>
      <Reveal index={1} style={{ pointerEvents: isBusy ? 'none' : 'auto' }}>
        {inputs[question.id]}
      </Reveal>
    </Screen>
  );
}
