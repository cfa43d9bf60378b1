import type { ReactElement } from 'react';

import { DAILY_MESSAGE_LIMIT } from '@domain/contracts/coachReply';

import type { CoachContext } from '@/api/useCoachReply';
import { ListGroup, ListRow } from '@/components/List';
import { Sheet } from '@/components/Sheet';
import { MAX_THREAD_LENGTH } from '@/store/coachThread';

import { ContextCard } from './ContextCard';

interface AboutSheetProps {
  context: CoachContext;
  onClose(): void;
}

export function AboutSheet({ context, onClose }: AboutSheetProps): ReactElement {
  return (
    <Sheet title="How the coach works" onClose={onClose}>
      <ListGroup>
        <ListRow
          icon="book-outline"
          label="Written answers, fitted to you"
          description="A small AI model matches your question to a written answer and your data. It isn't a generative chatbot, and it can pick the wrong answer."
        />
        <ListRow
          icon="medkit-outline"
          label="Not a doctor"
          description="It looks for warning signs, even offline, but it can miss one and can't diagnose. If you're worried, see a doctor."
        />
        <ListRow
          icon="lock-closed-outline"
          label="Kept on this phone"
          description={`The last ${MAX_THREAD_LENGTH} messages stay here. Our server keeps only a count, up to ${DAILY_MESSAGE_LIMIT} questions a day. Check-in notes are never sent.`}
        />
      </ListGroup>
      <ContextCard context={context} />
    </Sheet>
  );
}
