import type { ReactElement } from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Text, type TextProps } from './Text';

/** The error beside an input. */
export function ErrorText({ message, ...props }: TextProps & { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <Text role="alert" variant="small" color="dangerText" {...props}>
      {message}
    </Text>
  );
}
