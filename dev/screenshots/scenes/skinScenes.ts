import { REJECTION_REASONS } from '@domain/contracts/analyzeSkin';
import { ApiError } from '@domain/contracts/common';

import type { FakeServices } from '../../fakes/fakeServices';
import { createPendingPromise } from '../../fakes/listeners';
import { getSampleUri } from '../../fakes/samplePhotos';
import { addScanHandlers } from '../../fakes/scanHandlers';
import { SAMPLE_ANALYSIS, seedSkinScans } from '../../seed/seedScans';
import type { Scene, SceneStep } from '../scene';

const OPEN_TAB: SceneStep[] = [addScanHandlers, { press: 'Scan' }];
const OPEN_CAMERA: SceneStep[] = [...OPEN_TAB, { press: 'Skin Scan' }];
const TAKE_PHOTO: SceneStep[] = [...OPEN_CAMERA, { press: 'Take photo' }];
const USE_PHOTO: SceneStep = { press: 'Use this photo' };
const OPEN_PAST_SCAN: SceneStep[] = [...OPEN_TAB, { press: 'Overall' }];
const OPEN_TIMELINE: SceneStep[] = [{ press: 'Progress' }, { scrollTo: 'Progress photos' }];
const CHOOSE_PHOTO: SceneStep[] = [
  ...OPEN_TIMELINE,
  { press: 'Compare two photos' },
  { press: 'Photo from 23 March' },
];

function listAnalysisSteps(analyzeSkin: () => unknown): SceneStep[] {
  const setHandler = ({ backend }: FakeServices): void => {
    backend.handlers.analyzeSkin = analyzeSkin;
  };
  return [...TAKE_PHOTO, setHandler, USE_PHOTO];
}

function createPhotoSetUp(dayCount: number): NonNullable<Scene['setUp']> {
  return (services, database) =>
    seedSkinScans(services, database, dayCount, getSampleUri('selfie'));
}

const PRO_SCENES: Scene[] = [
  { name: 'skin-camera', steps: OPEN_CAMERA },
  {
    name: 'skin-camera-denied',
    setUp: ({ camera }) => (camera.dialogAnswer = 'denied'),
    steps: OPEN_CAMERA,
  },
  {
    name: 'skin-camera-unavailable',
    setUp: ({ camera }) => (camera.isAvailable = false),
    steps: OPEN_CAMERA,
  },
  { name: 'skin-confirm', steps: TAKE_PHOTO },
  {
    name: 'skin-uploading',
    setUp: ({ mediaStore }) => (mediaStore.upload = createPendingPromise),
    steps: [...TAKE_PHOTO, USE_PHOTO],
  },
  { name: 'skin-analysing', steps: listAnalysisSteps(createPendingPromise) },
  ...REJECTION_REASONS.map((reason) => ({
    name: `skin-rejected-${reason}`,
    steps: listAnalysisSteps(() => ({ status: 'rejected', reason })),
  })),
  ...(['offline', 'timeout', 'malformedResponse', 'quotaExceeded'] as const).map((code) => ({
    name: `skin-failed-${code}`,
    steps: listAnalysisSteps(() => Promise.reject(new ApiError(code))),
  })),
  { name: 'skin-result-first', steps: [...TAKE_PHOTO, USE_PHOTO] },
  {
    name: 'skin-result-changed',
    setUp: createPhotoSetUp(14),
    steps: [...TAKE_PHOTO, USE_PHOTO, { press: 'Save as progress photo' }],
  },
  {
    name: 'skin-result-no-concerns',
    steps: listAnalysisSteps(() => ({
      ...SAMPLE_ANALYSIS,
      status: 'done',
      concerns: [],
      recommendations: ['Nothing stands out in this photo, so keep your routine as it is.'],
    })),
  },
  {
    name: 'skin-past-without-photo',
    setUp: (services, database) => seedSkinScans(services, database, 14),
    steps: OPEN_PAST_SCAN,
  },
  { name: 'skin-past-with-photo', setUp: createPhotoSetUp(14), steps: OPEN_PAST_SCAN },
  {
    name: 'skin-past-delete',
    setUp: createPhotoSetUp(14),
    steps: [...OPEN_PAST_SCAN, { press: 'Delete this photo' }],
  },
  { name: 'skin-method', steps: [...TAKE_PHOTO, USE_PHOTO, { press: 'How scores work' }] },
  { name: 'photos-empty', steps: OPEN_TIMELINE },
  { name: 'photos-one', setUp: createPhotoSetUp(7), steps: OPEN_TIMELINE },
  { name: 'photos-timeline', setUp: createPhotoSetUp(42), steps: OPEN_TIMELINE },
  { name: 'photos-choosing', setUp: createPhotoSetUp(42), steps: CHOOSE_PHOTO },
  {
    name: 'photos-compare',
    setUp: createPhotoSetUp(42),
    steps: [...CHOOSE_PHOTO, { press: 'Photo from 16 February' }],
  },
  {
    name: 'photos-unavailable',
    setUp: createPhotoSetUp(14),
    steps: [
      ({ mediaStore }) => mediaStore.clearCache(),
      ({ network }) => network.setOnline(false),
      ...OPEN_TIMELINE,
    ],
  },
];

export const skinScenes: Scene[] = [
  ...PRO_SCENES.map((scene) => ({ ...scene, user: { isPro: true } })),
  { name: 'photos-locked', steps: OPEN_TIMELINE },
];
