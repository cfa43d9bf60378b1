import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import type { DrawingProps } from './Canvas';
import {
  createAngles,
  createCirclePath,
  createCrescentPath,
  createRaysPath,
  createStarPath,
} from './paths';

export function CoachDrawing({ paints }: DrawingProps): ReactElement {
  return (
    <G stroke={paints.line} strokeWidth={2}>
      <Path
        d="M44 38H92Q106 38 106 52V70Q106 84 92 84H48L30 94V52Q30 38 44 38Z"
        fill={paints.surface}
      />
      <Path d="M44 54H90M44 65H68" stroke={paints.detail} strokeWidth={3} />
      <Path
        d="M80 74H116Q130 74 130 88V126L113 116H80Q66 116 66 102V88Q66 74 80 74Z"
        fill={paints.blue}
      />
      <Path d={createStarPath([95, 96], 14)} fill={paints.white} stroke="none" />
      <Path d={createStarPath([111, 87], 6)} fill={paints.sun} stroke="none" />
    </G>
  );
}

export function ChartDrawing({ paints }: DrawingProps): ReactElement {
  const curve = 'M42 100C52 100 54 84 65 84S78 92 87 88S102 62 114 60';
  return (
    <G strokeWidth={2}>
      <Rect
        x={29}
        y={40}
        width={102}
        height={82}
        rx={12}
        fill={paints.surface}
        stroke={paints.line}
      />
      <Path
        d="M42 60H118M42 77H118M42 94H118"
        stroke={paints.detail}
        strokeDasharray="0.1 5"
        strokeWidth={1.5}
      />
      <Path d={`${curve}V111H42Z`} fill={paints.accent} opacity={0.18} />
      <Path d={curve} stroke={paints.accent} strokeWidth={3} />
      <Circle cx={114} cy={60} r={7} fill={paints.sun} stroke={paints.line} />
    </G>
  );
}

function Portrait({ paints, fill }: DrawingProps & { fill: string }): ReactElement {
  return (
    <>
      <Rect
        x={51}
        y={42}
        width={58}
        height={76}
        rx={9}
        fill={paints.surface}
        stroke={paints.line}
        strokeWidth={2}
      />
      <Path
        d="M80 55C88 55 92 61 92 69S87 86 80 86S68 77 68 69S72 55 80 55ZM59 110C59 96 68 91 80 91S101 96 101 110Z"
        fill={fill}
      />
    </>
  );
}

export function PhotosDrawing({ paints }: DrawingProps): ReactElement {
  return (
    <>
      <G transform="translate(-21 -3) rotate(-9 80 80)">
        <Portrait paints={paints} fill={paints.pale} />
      </G>
      <G transform="translate(20 4) rotate(7 80 80)">
        <Portrait paints={paints} fill={paints.blue} />
      </G>
      <Path d={createStarPath([121, 35], 9)} fill={paints.sun} />
    </>
  );
}

export function PlanDrawing({ paints }: DrawingProps): ReactElement {
  return (
    <G stroke={paints.line} strokeWidth={2}>
      <Rect x={34} y={40} width={92} height={84} rx={12} fill={paints.surface} />
      <Path d="M34 62V52Q34 40 46 40H114Q126 40 126 52V62Z" fill={paints.blue} />
      <Path d="M58 33V47M102 33V47" strokeWidth={3} />
      <Path
        d="M47 82l4 4l7-8M66 82l4 4l7-8M85 82l4 4l7-8"
        stroke={paints.accent}
        strokeWidth={2.5}
      />
      <Circle cx={109} cy={82} r={7} fill={paints.sun} stroke="none" />
      <Path
        d={[52, 71, 90].map((x) => createCirclePath([x, 105], 4.5)).join('')}
        stroke={paints.detail}
      />
    </G>
  );
}

export function CheckInDrawing({ paints }: DrawingProps): ReactElement {
  return (
    <G stroke={paints.line} strokeWidth={2}>
      <Rect x={34} y={36} width={92} height={88} rx={12} fill={paints.surface} />
      <Path d="M48 57H112M48 80H112M48 103H112" stroke={paints.detail} strokeWidth={3} />
      <Path d="M48 57H88M48 80H68M48 103H100" stroke={paints.accent} strokeWidth={4} />
      <Path d={createCirclePath([88, 57], 7) + createCirclePath([68, 80], 7)} fill={paints.white} />
      <Circle cx={100} cy={103} r={7} fill={paints.sun} />
    </G>
  );
}

export function ComebackDrawing({ paints }: DrawingProps): ReactElement {
  return (
    <G strokeWidth={2.5}>
      <Circle cx={80} cy={92} r={30} fill={paints.sun} />
      <Path d={createRaysPath([80, 92], 41, 53, createAngles(-80, 20, 9))} stroke={paints.warm} />
      <Rect y={98} width={160} height={62} fill={paints.blue} />
      <Path d="M54 110H106M64 121H96M73 132H87" stroke={paints.white} opacity={0.8} />
    </G>
  );
}

export function CompleteDrawing({ paints }: DrawingProps): ReactElement {
  return (
    <G strokeWidth={2.5}>
      <Path d={createRaysPath([80, 80], 53, 64, createAngles(0, 30, 12))} stroke={paints.warm} />
      <Path d={createRaysPath([80, 80], 53, 57, createAngles(15, 30, 12))} stroke={paints.detail} />
      <Circle cx={80} cy={80} r={42} fill={paints.blue} />
      <Path d="M62 81L75 94L99 67" stroke={paints.white} strokeWidth={6} />
    </G>
  );
}

export function ProDrawing({ paints }: DrawingProps): ReactElement {
  return (
    <G strokeWidth={2}>
      <Path d="M54 48H106L126 74L80 128L34 74Z" fill={paints.blue} />
      <Path
        d="M54 48L62 74H34ZM80 48L98 74H62ZM62 74L80 128L34 74Z"
        fill={paints.white}
        opacity={0.3}
      />
      <Path
        d="M54 48H106L126 74L80 128L34 74ZM34 74H126M54 48L62 74L80 128L98 74L106 48M62 74L80 48L98 74"
        stroke={paints.line}
      />
      <Path d={createStarPath([121, 40], 12) + createStarPath([41, 108], 8)} fill={paints.sun} />
    </G>
  );
}

export function WidgetsDrawing({ paints }: DrawingProps): ReactElement {
  return (
    <G stroke={paints.line} strokeWidth={2}>
      <Rect x={35} y={36} width={41} height={41} rx={11} fill={paints.surface} />
      <Circle cx={55.5} cy={56.5} r={7} fill={paints.sun} stroke="none" />
      <Path
        d={createRaysPath([55.5, 56.5], 11, 13.5, createAngles(0, 45, 8))}
        stroke={paints.warm}
      />
      <Rect x={84} y={36} width={41} height={41} rx={11} fill={paints.blue} />
      <Path d={createCrescentPath([104.5, 56.5], 11)} fill={paints.white} stroke="none" />
      <Rect x={35} y={85} width={90} height={39} rx={11} fill={paints.surface} />
      <Path
        d={`${createCirclePath([55.5, 104.5], 10)}M76 99H112M76 110H98`}
        stroke={paints.detail}
        strokeWidth={3}
      />
      <Path d="M55.5 94.5A10 10 0 1 1 45.5 104.5" stroke={paints.accent} strokeWidth={3.5} />
    </G>
  );
}
