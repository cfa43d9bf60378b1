import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import type { DrawingProps } from './Canvas';

const OPEN_HAND =
  'M58 180L60 146C60 136 51.5 126 50 109C49 99 48 91 46 83L39 52C37.3 44.5 47.5 42 49.6 49.3L57.8 76C58.4 78 60.8 77.5 60.6 75.3L56 32.5C55.2 24 67 22.7 68.2 31L74 70C74.3 72 76.3 72 76.4 70L76.8 23.5C76.8 14.7 89.4 14.7 89.4 23.5L90.2 70.5C90.2 72.5 92.3 72.7 92.6 70.7L98.8 32.5C100.3 24.3 112 26 111 34.3L106 80C105.3 87 105.5 94 108 98C109.5 100 112 98.5 114 95.5C117.5 90 121 84 127 81C133 78 138.5 82 135.5 87.5C132 94 130 101 125.5 108C119 118 113 130 102 139C99.5 141.5 99 145 99 150L100 180Z';
const OPEN_HAND_CREASES = [
  'M44.5 61.5l5.5-1.5M47.5 73l5.5-1.5',
  'M61 44l6-.8M62.5 58.5l6.5-.8',
  'M80 37h6.5M80 54h7',
  'M100.5 45l6 .9M98 59.5l6.5 .9',
  'M120.5 92.5l6 4',
  'M54 94C66 93 80 89 89 80M102 94C88 100 82 116 85 134M68 143C75 145 84 145 91 143',
].join('');

const WRIST_TO_KNUCKLES = 'M58 190L60 148C60 138 52 130 50.5 114L49.5 90L76 78';
const INDEX_FINGER_TO_WRIST =
  'L93.5 29C93.8 19 108 19 108 29L107.5 84C108 95 117 103 116 115C115 126 108 134 102.5 140C100 143 99 147 99 152L100 190Z';
const ONE_FINGER_HAND = `${WRIST_TO_KNUCKLES}L91.5 76${INDEX_FINGER_TO_WRIST}`;
const TWO_FINGER_HAND = `${WRIST_TO_KNUCKLES}L75.5 23C75.5 13 90 13 90.3 23L91 74Q91.5 76 92 74${INDEX_FINGER_TO_WRIST}`;
const FOLDED_FINGERS = [
  'M48 87C47 78 59.5 76 61 85L64.5 106C65.7 114 54 116.5 52 108.5Z',
  'M60.5 78C59.5 68 74.5 66.5 75.8 76.5L78.5 106C79.2 115 66 116.5 64.6 107.5Z',
];
const FOLDED_MIDDLE_FINGER = 'M75.8 73C75.5 63 91.5 63 91.7 73L92 106C92 116 78.7 116 78.4 106Z';
const FOLDED_THUMB =
  'M116 115C116.5 105 110 93 103 89.5C96 86.5 85 88 76 91C68 94 70 104.5 78.5 104C84 103.5 89 103.5 94 105C95.5 108 95 112 93 116';

export function OpenHand({ paints }: DrawingProps): ReactElement {
  return (
    <>
      <Path d={OPEN_HAND} fill={paints.surface} stroke={paints.line} />
      <Path d={OPEN_HAND_CREASES} stroke={paints.detail} strokeWidth={1} />
    </>
  );
}

/** A hand with the palm forward and `fingerCount` fingers extended. */
export function PointingHand({
  paints,
  fingerCount,
}: DrawingProps & { fingerCount: 1 | 2 }): ReactElement {
  return (
    <G fill={paints.surface} stroke={paints.line}>
      <Path d={fingerCount === 1 ? ONE_FINGER_HAND : TWO_FINGER_HAND} />
      {FOLDED_FINGERS.map((path) => (
        <Path key={path} d={path} />
      ))}
      {fingerCount === 1 && <Path d={FOLDED_MIDDLE_FINGER} />}
      <Path d={FOLDED_THUMB} />
      {fingerCount === 1 && (
        <Path d="M97 45h7M96.5 61h7.5" stroke={paints.detail} strokeWidth={1} />
      )}
      <Path
        d="M93 116C88 122 85.5 129 85.5 136"
        fill="none"
        stroke={paints.detail}
        strokeWidth={1}
      />
    </G>
  );
}
