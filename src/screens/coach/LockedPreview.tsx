import type { ReactElement } from 'react';

import type { CoachContext } from '@/api/useCoachReply';
import { ProBadge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Section } from '@/components/Heading';
import { Reveal } from '@/components/Reveal';
import { ScreenFrame } from '@/components/Screen';
import { useProAccess } from '@/hooks/useProAccess';

import { ContextCard } from './ContextCard';
import { Dock } from './Dock';
import { IntroPage } from './IntroPage';
import { QuestionBubble, ReplyCard } from './MessageCards';

const EXAMPLE_QUESTION = 'I get razor burn on my neck. What should I use after shaving?';

/** The opening of the coach's reply to EXAMPLE_QUESTION. */
const EXAMPLE_REPLY = {
  text: 'Choose an alcohol-free balm with glycerin, aloe or ceramides, and a shaving cream without menthol.',
  topicId: 'razor_burn',
};

interface LockedPreviewProps {
  context: CoachContext;
  onOpenAbout(): void;
}

export function LockedPreview({ context, onOpenAbout }: LockedPreviewProps): ReactElement {
  const { isChecking, runWithPro } = useProAccess();
  return (
    <ScreenFrame>
      <IntroPage onOpenAbout={onOpenAbout}>
        <Reveal>
          <Section title="An example" trailing={<ProBadge />}>
            <QuestionBubble text={EXAMPLE_QUESTION} />
            <ReplyCard reply={EXAMPLE_REPLY} />
          </Section>
        </Reveal>
        <Reveal index={1}>
          <ContextCard context={context} />
        </Reveal>
      </IntroPage>
      <Dock>
        <Button
          label="Unlock the coach"
          isLoading={isChecking}
          onPress={() => void runWithPro('coach')}
        />
      </Dock>
    </ScreenFrame>
  );
}
