import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { SPACING } from '@/theme';

import { Illustration, type IllustrationName } from './artwork/Illustration';
import { Reveal } from './Reveal';
import { Stack } from './Stack';
import { Text } from './Text';

interface StatusMessageProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  /** The smaller form, for use inside a card. */
  isCompact?: boolean;
  /** The actions below the message. */
  children?: ReactNode;
}

/** An empty, waiting or error state. It says what happened and what to do next. */
export function StatusMessage({
  illustration,
  title,
  message,
  isCompact,
  children,
}: StatusMessageProps): ReactElement {
  const fullSize = useIsShortWindow() ? 104 : 152;
  useAnnouncement(isCompact ? null : `${title} ${message}`);
  return (
    <Reveal style={isCompact ? styles.compact : styles.full}>
      <Stack align="center">
        <Illustration name={illustration} size={isCompact ? 88 : fullSize} />
      </Stack>
      <Stack gap="sm">
        <Text role="heading" variant={isCompact ? 'cardTitle' : 'title'} align="center">
          {title}
        </Text>
        <Text variant={isCompact ? 'small' : 'body'} color="textSecondary" align="center">
          {message}
        </Text>
      </Stack>
      {children}
    </Reveal>
  );
}

const styles = StyleSheet.create({
  full: { gap: SPACING.xl },
  compact: { gap: SPACING.md },
});
