import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Row } from '@/components/Stack';

interface PaywallLinksProps {
  isRestoring: boolean;
  isBusy: boolean;
  onRestore(): void;
}

export function PaywallLinks({ isRestoring, isBusy, onRestore }: PaywallLinksProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Row justify="center" isWrapping>
      <Button
        label="Restore"
        variant="text"
        isCompact
        isLoading={isRestoring}
        isBusy={isBusy}
        onPress={onRestore}
      />
      <Button label="Terms" variant="text" isCompact onPress={() => navigation.navigate('Terms')} />
      <Button
        label="Privacy"
        variant="text"
        isCompact
        onPress={() => navigation.navigate('Privacy')}
      />
    </Row>
  );
}
