import type { ReactElement } from 'react';

import { DAILY_SKIN_SCAN_LIMIT } from '@domain/contracts/analyzeSkin';
import { DAILY_MESSAGE_LIMIT } from '@domain/contracts/coachReply';
import { DAILY_LABEL_RECOGNITION_LIMIT } from '@domain/contracts/recognizeLabel';

import { ScreenHeading } from '@/components/Heading';
import { NavigationBar } from '@/components/NavigationBar';
import { Screen } from '@/components/Screen';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';

const TERMS: Record<string, string> = {
  'Not medical advice':
    'Basin gives general skincare guidance for adults. It does not diagnose or treat anything, and no clinician has reviewed it. See a doctor about anything painful, spreading or changing, and ask your prescriber before adding a product to a prescribed treatment.',
  Products:
    'Picks are independent: no brand pays to appear. Prices are approximate US prices and formulas change, so read the label and test anything new on a small patch first. Outside the US, adapalene may need a prescription.',
  'Your subscription':
    'Pro is billed by the App Store or Google Play. It renews at the price shown unless you cancel in your store settings at least 24 hours before the period ends. A free trial becomes a paid plan in the same way, and the store handles refunds.',
  'If Pro ends':
    'Everything you have saved stays yours to view and delete. Deleting the app or your data does not cancel a subscription.',
  'Fair use': `Each day, Pro includes up to ${DAILY_SKIN_SCAN_LIMIT} skin scans, ${DAILY_MESSAGE_LIMIT} coach messages and ${DAILY_LABEL_RECOGNITION_LIMIT} label photos. Scan only your own face.`,
};

export function TermsScreen(): ReactElement {
  return (
    <Screen header={<NavigationBar />}>
      <ScreenHeading title="Terms" description="What you can expect from Basin, in plain words." />
      {Object.entries(TERMS).map(([title, text]) => (
        <Stack key={title} gap="sm">
          <Text role="heading" variant="cardTitle">
            {title}
          </Text>
          <Text variant="callout" color="textSecondary">
            {text}
          </Text>
        </Stack>
      ))}
    </Screen>
  );
}
