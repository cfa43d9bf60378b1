import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PhotoStage } from '@/components/camera/PhotoStage';
import { ProgressBar } from '@/components/ProgressBar';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';

const STAGES = {
  uploading: {
    stepNumber: 1,
    title: 'Uploading your photo',
    message: "It's deleted from our server once it has been analysed.",
  },
  analysing: {
    stepNumber: 2,
    title: 'Analysing your skin',
    message: 'Looking at hydration, texture, clarity and evenness.',
  },
};

const STEP_COUNT = Object.keys(STAGES).length;

export type ScanStage = keyof typeof STAGES;

export function ScanProgress({
  stage,
  photoUri,
}: {
  stage: ScanStage;
  photoUri: string;
}): ReactElement {
  const { stepNumber, title, message } = STAGES[stage];
  return (
    <PhotoStage isScanning uri={photoUri} title={title} message={message}>
      <Stack gap="sm" style={styles.progress}>
        <ProgressBar
          accessibilityLabel="Scan progress"
          fraction={stepNumber / (STEP_COUNT + 1)}
          height={4}
        />
        <Text variant="label" color="textSecondary" align="center">
          Step {stepNumber} of {STEP_COUNT}
        </Text>
      </Stack>
    </PhotoStage>
  );
}

const styles = StyleSheet.create({ progress: { width: 180 } });
