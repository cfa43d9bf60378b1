import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { FREE_ENTITLEMENT } from '@domain/entitlement/entitlement';
import { getRoutineDate } from '@domain/time/zonedTime';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { ScreenHeading, Section } from '@/components/Heading';
import { ListGroup, ListRow } from '@/components/List';
import { Screen } from '@/components/Screen';
import { Row } from '@/components/Stack';
import { Toggle } from '@/components/Toggle';
import { openDatabase } from '@/store/database';
import { KEY_PREFIX } from '@/store/persistence/entryStorage';

import { seedSkinScans } from '../seed/seedScans';
import { seedUser } from '../seed/seedUser';
import type { DevServices } from './devServices';
import { overrides } from './overrides';

const SWITCHES = [
  { flag: 'isOffline', label: 'Offline' },
  { flag: 'isCameraDenied', label: 'Camera denied' },
  { flag: 'areNotificationsDenied', label: 'Notifications denied' },
] as const;

/** Moves the quiz `dayCount` days into the past, with the same answers, and logs the days since. */
async function seedDays(services: DevServices, dayCount: number): Promise<void> {
  const profile = (await openDatabase(services)).profile.regimen.getState()?.profile;
  await services.storage.multiRemove([`${KEY_PREFIX}regimen`, `${KEY_PREFIX}regimenCopy`]);
  const database = await seedUser(services, { profile, historyDays: dayCount });
  await seedSkinScans(services, database, dayCount);
}

export function DevMenu({
  services,
  onClose,
}: {
  services: DevServices;
  onClose(): void;
}): ReactElement {
  const { billing, clock } = services;
  const values = useStore(overrides);
  const [status, setStatus] = useState({
    isRunning: false,
    message: 'Changes apply when the app launches again.',
  });

  const moveDate = (dayCount: number): unknown =>
    overrides.setState({ dayOffset: values.dayOffset + dayCount });
  const actionsBySection: Record<string, Record<string, () => unknown>> = {
    Subscription: {
      'Grant Pro': billing.grantPro,
      'Remove Pro': () => billing.setEntitlement(FREE_ENTITLEMENT),
    },
    [`Date: ${getRoutineDate(clock.getNow())}`]: {
      '+1 day': () => moveDate(1),
      '+4 days': () => moveDate(4),
      '+7 days': () => moveDate(7),
      'Real date': () => moveDate(-values.dayOffset),
    },
    History: {
      'Seed 7 days': () => seedDays(services, 7),
      'Seed 90 days': () => seedDays(services, 90),
    },
  };

  async function runAction(label: string, action: () => unknown): Promise<void> {
    setStatus({ isRunning: true, message: `${label}: running` });
    try {
      await action();
      setStatus({ isRunning: false, message: `${label}: done` });
    } catch (error) {
      setStatus({ isRunning: false, message: `${label}: ${String(error)}` });
    }
  }

  return (
    <Screen
      footer={
        <Button label="Launch Basin" variant="ink" isLoading={status.isRunning} onPress={onClose} />
      }
    >
      <ScreenHeading title="Dev menu" description={status.message} />
      <ListGroup>
        {SWITCHES.map(({ flag, label }) => (
          <ListRow
            key={flag}
            label={label}
            trailing={
              <Toggle
                accessibilityLabel={label}
                isOn={values[flag]}
                onChange={(isOn) => overrides.setState({ [flag]: isOn })}
              />
            }
          />
        ))}
      </ListGroup>
      {Object.entries(actionsBySection).map(([title, actions]) => (
        <Section key={title} title={title}>
          <Row gap="sm" isWrapping>
            {Object.entries(actions).map(([label, action]) => (
              <Chip
                key={label}
                label={label}
                isDisabled={status.isRunning}
                onPress={() => void runAction(label, action)}
              />
            ))}
          </Row>
        </Section>
      ))}
    </Screen>
  );
}
