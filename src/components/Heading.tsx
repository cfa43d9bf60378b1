import type { ReactElement, ReactNode } from 'react';

import { Row, Stack } from './Stack';
import { Text } from './Text';

interface ScreenHeadingProps {
  label?: string;
  title: string;
  description?: string;
  trailing?: ReactNode;
  align?: 'center';
}

/** The tracked label, serif sentence and secondary line that open a screen. */
export function ScreenHeading({
  label,
  title,
  description,
  trailing,
  align,
}: ScreenHeadingProps): ReactElement {
  return (
    <Stack gap="sm">
      <Row gap="md">
        <Stack gap="sm" isFlexible>
          {label && (
            <Text variant="label" color="textSecondary" align={align}>
              {label}
            </Text>
          )}
          <Text role="heading" variant="title" align={align}>
            {title}
          </Text>
        </Stack>
        {trailing}
      </Row>
      {description && (
        <Text variant="callout" color="textSecondary" align={align}>
          {description}
        </Text>
      )}
    </Stack>
  );
}

interface SectionProps {
  title: string;
  trailing?: ReactNode;
  children: ReactNode;
}

export function Section({ title, trailing, children }: SectionProps): ReactElement {
  return (
    <Stack gap="md">
      <Row gap="md" justify="space-between" isWrapping>
        <Text role="heading" variant="label" color="textSecondary">
          {title}
        </Text>
        {trailing}
      </Row>
      {children}
    </Stack>
  );
}
