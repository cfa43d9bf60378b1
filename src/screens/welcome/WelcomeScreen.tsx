import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAccountConnection } from '@/api/useAccountConnection';
import { BrandDial } from '@/components/artwork/BrandDial';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Reveal } from '@/components/Reveal';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import type { ScreenProps } from '@/navigation/routes';
import { useDatabase } from '@/providers/session';
import { createThemedStyles, SPACING } from '@/theme';

import { ProfileLostScreen } from './ProfileLostScreen';

/** Today without a profile. */
export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const styles = useStyles();
  const { isProfileLost } = useDatabase();
  const isDeletionPending = useAccountConnection().failureCount > 0;
  const isShort = useIsShortWindow();
  const openQuiz = (): void => navigation.navigate('Quiz');

  if (isProfileLost) return <ProfileLostScreen onContinue={openQuiz} />;
  return (
    <Screen
      isCentered
      footer={
        <>
          <Button label="Take the quiz" variant="ink" onPress={openQuiz} />
          <Text variant="caption" color="textSecondary" align="center" style={styles.caption}>
            Five questions. No account, no email.
          </Text>
        </>
      }
    >
      {isDeletionPending && (
        <Notice
          tone="accent"
          icon="cloud-offline"
          title="This phone is wiped"
          message="Your photos and account will be deleted from our servers as soon as we can reach them. Keep Basin installed until this note goes."
        />
      )}
      <Reveal>
        <BrandDial size={isShort || isDeletionPending ? 96 : 168} />
      </Reveal>
      <Reveal index={1} style={styles.text}>
        <Text variant="label" color="textSecondary">
          Basin · Skincare for men
        </Text>
        <Text role="heading" variant={isShort ? 'title' : 'hero'}>
          {'Good skin,\nin three minutes.'}
        </Text>
        <View style={styles.rule} />
        <Text color="textSecondary">
          A morning and an evening routine built for your skin, with the reason for every step.
        </Text>
      </Reveal>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  text: { gap: SPACING.lg },
  rule: { width: 64, height: 2, backgroundColor: colors.text },
  caption: { paddingTop: SPACING.sm },
}));
