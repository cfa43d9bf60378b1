import { useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import type { CoachContext } from '@/api/useCoachReply';
import { Button } from '@/components/Button';
import { Stack } from '@/components/Stack';
import type { CoachMessage } from '@/store/schemas/coachMessage';
import { SCREEN_PADDING, SPACING } from '@/theme';

import { ContextCard } from './ContextCard';
import { MessageRow } from './MessageRow';
import { listThreadRows, type ThreadRow } from './threadRows';
import { TypingIndicator } from './TypingIndicator';
import { useFollowLatest } from './useFollowLatest';

const PAGE_SIZE = 20;

interface MessageListProps {
  messages: readonly CoachMessage[];
  context: CoachContext;
}

/**
 * An inverted list reverses a screen reader's order, so this one runs from top to bottom. It opens
 * with the last PAGE_SIZE messages, and prepends a page when the user reaches the top.
 */
export function MessageList({ messages, context }: MessageListProps): ReactElement {
  const listRef = useRef<FlatList<ThreadRow>>(null);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const latestId = messages.at(-1)?.id;
  const { setHeight, isFollowing, setIsFollowing } = useFollowLatest(listRef, latestId);
  const hasEarlierMessages = messages.length > visibleCount;

  function showEarlierMessages(): void {
    setIsFollowing(false);
    setVisibleCount(visibleCount + PAGE_SIZE);
  }

  function renderRow({ item }: { item: ThreadRow }): ReactElement {
    const isLatest = item.message.id === latestId;
    return (
      <Stack
        gap="md"
        onLayout={({ nativeEvent }) =>
          isLatest && setHeight('latestRow', nativeEvent.layout.height)
        }
        style={[styles.row, isLatest && styles.latestRow]}
      >
        <MessageRow {...item} />
        {isLatest && item.message.role === 'user' && <TypingIndicator />}
      </Stack>
    );
  }

  return (
    <FlatList
      ref={listRef}
      data={listThreadRows(messages.slice(-visibleCount), context.today)}
      keyExtractor={({ message }) => message.id}
      renderItem={renderRow}
      initialNumToRender={PAGE_SIZE}
      ListHeaderComponent={
        <View style={styles.row}>
          {hasEarlierMessages ? (
            <Button label="Show earlier messages" variant="link" onPress={showEarlierMessages} />
          ) : (
            <ContextCard context={context} />
          )}
        </View>
      }
      maintainVisibleContentPosition={{ minIndexForVisible: 0 }}
      onLayout={({ nativeEvent }) => setHeight('viewport', nativeEvent.layout.height)}
      onContentSizeChange={(_width, height) => setHeight('content', height)}
      onScrollBeginDrag={() => setIsFollowing(false)}
      onStartReached={() => hasEarlierMessages && !isFollowing() && showEarlierMessages()}
      onStartReachedThreshold={1}
      onEndReached={() => setIsFollowing(true)}
      onEndReachedThreshold={0.1}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_PADDING },
  row: { paddingTop: SPACING.md },
  latestRow: { paddingBottom: SPACING.md },
});
