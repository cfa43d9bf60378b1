import { useState, type ReactElement } from 'react';
import { ActivityIndicator, TextInput, useWindowDimensions } from 'react-native';

import { MAX_MESSAGE_LENGTH } from '@domain/contracts/coachReply';
import { countCharacters } from '@domain/text/phrases';

import { ErrorText } from '@/components/ErrorText';
import { Icon } from '@/components/Icon';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import {
  createThemedStyles,
  MAX_FONT_SCALE,
  MIN_TOUCH_TARGET,
  RADIUS,
  SPACING,
  TEXT_STYLES,
  useTheme,
} from '@/theme';

import type { Conversation } from './useConversation';

const COUNTER_THRESHOLD = 800;
const INPUT_LINE_HEIGHT = 22;
const INPUT_PADDING = (MIN_TOUCH_TARGET - INPUT_LINE_HEIGHT) / 2;
const MAX_INPUT_HEIGHT = { short: 88, regular: 132 };

function countExcessCharacters(draft: string): number {
  return countCharacters(draft.trim()) - MAX_MESSAGE_LENGTH;
}

export function canSendDraft({ draft, isBusy }: Conversation): boolean {
  return !isBusy && draft.trim() !== '' && countExcessCharacters(draft) <= 0;
}

function CharacterCounter({ excessCount }: { excessCount: number }): ReactElement | null {
  const styles = useStyles();
  const characterCount = MAX_MESSAGE_LENGTH + excessCount;
  if (characterCount < COUNTER_THRESHOLD) return null;
  return (
    <Row gap="md" justify="flex-end" style={styles.counter}>
      {excessCount > 0 && (
        <ErrorText
          variant="caption"
          style={styles.lengthError}
          message={`That's ${excessCount.toLocaleString('en-US')} over the limit. Shorten it to send.`}
        />
      )}
      <Text variant="captionStrong" color={excessCount > 0 ? 'dangerText' : 'textSecondary'}>
        {characterCount.toLocaleString('en-US')} / {MAX_MESSAGE_LENGTH.toLocaleString('en-US')}
      </Text>
    </Row>
  );
}

/** The input has no `maxLength`, which would silently cut pasted text. */
export function Composer({ conversation }: { conversation: Conversation }): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const maxHeight = MAX_INPUT_HEIGHT[useIsShortWindow() ? 'short' : 'regular'];
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE.sans);
  const singleLineHeight = INPUT_LINE_HEIGHT * fontScale + 2 * INPUT_PADDING;
  const [isFocused, setIsFocused] = useState(false);
  const { draft, setDraft, isCheckingAccess, sendQuestion } = conversation;
  const excessCount = countExcessCharacters(draft);
  const canSend = canSendDraft(conversation);
  return (
    <Stack gap="xs">
      <CharacterCounter excessCount={excessCount} />
      <Row
        align="flex-end"
        style={[styles.field, isFocused && styles.focused, excessCount > 0 && styles.invalid]}
      >
        <TextInput
          multiline
          accessibilityLabel="Your question"
          placeholder="Ask about your skin"
          placeholderTextColor={colors.textSecondary}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE.sans}
          value={draft}
          onChangeText={setDraft}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, { maxHeight: draft === '' ? singleLineHeight : maxHeight }]}
        />
        <Touchable
          accessibilityLabel="Send"
          haptic="button"
          pressedScale={0.92}
          isDisabled={!canSend}
          onPress={() => sendQuestion(draft)}
          style={[styles.send, canSend && styles.enabledSend]}
        >
          {isCheckingAccess ? (
            <ActivityIndicator aria-hidden color={colors.accentText} />
          ) : (
            <Icon name="arrow-up" size={22} color={canSend ? 'onAccent' : 'textSecondary'} />
          )}
        </Touchable>
      </Row>
    </Stack>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  counter: { paddingHorizontal: SPACING.sm },
  lengthError: { flex: 1 },
  field: {
    padding: SPACING.xs,
    borderRadius: MIN_TOUCH_TARGET / 2 + SPACING.xs,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: SPACING.md,
    paddingVertical: INPUT_PADDING,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
    lineHeight: INPUT_LINE_HEIGHT,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  send: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.inset,
  },
  enabledSend: { backgroundColor: colors.accent },
}));
