import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import type { RatedLabel } from '@/api/useLabelRating';
import { ScannerHeader } from '@/components/camera/ScannerHeader';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { FocusLayout } from '@/components/FocusLayout';
import { useHaptics } from '@/hooks/useHaptics';
import type { ScreenProps } from '@/navigation/routes';

import { LabelCamera } from './LabelCamera';
import { LabelEditor } from './LabelEditor';
import { NewLabelResult } from './NewLabelResult';

const EXIT_COPY = {
  text: {
    title: 'Discard this list?',
    message: "It hasn't been rated or saved.",
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
  },
  result: {
    title: 'Leave without saving?',
    message: "This rating won't be in your history.",
    confirmLabel: 'Leave',
    cancelLabel: 'Stay',
  },
};

export function IngredientScanScreen({
  navigation,
  route,
}: ScreenProps<'IngredientScan'>): ReactElement {
  const playHaptic = useHaptics();
  const [isCameraOpen, setIsCameraOpen] = useState(route.params.source === 'camera');
  const [text, setText] = useState('');
  const [isFromPhoto, setIsFromPhoto] = useState(false);
  const [ratedLabel, setRatedLabel] = useState<RatedLabel | null>(null);
  const [isSaved, setIsSaved] = useState(false);
  const [exitAction, setExitAction] = useState<NavigationAction | null>(null);
  const hasText = text.trim() !== '';

  usePreventRemove(hasText && !isSaved, ({ data }) => {
    Keyboard.dismiss();
    // A retake returns to the list that it started from.
    if (isCameraOpen) setIsCameraOpen(false);
    else setExitAction(data.action);
  });

  // Leaving waits for the render in which usePreventRemove no longer blocks it.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  function editRecognizedText(recognizedText: string): void {
    setText(recognizedText);
    setIsFromPhoto(true);
    setIsCameraOpen(false);
  }

  function showResult(result: RatedLabel): void {
    playHaptic('scanDone');
    setRatedLabel(result);
  }

  if (isCameraOpen) {
    return (
      <FocusLayout>
        <LabelCamera
          header={<ScannerHeader title="Ingredient Scan" />}
          onTextRead={editRecognizedText}
          onManualEntry={() => setIsCameraOpen(false)}
        />
      </FocusLayout>
    );
  }
  return (
    <>
      {ratedLabel ? (
        <NewLabelResult
          {...ratedLabel}
          onEdit={() => setRatedLabel(null)}
          onSaved={() => setIsSaved(true)}
        />
      ) : (
        <LabelEditor
          text={text}
          isFromPhoto={isFromPhoto}
          onChangeText={setText}
          onOpenCamera={() => setIsCameraOpen(true)}
          onRated={showResult}
        />
      )}
      {exitAction && (
        <ConfirmSheet
          {...EXIT_COPY[ratedLabel ? 'result' : 'text']}
          isDestructive
          onConfirm={() => navigation.dispatch(exitAction)}
          onCancel={() => setExitAction(null)}
        />
      )}
    </>
  );
}
