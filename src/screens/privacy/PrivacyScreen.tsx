import type { ReactElement } from 'react';

import { Illustration } from '@/components/artwork/Illustration';
import { ScreenHeading } from '@/components/Heading';
import { ListSections, type ListSection } from '@/components/ListSections';
import { NavigationBar } from '@/components/NavigationBar';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';

const SECTIONS: ListSection[] = [
  {
    title: 'Kept on this phone',
    rows: [
      {
        icon: 'person-outline',
        label: 'Profile and routines',
        description: 'Your answers, steps and own products.',
      },
      {
        icon: 'calendar-outline',
        label: 'History',
        description:
          'Your streak, check-ins, scan results, saved labels and chat. Check-in notes are never sent to us.',
      },
    ],
  },
  {
    title: 'Sent for an answer, then dropped',
    rows: [
      {
        icon: 'scan-outline',
        label: 'Selfies',
        description: 'Deleted from our server as soon as they are analysed.',
      },
      {
        icon: 'document-text-outline',
        label: 'Labels',
        description: 'The photo and its text are read and rated, and never stored.',
      },
      {
        icon: 'chatbubble-outline',
        label: 'Coach and weekly plan',
        description:
          'Your question, profile, routines, recent scores and check-ins shape the reply, and are never stored.',
      },
    ],
  },
  {
    title: 'Kept on our server',
    rows: [
      {
        icon: 'key-outline',
        label: 'An anonymous account',
        description: 'A random ID, your subscription, and a count of your scans and messages.',
      },
      {
        icon: 'images-outline',
        label: 'Progress photos',
        description: 'Only those you choose to save, until you delete them.',
      },
      {
        icon: 'bug-outline',
        label: 'Crash reports',
        description:
          'Where the app failed, your phone model and system version, and a random installation ID. Not your account ID, text or photos.',
      },
    ],
  },
];

export function PrivacyScreen(): ReactElement {
  return (
    <Screen header={<NavigationBar />}>
      <ScreenHeading
        title="Privacy"
        description="Basin never asks for your name or email, shows no ads and sells no data. Our server runs on Google Firebase."
        trailing={<Illustration name="privacy" size={72} />}
      />
      <ListSections sections={SECTIONS} />
      <Notice
        icon="trash-outline"
        message="Delete all data, in Settings, erases your history, photos and account. We hold no copy of your history, so only your phone's own backup can bring it to a new phone."
      />
    </Screen>
  );
}
