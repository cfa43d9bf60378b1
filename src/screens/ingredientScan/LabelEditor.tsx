import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { MAX_LABEL_TEXT_LENGTH, MIN_INGREDIENT_COUNT } from '@domain/contracts/rateIngredients';
import { countCharacters } from '@domain/text/phrases';

import { useRateLabel, useRemainingRatingCount, type RatedLabel } from '@/api/useLabelRating';
import { Button } from '@/components/Button';
import { ScreenHeading } from '@/components/Heading';
import { LabelErrorNotice } from '@/components/label/LabelErrorNotice';
import { useLabelRefusal } from '@/components/label/useLabelRefusal';
import { NavigationBar } from '@/components/NavigationBar';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Stack } from '@/components/Stack';
import { TextField } from '@/components/TextField';
import { describeFreeScans } from '@/copy/label';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useIsPro } from '@/hooks/useProAccess';

const HEADINGS = {
  photo: {
    title: 'Check what we read.',
    description: "Fix anything that doesn't match the label.",
  },
  typed: {
    title: 'Type or paste the list.',
    description: "Copy it from the pack or the shop's page. Commas or new lines both work.",
  },
};

/** While typing, the field fits above the keyboard and scrolls inside, so the caret stays visible. */
const INPUT_HEIGHTS = {
  regular: { keyboardHidden: 310, keyboardVisible: 200 },
  short: { keyboardHidden: 220, keyboardVisible: 110 },
};

/** Recognised text has a comma between names, so a short list shows before it is rated. */
function isRecognizedListShort(text: string): boolean {
  return text.split(/[,\n]/).length < MIN_INGREDIENT_COUNT;
}

interface LabelEditorProps {
  text: string;
  isFromPhoto: boolean;
  onChangeText(text: string): void;
  onOpenCamera(): void;
  onRated(ratedLabel: RatedLabel): void;
}

export function LabelEditor({
  text,
  isFromPhoto,
  onChangeText,
  onOpenCamera,
  onRated,
}: LabelEditorProps): ReactElement {
  const isPro = useIsPro();
  const remainingCount = useRemainingRatingCount().data;
  const rating = useRateLabel();
  const handleRefusal = useLabelRefusal();
  const [shortText, setShortText] = useState(
    isFromPhoto && isRecognizedListShort(text) ? text : null,
  );
  const isKeyboardVisible = useIsKeyboardVisible();
  const inputHeights = INPUT_HEIGHTS[useIsShortWindow() ? 'short' : 'regular'];
  const isEmpty = text.trim() === '';

  function rateText(): void {
    Keyboard.dismiss();
    rating.mutate(text, {
      onSuccess: (ratedLabel) => (ratedLabel ? onRated(ratedLabel) : setShortText(text)),
      onError: (error) => handleRefusal(error, rateText),
    });
  }

  return (
    <Screen
      // A new notice is at the top, so the page scrolls back to it.
      pageKey={`${rating.failureCount}:${shortText}`}
      header={<NavigationBar exit="close" />}
      footer={
        <>
          <Button
            label="Rate ingredients"
            isLoading={rating.isPending}
            isDisabled={isEmpty || countCharacters(text) > MAX_LABEL_TEXT_LENGTH}
            onPress={rateText}
          />
          {(isFromPhoto || isEmpty) && !isKeyboardVisible && (
            <Button
              label={isFromPhoto ? 'Retake photo' : 'Use the camera instead'}
              variant="text"
              isDisabled={rating.isPending}
              onPress={onOpenCamera}
            />
          )}
        </>
      }
    >
      <Stack gap="xl">
        {!isKeyboardVisible && (
          <ScreenHeading
            {...HEADINGS[isFromPhoto ? 'photo' : 'typed']}
            label={isPro ? undefined : describeFreeScans(remainingCount)}
          />
        )}
        {rating.error && !isKeyboardVisible && <LabelErrorNotice error={rating.error} />}
        {!rating.error && text === shortText && !isKeyboardVisible && (
          <Notice
            tone="warning"
            icon="alert-circle"
            title={`That's fewer than ${MIN_INGREDIENT_COUNT} ingredients`}
            message={
              isFromPhoto
                ? 'Retake the photo with the whole list in the frame, or add the rest below.'
                : 'Add the rest of the list below.'
            }
          />
        )}
        <TextField
          multiline
          label="Ingredients"
          placeholder="Aqua, Glycerin, Niacinamide…"
          value={text}
          onChangeText={onChangeText}
          readOnly={rating.isPending}
          characterLimit={MAX_LABEL_TEXT_LENGTH}
          autoCorrect={false}
          spellCheck={false}
          autoCapitalize="none"
          style={{ height: inputHeights[isKeyboardVisible ? 'keyboardVisible' : 'keyboardHidden'] }}
        />
      </Stack>
    </Screen>
  );
}
