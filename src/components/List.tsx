import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING, type Tone } from '@/theme';

import { Card } from './Card';
import { Divider } from './Divider';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A bordered card with a divider between its rows. */
export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card variant="flat" style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

export interface ListRowProps {
  label: string;
  description?: string;
  icon?: IconName;
  tone?: Tone;
  trailing?: ReactNode;
  onPress?(): void;
}

export function ListRow({
  label,
  description,
  icon,
  tone,
  trailing,
  onPress,
}: ListRowProps): ReactElement {
  const content = (
    <Row gap="md" style={styles.row}>
      {icon && <IconTile name={icon} tone={tone} size={36} />}
      <Stack isFlexible style={styles.text}>
        <Text variant="calloutStrong" color={tone === 'danger' ? 'dangerText' : 'text'}>
          {label}
        </Text>
        {description && (
          <Text variant="small" color="textSecondary">
            {description}
          </Text>
        )}
      </Stack>
      {trailing}
      {onPress && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </Row>
  );
  if (!onPress) return content;
  return (
    <Touchable
      accessibilityLabel={description ? `${label}. ${description}` : label}
      onPress={onPress}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  group: { paddingVertical: 2, paddingHorizontal: SPACING.lg, gap: 0 },
  row: { minHeight: 56, paddingVertical: SPACING.md },
  text: { gap: 2 },
});
