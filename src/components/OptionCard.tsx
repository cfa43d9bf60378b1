import type { ReactElement } from 'react';

import { createThemedStyles, RADIUS, SPACING } from '@/theme';

import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface OptionCardProps extends TouchableProps {
  isSelected: boolean;
}

/** A selectable card. As a radio button, its default role, it ends with an indicator. */
export function OptionCard({
  role = 'radio',
  isSelected,
  children,
  style,
  ...props
}: OptionCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      style={[styles.card, isSelected && styles.selected, style]}
      {...props}
    >
      {children}
      {role === 'radio' && (
        <Icon
          name={isSelected ? 'radio-button-on' : 'radio-button-off'}
          size={24}
          color={isSelected ? 'accent' : 'borderStrong'}
        />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 14,
    borderRadius: RADIUS.lg,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
