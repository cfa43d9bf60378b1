import type { IconName } from '@/components/Icon';
import type { Widgets } from '@/services/widgets/Widgets';

interface Instructions {
  homeScreen: string;
  voiceTitle: string;
  phrases: { icon: IconName; text: string }[];
  voiceNote: string;
}

/** The phrases are declared in plugins/BasinIntents.swift and plugins/withAndroidShortcuts.ts. */
export const INSTRUCTIONS: Record<Widgets['platform'], Instructions> = {
  ios: {
    homeScreen:
      'Touch and hold the Home Screen, tap Edit, then Add Widget, and choose Basin. A tap opens your next routine.',
    voiceTitle: 'Say to Siri',
    phrases: [
      { icon: 'sunny', text: 'Log my morning routine in Basin' },
      { icon: 'moon', text: 'Log my evening routine in Basin' },
      { icon: 'flame', text: "What's my streak in Basin" },
    ],
    voiceNote: 'Nothing to set up, and Basin stays closed. All three are in the Shortcuts app too.',
  },
  android: {
    homeScreen:
      'Touch and hold the Home screen, tap Widgets, and drag Basin into place. A tap opens your next routine.',
    voiceTitle: 'Say to Google Assistant',
    phrases: [
      { icon: 'sunny', text: 'Open morning log in Basin' },
      { icon: 'moon', text: 'Open evening log in Basin' },
      { icon: 'flame', text: 'Open my streak in Basin' },
    ],
    voiceNote:
      'Or touch and hold the Basin icon for the same shortcuts. Basin asks before it logs a routine.',
  },
};
