import type { ReactElement } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { RADIUS, useTheme } from '@/theme';

export type GuideShape = 'face' | 'label';

const FACE_ASPECT_RATIO = 0.74;
const LABEL_ASPECT_RATIO = 0.8;
const CORNER_ARM_LENGTH = 22;

/** Extends past every edge of any screen. */
const SURROUND_PATH = 'M0 0H9999V9999H0Z';

interface GuidePaths {
  opening: string;
  outline: string;
}

function fitRectangle(area: LayoutRectangle, aspectRatio: number): LayoutRectangle {
  const width = Math.min(area.width, area.height * aspectRatio);
  const height = width / aspectRatio;
  return {
    x: area.x + (area.width - width) / 2,
    y: area.y + (area.height - height) / 2,
    width,
    height,
  };
}

function getFacePaths(area: LayoutRectangle): GuidePaths {
  const { x, y, width, height } = fitRectangle(area, FACE_ASPECT_RATIO);
  const arc = `a${width / 2} ${height / 2} 0 1 0`;
  const ellipse = `M${x} ${y + height / 2}${arc} ${width} 0${arc} ${-width} 0Z`;
  return { opening: ellipse, outline: ellipse };
}

function getLabelPaths(area: LayoutRectangle): GuidePaths {
  const aspectRatio = Math.max(LABEL_ASPECT_RATIO, area.width / area.height);
  const { x: left, y: top, width, height } = fitRectangle(area, aspectRatio);
  const [right, bottom] = [left + width, top + height];
  const radius = RADIUS.card;
  const cornerLength = radius + CORNER_ARM_LENGTH;
  const arc = `A${radius} ${radius} 0 0 1`;
  const corners = [
    `${left} ${top + cornerLength}V${top + radius}${arc} ${left + radius} ${top}H${left + cornerLength}`,
    `${right - cornerLength} ${top}H${right - radius}${arc} ${right} ${top + radius}V${top + cornerLength}`,
    `${right} ${bottom - cornerLength}V${bottom - radius}${arc} ${right - radius} ${bottom}H${right - cornerLength}`,
    `${left + cornerLength} ${bottom}H${left + radius}${arc} ${left} ${bottom - radius}V${bottom - cornerLength}`,
  ];
  return { opening: `M${corners.join('L')}Z`, outline: `M${corners.join('M')}` };
}

interface GuideOverlayProps {
  shape: GuideShape;
  /** The part of the parent that the guide fits into. */
  area: LayoutRectangle;
}

/** Dims its parent around an opening for the face or the label. */
export function GuideOverlay({ shape, area }: GuideOverlayProps): ReactElement {
  const { colors } = useTheme();
  const { opening, outline } = shape === 'face' ? getFacePaths(area) : getLabelPaths(area);
  return (
    <View aria-hidden style={styles.overlay}>
      <Svg width="100%" height="100%">
        <Path d={SURROUND_PATH + opening} fill={colors.scrim} fillRule="evenodd" />
        <Path
          d={outline}
          fill="none"
          stroke={colors.accent}
          strokeWidth={3}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
