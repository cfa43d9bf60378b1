import type { ReactElement } from 'react';

import { createThemedStyles, RADIUS, SPACING } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'accessibilityLabel' | 'children'> {
  label: string;
  accessibilityLabel?: string;
  icon?: IconName;
  /** Set it for a chip whose `role` is checkbox or radio. */
  isSelected?: boolean;
}

export function Chip({
  label,
  accessibilityLabel = label,
  icon,
  isSelected,
  style,
  ...props
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'accentText' : 'text';
  const iconName = isSelected ? 'checkmark' : icon;
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-checked={isSelected}
      pressedScale={0.94}
      style={[
        styles.chip,
        isSelected && styles.selected,
        props.isDisabled && styles.disabled,
        style,
      ]}
      {...props}
    >
      {iconName && <Icon name={iconName} size={16} color={color} />}
      <Text variant="smallStrong" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  disabled: { opacity: 0.4 },
  label: { flexShrink: 1 },
}));
