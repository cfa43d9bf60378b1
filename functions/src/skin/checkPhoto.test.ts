import { loadSampleCrop } from '../../../tests/support/skinPatches';
import { checkFraming } from './checkPhoto';
import { LANDMARK_INDICES } from './landmarks';

const PHOTO_SIZE = { width: 960, height: 1280 };

let face;

beforeAll(async () => {
  face = (await loadSampleCrop()).landmarks;
});

function transformFace({ scale = 1, offsetX = 0, radians = 0 }) {
  return face.map(({ x, y }) => ({
    x: scale * (x * Math.cos(radians) - y * Math.sin(radians)) + offsetX,
    y: scale * (x * Math.sin(radians) + y * Math.cos(radians)),
  }));
}

function moveNoseTip(offsetX, offsetY) {
  const { x, y } = face[LANDMARK_INDICES.noseTip];
  return face.with(LANDMARK_INDICES.noseTip, { x: x + offsetX, y: y + offsetY });
}

test('accepts a head that is tilted towards a shoulder', () => {
  expect(checkFraming(transformFace({ radians: 0.5, offsetX: 300 }), [], PHOTO_SIZE)).toBeNull();
});

test.each([
  ['left', -110, 0],
  ['right', 110, 0],
  ['up', 0, -100],
  ['down', 0, 100],
])('rejects a head that is turned %s', (_direction, offsetX, offsetY) => {
  expect(checkFraming(moveNoseTip(offsetX, offsetY), [], PHOTO_SIZE)).toBe('turnedAway');
});

test('ignores a small face in the background', () => {
  expect(checkFraming(face, [transformFace({ scale: 0.3, offsetX: 500 })], PHOTO_SIZE)).toBeNull();
});

test('ignores a second detection of the same face', () => {
  expect(checkFraming(face, [transformFace({ offsetX: 10 })], PHOTO_SIZE)).toBeNull();
});

test('rejects a photo that was taken sideways', () => {
  const sidewaysFace = transformFace({ radians: Math.PI / 2, offsetX: 500 });
  expect(checkFraming(sidewaysFace, [], PHOTO_SIZE)).toBe('turnedAway');
});

test('rejects a face that is half outside the photo', () => {
  expect(checkFraming(transformFace({ offsetX: -130 }), [], PHOTO_SIZE)).toBe('noFace');
});
