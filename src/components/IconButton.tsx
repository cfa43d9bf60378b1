import type { ReactElement } from 'react';

import { createThemedStyles, RADIUS } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
}

export function IconButton({ icon, style, ...props }: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable haptic="button" pressedScale={0.92} style={[styles.button, style]} {...props}>
      <Icon name={icon} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
