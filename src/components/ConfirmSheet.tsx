import type { ReactElement, ReactNode } from 'react';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { Stack } from './Stack';
import { Text } from './Text';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm(): void;
  onCancel(): void;
  children?: ReactNode;
}

export function ConfirmSheet(props: ConfirmSheetProps): ReactElement {
  return (
    <Sheet title={props.title} onClose={props.onCancel}>
      <Text variant="callout" color="textSecondary">
        {props.message}
      </Text>
      {props.children}
      <Stack gap="xs">
        <Button
          label={props.confirmLabel}
          variant={props.isDestructive ? 'danger' : 'primary'}
          isLoading={props.isLoading}
          onPress={props.onConfirm}
        />
        <Button label={props.cancelLabel ?? 'Cancel'} variant="text" onPress={props.onCancel} />
      </Stack>
    </Sheet>
  );
}
