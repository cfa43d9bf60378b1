import type { ReactElement } from 'react';

import { STOP_AFTER_MISSED_DAYS, TAPER_AFTER_MISSED_DAYS } from '@domain/reminders/planReminders';
import { PERIOD_LABELS, PERIODS, type Period } from '@domain/routine/routine';
import type { TimeOfDay } from '@domain/time/zonedTime';

import { Button } from '@/components/Button';
import { Divider } from '@/components/Divider';
import { ScreenHeading, Section } from '@/components/Heading';
import { ListGroup, ListRow } from '@/components/List';
import { NavigationBar } from '@/components/NavigationBar';
import { Notice } from '@/components/Notice';
import { ReminderTimeCard } from '@/components/profile/ReminderTimeCard';
import { saveOrReport } from '@/components/saveOrReport';
import { Screen } from '@/components/Screen';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Toggle } from '@/components/Toggle';
import { useReminderContext } from '@/hooks/useReminderContext';
import { useReminderPermission } from '@/hooks/useReminderPermission';
import { useServices } from '@/providers/services';
import { useDatabase } from '@/providers/session';

import { NextReminder } from './NextReminder';

const TIME_FIELDS = { AM: 'amReminder', PM: 'pmReminder' } as const;

function ReminderRules(): ReactElement {
  return (
    <Section title="They keep out of your way">
      <ListGroup>
        <ListRow
          icon="checkmark-done"
          label="Already done? No reminder"
          description="Finish a routine early and that reminder is skipped."
        />
        <ListRow
          icon="leaf-outline"
          label="Quieter when you're away"
          description={`One a day after ${TAPER_AFTER_MISSED_DAYS} days away. After ${STOP_AFTER_MISSED_DAYS}, none until you're back.`}
        />
      </ListGroup>
    </Section>
  );
}

export function ReminderSettingsScreen(): ReactElement {
  const { system } = useServices();
  const { habit, profile } = useDatabase();
  const { times, isEnabled } = useReminderContext();
  const { status, requestPermission } = useReminderPermission();
  const isDenied = status === 'denied';
  const needsPermission = status === 'undetermined' && (isEnabled.AM || isEnabled.PM);

  function saveTime(period: Period, time: TimeOfDay): void {
    void saveOrReport(profile.updatePreferences({ [TIME_FIELDS[period]]: time }));
  }

  async function saveIsEnabled(period: Period, isOn: boolean): Promise<void> {
    const write = habit.update((state) => ({
      ...state,
      isReminderEnabled: { ...state.isReminderEnabled, [period]: isOn },
    }));
    if ((await saveOrReport(write)) && isOn && status === 'undetermined') await requestPermission();
  }

  const footer = isDenied ? (
    <Button label="Open Settings" onPress={() => void system.openSettings()} />
  ) : (
    needsPermission && (
      <Button label="Allow notifications" onPress={() => void requestPermission()} />
    )
  );

  return (
    <Screen header={<NavigationBar />} footer={footer}>
      <ScreenHeading title="Reminders" description="Set them for when you're at the sink." />
      <Stack gap="md">
        {isDenied && (
          <Notice
            tone="warning"
            icon="notifications-off"
            title="Notifications are off for Basin"
            message="Turn them on in your phone's Settings to get reminders."
          />
        )}
        {needsPermission && (
          <Notice
            tone="accent"
            icon="notifications"
            message="Choose your times, then allow notifications so Basin can remind you."
          />
        )}
        {PERIODS.map((period) => (
          <ReminderTimeCard
            key={period}
            period={period}
            value={times[period]}
            isDisabled={isDenied}
            onChange={(time) => saveTime(period, time)}
          >
            <Divider />
            <Row gap="md" justify="space-between">
              <Text variant="calloutStrong" color={isDenied ? 'textSecondary' : 'text'}>
                Remind me
              </Text>
              <Toggle
                accessibilityLabel={`${PERIOD_LABELS[period]} reminder`}
                isOn={isEnabled[period] && !isDenied}
                isDisabled={isDenied}
                onChange={(isOn) => void saveIsEnabled(period, isOn)}
              />
            </Row>
          </ReminderTimeCard>
        ))}
      </Stack>
      {status === 'granted' && <NextReminder />}
      <ReminderRules />
    </Screen>
  );
}
