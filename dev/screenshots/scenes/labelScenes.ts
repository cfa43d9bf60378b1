import { ApiError, type ApiErrorCode } from '@domain/contracts/common';

import type { FakeServices } from '../../fakes/fakeServices';
import { createPendingPromise } from '../../fakes/listeners';
import { addScanHandlers } from '../../fakes/scanHandlers';
import { SAMPLE_LISTS, seedLabels } from '../../seed/seedLabels';
import { SAMPLE_PROFILE } from '../../seed/seedUser';
import type { Scene, SceneStep } from '../scene';

const OPEN_TAB: SceneStep[] = [addScanHandlers, { press: 'Scan' }];
const OPEN_CAMERA: SceneStep[] = [...OPEN_TAB, { press: 'Ingredient Scan' }];
const OPEN_EDITOR: SceneStep[] = [...OPEN_TAB, { press: 'Type it' }];
const OPEN_SAVED_LABEL: SceneStep[] = [...OPEN_TAB, { press: 'Tarn & Fell' }];
const TAKE_PHOTO: SceneStep = { press: 'Take photo' };
const RATE: SceneStep = { press: 'Rate ingredients' };

function rejectWith(code: ApiErrorCode): () => Promise<never> {
  return () => Promise.reject(new ApiError(code));
}

function listReadingSteps(recognizeLabel: () => unknown): SceneStep[] {
  const setHandler = ({ backend }: FakeServices): void => {
    backend.handlers.recognizeLabel = recognizeLabel;
  };
  return [...OPEN_CAMERA, setHandler, TAKE_PHOTO];
}

function listTypingSteps(text: string): SceneStep[] {
  return [...OPEN_EDITOR, { fill: 'Ingredients', text }];
}

const saveLabels: Scene['setUp'] = (services, database) =>
  seedLabels(services, database, SAMPLE_PROFILE, 3);

export const labelScenes: Scene[] = [
  { name: 'label-camera', steps: [...OPEN_CAMERA, { press: 'Torch' }] },
  {
    name: 'label-camera-denied',
    setUp: ({ camera }) => (camera.dialogAnswer = 'denied'),
    steps: OPEN_CAMERA,
  },
  { name: 'label-reading', steps: listReadingSteps(createPendingPromise) },
  { name: 'label-no-text', steps: listReadingSteps(() => ({ text: '' })) },
  { name: 'label-timeout', steps: listReadingSteps(rejectWith('timeout')) },
  { name: 'label-offline', steps: listReadingSteps(rejectWith('offline')) },
  {
    name: 'label-quota-used',
    steps: [
      ...listReadingSteps(rejectWith('quotaExceeded')),
      { waitFor: 'Annual' },
      { press: 'Close' },
    ],
  },
  { name: 'label-edit', steps: [...OPEN_CAMERA, TAKE_PHOTO] },
  { name: 'label-edit-too-few', steps: listReadingSteps(() => ({ text: 'Aqua, Glycerin' })) },
  { name: 'label-edit-empty', steps: OPEN_EDITOR },
  {
    name: 'label-edit-offline',
    steps: [
      ...listTypingSteps(SAMPLE_LISTS.serum),
      ({ network }) => network.setOnline(false),
      RATE,
    ],
  },
  {
    name: 'label-edit-discard',
    steps: [...listTypingSteps(SAMPLE_LISTS.serum), { press: 'Close' }],
  },
  {
    name: 'label-result-poor',
    user: { profile: { skinType: 'sensitive', concerns: ['dryness'] } },
    steps: [...OPEN_CAMERA, TAKE_PHOTO, RATE],
  },
  { name: 'label-result-good', steps: [...listTypingSteps(SAMPLE_LISTS.serum), RATE] },
  { name: 'label-result-clash', steps: [...listTypingSteps(SAMPLE_LISTS.toner), RATE] },
  {
    name: 'label-result-naming',
    steps: [...OPEN_CAMERA, TAKE_PHOTO, RATE, { press: 'Save to history' }],
  },
  { name: 'label-saved', setUp: saveLabels, steps: OPEN_SAVED_LABEL },
  {
    name: 'label-saved-outdated',
    user: { profile: { skinType: 'sensitive' } },
    setUp: saveLabels,
    steps: OPEN_SAVED_LABEL,
  },
  {
    name: 'label-saved-delete',
    setUp: saveLabels,
    steps: [...OPEN_SAVED_LABEL, { press: 'Delete this label' }],
  },
];
