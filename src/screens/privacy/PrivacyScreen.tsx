import type { ReactElement } from 'react';

import { Illustration } from '@/components/artwork/Illustration';
import { ScreenHeading, Section } from '@/components/Heading';
import type { IconName } from '@/components/Icon';
import { ListGroup, ListRow } from '@/components/List';
import { NavigationBar } from '@/components/NavigationBar';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';

const SECTIONS: Record<string, { icon: IconName; label: string; description: string }[]> = {
  'Kept on this phone': [
    {
      icon: 'person-outline',
      label: 'Profile and routines',
      description: 'Your answers, steps and own products.',
    },
    {
      icon: 'calendar-outline',
      label: 'History',
      description:
        'Your streak, check-ins, scan results, saved labels and chat. Check-in notes never leave the phone.',
    },
  ],
  'Sent for an answer, then dropped': [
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
  'Kept on our server': [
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
      description: 'Where the app failed and on what kind of phone. No account ID, text or photos.',
    },
  ],
};

export function PrivacyScreen(): ReactElement {
  return (
    <Screen header={<NavigationBar />}>
      <ScreenHeading
        title="Privacy"
        description="Basin never asks for your name or email, shows no ads and sells no data. Our server runs on Google Firebase."
        trailing={<Illustration name="privacy" size={72} />}
      />
      {Object.entries(SECTIONS).map(([title, rows]) => (
        <Section key={title} title={title}>
          <ListGroup>
            {rows.map((row) => (
              <ListRow key={row.label} {...row} />
            ))}
          </ListGroup>
        </Section>
      ))}
      <Notice
        icon="trash-outline"
        message="Delete all data, in Settings, erases your history, photos and account. We hold no copy of your history, so uninstalling Basin erases it too."
      />
    </Screen>
  );
}
