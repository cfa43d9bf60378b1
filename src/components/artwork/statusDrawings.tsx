import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import type { DrawingProps } from './Canvas';

export function OfflineDrawing({ paints }: DrawingProps): ReactElement {
  return (
    <G stroke={paints.line} strokeWidth={2}>
      <Path
        d="M50 104A21 21 0 0 1 47 62.2A30 30 0 0 1 104.5 56A24.2 24.2 0 0 1 110 104Z"
        fill={paints.surface}
      />
      <Path d="M57 62A20 20 0 0 1 72 47" stroke={paints.detail} />
      <Circle cx={80} cy={104} r={20} fill={paints.blue} />
      <Path d="M73 97L87 111M87 97L73 111" stroke={paints.white} strokeWidth={3.5} />
    </G>
  );
}

export function CameraDrawing({ paints }: DrawingProps): ReactElement {
  return (
    <G stroke={paints.line} strokeWidth={2}>
      <Path
        d="M41 52H57L63 43Q65 40 69 40H91Q95 40 97 43L103 52H119Q131 52 131 64V106Q131 118 119 118H41Q29 118 29 106V64Q29 52 41 52Z"
        fill={paints.surface}
      />
      <Circle cx={80} cy={83} r={25} fill={paints.pale} />
      <Circle cx={80} cy={83} r={17} fill={paints.blue} />
      <Path d="M70 82A10 10 0 0 1 79 73" stroke={paints.white} strokeWidth={2.5} />
      <Circle cx={117} cy={66} r={5} fill={paints.sun} stroke="none" />
    </G>
  );
}

export function ErrorDrawing({ paints }: DrawingProps): ReactElement {
  return (
    <G stroke={paints.line} strokeWidth={2}>
      <Rect x={42} y={34} width={70} height={88} rx={12} fill={paints.surface} />
      <Path d="M56 55H98M56 68H86M56 81H72" stroke={paints.detail} strokeWidth={3} />
      <Circle cx={105} cy={105} r={21} fill={paints.blue} />
      <Path d="M105 94V107M105 115.5v.1" stroke={paints.white} strokeWidth={4} />
    </G>
  );
}

export function PrivacyDrawing({ paints }: DrawingProps): ReactElement {
  return (
    <G strokeWidth={2}>
      <Path
        d="M80 29C92 38 106 42 120 43V78C120 104 102 122 80 132C58 122 40 104 40 78V43C54 42 68 38 80 29Z"
        fill={paints.surface}
        stroke={paints.line}
      />
      <Path
        d="M80 39C90 45 100 48.5 112 50V78C112 99 98 114 80 123C62 114 48 99 48 78V50C60 48.5 70 45 80 39Z"
        fill={paints.blue}
      />
      <Path d="M71 76V69A9 9 0 0 1 89 69V76" stroke={paints.white} strokeWidth={3.5} />
      <Rect x={65} y={75} width={30} height={23} rx={5} fill={paints.white} />
      <Circle cx={80} cy={86.5} r={4} fill={paints.warm} />
    </G>
  );
}

export function PendingDrawing({ paints }: DrawingProps): ReactElement {
  return (
    <G stroke={paints.line} strokeWidth={2}>
      <Path
        d="M54 40C54 66 74 70 74 80S54 94 54 120H106C106 94 86 90 86 80S106 66 106 40Z"
        fill={paints.surface}
      />
      <Path
        d="M64 56H96C91 66 83 70 80 77C77 70 69 66 64 56ZM60 116C66 110 74 108 80 102C86 108 94 110 100 116Z"
        fill={paints.sun}
        stroke="none"
      />
      <Path d="M80 83V98" stroke={paints.warm} strokeDasharray="0.1 4.5" />
      <Rect x={47} y={32} width={66} height={9} rx={4.5} fill={paints.blue} />
      <Rect x={47} y={119} width={66} height={9} rx={4.5} fill={paints.blue} />
    </G>
  );
}
