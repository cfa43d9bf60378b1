import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { MAX_NOTE_LENGTH, type CheckIn } from '@domain/progress/checkIn';
import { countCharacters } from '@domain/text/phrases';

import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { useTapGuard } from '@/hooks/useTapGuard';

import { Button } from '../Button';
import { ErrorText } from '../ErrorText';
import { Sheet } from '../Sheet';
import { Stack } from '../Stack';
import { TextField } from '../TextField';
import { FeelPicker, TagPicker } from './CheckInPickers';

export type CheckInDraft = Omit<CheckIn, 'id' | 'feelScore'> & { feelScore: number | null };

interface CheckInSheetProps {
  draft: CheckInDraft;
  onChange(draft: CheckInDraft): void;
  onSave(checkIn: Omit<CheckIn, 'id'>): Promise<void>;
  onClose(): void;
}

export function CheckInSheet({
  draft,
  onChange,
  onSave,
  onClose,
}: CheckInSheetProps): ReactElement {
  const { isBusy, runGuarded } = useTapGuard();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { feelScore, tags, note } = draft;

  function submitDraft(): void {
    Keyboard.dismiss();
    setIsSubmitted(true);
    if (feelScore === null) return;
    void runGuarded(() => onSave({ ...draft, feelScore, note: note.trim() }));
  }

  return (
    <Sheet title="How's your skin?" onClose={onClose}>
      {/* The pickers are hidden while typing, so that the note and Save fit on a small phone. */}
      {!isKeyboardVisible && (
        <Stack gap="xl">
          <Stack gap="sm">
            <FeelPicker
              value={feelScore}
              onChange={(value) => onChange({ ...draft, feelScore: value })}
            />
            {isSubmitted && feelScore === null && (
              <ErrorText message="Choose how your skin feels to save." />
            )}
          </Stack>
          <TagPicker value={tags} onChange={(value) => onChange({ ...draft, tags: value })} />
        </Stack>
      )}
      <TextField
        isInSheet
        multiline
        label="Note (optional)"
        placeholder="A new razor, a late night, a day in the sun"
        value={note}
        onChangeText={(value) => onChange({ ...draft, note: value })}
        characterLimit={MAX_NOTE_LENGTH}
        style={styles.note}
      />
      <Button
        label="Save"
        isDisabled={countCharacters(note) > MAX_NOTE_LENGTH}
        isBusy={isBusy}
        onPress={submitDraft}
      />
    </Sheet>
  );
}

// A long note scrolls inside the field instead of pushing Save under the keyboard.
const styles = StyleSheet.create({ note: { height: 92 } });
