import type { ReactElement } from 'react';

import type { CoachContext } from '@/api/useCoachReply';
import { Section } from '@/components/Heading';
import { ListGroup, ListRow } from '@/components/List';
import { Reveal } from '@/components/Reveal';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';

import { ContextCard } from './ContextCard';
import { IntroPage } from './IntroPage';
import { listSuggestedQuestions } from './suggestedQuestions';

interface EmptyThreadProps {
  context: CoachContext;
  onAsk(question: string): void;
  onOpenAbout(): void;
}

export function EmptyThread({ context, onAsk, onOpenAbout }: EmptyThreadProps): ReactElement {
  // In a short window, the card would push the questions out of view.
  const isCardFirst = !useIsShortWindow();
  const card = (
    <Reveal>
      <ContextCard context={context} />
    </Reveal>
  );
  return (
    <IntroPage onOpenAbout={onOpenAbout}>
      {isCardFirst && card}
      <Reveal index={1}>
        <Section title="Try asking">
          <ListGroup>
            {listSuggestedQuestions(context).map(({ text, icon }) => (
              <ListRow key={text} icon={icon} label={text} onPress={() => onAsk(text)} />
            ))}
          </ListGroup>
        </Section>
      </Reveal>
      {!isCardFirst && card}
    </IntroPage>
  );
}
