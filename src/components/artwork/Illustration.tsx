import type { ReactElement } from 'react';

import { Canvas } from './Canvas';
import {
  ChartDrawing,
  CheckInDrawing,
  CoachDrawing,
  ComebackDrawing,
  CompleteDrawing,
  PhotosDrawing,
  PlanDrawing,
  ProDrawing,
  WidgetsDrawing,
} from './featureDrawings';
import {
  BudgetDrawing,
  ConcernsDrawing,
  LabelScanDrawing,
  ReminderDrawing,
  SkinScanDrawing,
  SkinToneDrawing,
  SkinTypeDrawing,
} from './quizDrawings';
import {
  CameraDrawing,
  ErrorDrawing,
  OfflineDrawing,
  PendingDrawing,
  PrivacyDrawing,
} from './statusDrawings';

const DRAWINGS = {
  skinType: SkinTypeDrawing,
  skinTone: SkinToneDrawing,
  concerns: ConcernsDrawing,
  budget: BudgetDrawing,
  reminder: ReminderDrawing,
  skinScan: SkinScanDrawing,
  labelScan: LabelScanDrawing,
  coach: CoachDrawing,
  chart: ChartDrawing,
  photos: PhotosDrawing,
  plan: PlanDrawing,
  checkIn: CheckInDrawing,
  comeback: ComebackDrawing,
  complete: CompleteDrawing,
  pro: ProDrawing,
  widgets: WidgetsDrawing,
  offline: OfflineDrawing,
  camera: CameraDrawing,
  error: ErrorDrawing,
  privacy: PrivacyDrawing,
  pending: PendingDrawing,
};

export type IllustrationName = keyof typeof DRAWINGS;

/** A spot illustration on a disc. */
export function Illustration({
  name,
  size,
}: {
  name: IllustrationName;
  size: number;
}): ReactElement {
  const Drawing = DRAWINGS[name];
  return (
    <Canvas size={size} hasDisc>
      {(paints) => <Drawing paints={paints} />}
    </Canvas>
  );
}
