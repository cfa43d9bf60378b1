import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { ScreenHeading, Section } from '@/components/Heading';
import { ListGroup, ListRow } from '@/components/List';
import { NavigationBar } from '@/components/NavigationBar';
import { saveOrReport } from '@/components/saveOrReport';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { Toggle } from '@/components/Toggle';
import type { ScreenProps } from '@/navigation/routes';
import { useServices } from '@/providers/services';
import { useDatabase } from '@/providers/session';

import { DeleteDataSheet } from './DeleteDataSheet';
import { ProfileCard } from './ProfileCard';
import { SubscriptionSection } from './SubscriptionSection';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { system } = useServices();
  const { settings } = useDatabase();
  const { isHapticsEnabled } = useStore(settings.state);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const setHapticsEnabled = (isOn: boolean): void =>
    void saveOrReport(settings.update((current) => ({ ...current, isHapticsEnabled: isOn })));
  return (
    <Screen header={<NavigationBar />}>
      <ScreenHeading title="Settings" />
      <ProfileCard onPress={() => navigation.navigate('EditProfile')} />
      <SubscriptionSection />
      <Section title="Preferences">
        <ListGroup>
          <ListRow
            icon="notifications-outline"
            label="Reminders"
            onPress={() => navigation.navigate('ReminderSettings')}
          />
          <ListRow
            icon="apps-outline"
            label="Widgets and voice"
            onPress={() => navigation.navigate('WidgetHelp')}
          />
          <ListRow
            icon="pulse-outline"
            label="Haptics"
            trailing={
              <Toggle
                accessibilityLabel="Haptics"
                isOn={isHapticsEnabled}
                onChange={setHapticsEnabled}
              />
            }
          />
        </ListGroup>
      </Section>
      <Section title="About">
        <ListGroup>
          <ListRow
            icon="shield-checkmark-outline"
            label="Privacy"
            onPress={() => navigation.navigate('Privacy')}
          />
          <ListRow
            icon="document-text-outline"
            label="Terms"
            onPress={() => navigation.navigate('Terms')}
          />
          <ListRow
            icon="ribbon-outline"
            label="Credits"
            onPress={() => navigation.navigate('Credits')}
          />
        </ListGroup>
      </Section>
      <ListGroup>
        <ListRow
          icon="trash-outline"
          tone="danger"
          label="Delete all data"
          onPress={() => setIsConfirmingDeletion(true)}
        />
      </ListGroup>
      <Text
        variant="caption"
        color="textSecondary"
        align="center"
      >{`Basin ${system.appVersion}`}</Text>
      {isConfirmingDeletion && <DeleteDataSheet onCancel={() => setIsConfirmingDeletion(false)} />}
    </Screen>
  );
}
