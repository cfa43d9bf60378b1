import type { ReactElement, ReactNode } from 'react';
import { G, Path } from 'react-native-svg';

import type { FacialHair } from '@domain/profile/profile';

import type { DrawingProps } from './Canvas';
import { Mirrored } from './Mirrored';

export const FACE_PATH =
  'M80 24C60 24 48 34 48 54C48 66 48.5 76 50 85C51 92 52 98 55 102.5C58.5 107.5 64.5 113 69.5 116.8C72.5 119 76 119.5 80 119.5C84 119.5 87.5 119 90.5 116.8C95.5 113 101.5 107.5 105 102.5C108 98 109 92 110 85C111.5 76 112 66 112 54C112 34 100 24 80 24Z';
export const LEFT_EAR_PATH =
  'M48.4 68C46.5 63.5 42 64 42 70C42 75 43.5 80 45.5 84C46.8 86.8 49 87.5 50.2 86Z';
export const NECK_PATH =
  'M56.5 104.5C57 114 57 122 55 129C58 140 68 147 80 147C92 147 102 140 105 129C103 122 103 114 103.5 104.5C99 110 95 113.4 90.5 116.8C87.5 119 84 119.5 80 119.5C76 119.5 72.5 119 69.5 116.8C65 113.4 61 110 56.5 104.5Z';

const SHIRT =
  'M55 128C46 135 28 139 12 146V175H148V146C132 139 114 135 105 128C102 140 92 146 80 146C68 146 58 140 55 128Z';
const COLLAR = 'M50.5 131C54 144 66 151 80 151C94 151 106 144 109.5 131';
const FACE_SHADOW =
  'M105 54C106 66 106 76 103 86C101 98 97 108 88 117.5C94 114 100.5 107.5 104.5 102C108.5 96 111 76 111.3 54Z';
const JAW_SHADOW = 'M57 104H103V112C97 122 89 128 80 128C71 128 63 120 57 109Z';
const HAIR =
  'M48.8 73C47 64 45 55 45.3 46C45.5 37 48 29.5 54 26C56.5 18.5 67 13 80 12.5C88 12.2 95 13.5 101.5 14.5C103 16 103.5 18 103.3 20.5C111.5 24 115 34 114.7 46C114.5 55 113 64 111.2 73L109.3 72C109.5 65 108.5 59 105.8 54C106 48 105 43 102.5 39C95 41.5 86 42 78 41C70 40 63 38.5 58 39.5C55.2 43 54 48 54.2 54C51.5 59 50.5 65 50.7 72Z';
const HAIR_STRANDS =
  'M59 34C63 25 74 20 90 19M68 34.5C73 28.5 83 25.5 96 25M82 35.5C88 32.5 95 31 103 31.5';
const BEARD =
  'M48.8 73L50.7 72C52 83 56 92 63 95C67 96.5 70 91.5 75 91.5L80 92.3L85 91.5C90 91.5 93 96.5 97 95C104 92 108 83 109.3 72L111.2 73C111 86 110 98 106 105C101 113 92 124 80 124C68 124 59 113 54 105C50 98 49 86 48.8 73Z';
const BEARD_STRANDS = 'M53.5 92l1.2 4M57 99l1.6 3.6M62 105l1.8 3.6M68 111.5l1.4 3.8M75.5 116l.6 4';
const STUBBLE_ROWS =
  'M52.5 85C54 100 63 110 73 116.5H80M56 91C59 101 67 109 75 113H80M62 98C65 104 71 108.5 78 109.5M71 95.5Q75 93 79 94';

interface HeadProps extends DrawingProps {
  facialHair?: FacialHair;
  /** Highlights, drawn over the skin and under the hair and features. */
  children?: ReactNode;
}

/** A man's head, neck and shoulders from the front, filling the canvas. */
export function Head({ paints, facialHair = 'cleanShaven', children }: HeadProps): ReactElement {
  return (
    <>
      <Path d={NECK_PATH} fill={paints.surface} />
      <Path d={JAW_SHADOW} fill={paints.shade} />
      <Mirrored>
        <Path d="M56.5 104.5C57 114 57 122 55 129" stroke={paints.line} />
        <Path d={LEFT_EAR_PATH} fill={paints.surface} stroke={paints.line} />
        <Path d="M45 69.5C45 73 46.5 75 47 79" stroke={paints.detail} strokeWidth={1} />
      </Mirrored>
      <Path d={FACE_PATH} fill={paints.surface} stroke={paints.line} />
      <Path d={FACE_SHADOW} fill={paints.shade} opacity={0.55} />
      {facialHair === 'stubble' && (
        <Mirrored>
          <Path
            d={STUBBLE_ROWS}
            stroke={paints.line}
            strokeWidth={0.9}
            strokeDasharray="0.1 3.2"
            opacity={0.7}
          />
        </Mirrored>
      )}
      {facialHair === 'beard' && <Beard paints={paints} />}
      {children}
      <Path d={SHIRT} fill={paints.navy} stroke={paints.line} />
      <Path d={HAIR} fill={paints.navy} stroke={paints.line} />
      <Path d={HAIR_STRANDS + COLLAR} stroke={paints.detail} strokeWidth={1} opacity={0.7} />
      <Features paints={paints} />
    </>
  );
}

function Beard({ paints }: DrawingProps): ReactElement {
  return (
    <>
      <Path d={BEARD} fill={paints.beard} stroke={paints.line} strokeWidth={1} />
      <Mirrored>
        <Path d={BEARD_STRANDS} stroke={paints.line} strokeWidth={0.8} opacity={0.6} />
      </Mirrored>
    </>
  );
}

function Features({ paints }: DrawingProps): ReactElement {
  return (
    <G stroke={paints.line} strokeWidth={1.15}>
      <Mirrored>
        <Path
          d="M56 62.5L61.5 59.3C66 59.2 70.5 60 74 61L74 63C69.5 62.2 65.5 61.6 61.8 61.5Z"
          fill={paints.line}
          strokeWidth={0.3}
        />
        <Path d="M59 69.2C62 71.8 68.5 72.2 72.5 69.2" />
      </Mirrored>
      <Path d="M83 68C83.3 74 85 79 86.3 83" stroke={paints.detail} strokeWidth={1} />
      <Path d="M73.5 86C74.5 87.5 76 87 77.2 87.8C79 89 81 89 82.8 87.8C84 87 85.5 87.5 86.5 86" />
      <Path d="M69.5 98.5C73 99.5 76.5 98.6 80 99.4C83.5 98.6 87 99.5 90.5 98.5" />
      <Path d="M75.5 104C78 105 82 105 84.5 104" stroke={paints.detail} strokeWidth={1.1} />
    </G>
  );
}
