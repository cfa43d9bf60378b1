import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import type { ProductForm } from '@domain/routine/routine';

import type { DrawingProps } from './Canvas';

interface ContainerShape {
  body: string;
  cap: string;
  highlight: string;
  labelY: number;
}

/** Every container is centred on x = 80 and stands on y = 136. */
const SHAPES: Record<ProductForm, ContainerShape> = {
  tube: {
    body: 'M54 24H106V32C105 60 100 92 96 116H64C60 92 55 60 54 32ZM54 32H106',
    cap: 'M64 116H96V132Q96 136 92 136H68Q64 136 64 132Z',
    highlight: 'M61 40L62.5 54',
    labelY: 58,
  },
  pump: {
    body: 'M68 56H92Q105 56 105 69V128Q105 136 97 136H63Q55 136 55 128V69Q55 56 68 56Z',
    cap: 'M69 56V46Q69 44 71 44H77V33H83V44H89Q91 44 91 46V56ZM89 33H66L56 35V29Q62 24 70 24H86Q89 24 89 27Z',
    highlight: 'M61.5 70V90',
    labelY: 82,
  },
  dropper: {
    body: 'M70 68H90C90 74 104 73 104 86V128Q104 136 96 136H64Q56 136 56 128V86C56 73 70 74 70 68Z',
    cap: 'M67 68V54Q67 51 70 51H90Q93 51 93 54V68ZM73 51V31A7 7 0 0 1 87 31V51Z',
    highlight: 'M62 87V104',
    labelY: 91,
  },
  jar: {
    body: 'M42 84H118Q122 86 122 92V122Q122 136 108 136H52Q38 136 38 122V92Q38 86 42 84Z',
    cap: 'M44 62H116Q121 62 121 67V84H39V67Q39 62 44 62Z',
    highlight: 'M46 95V116',
    labelY: 95,
  },
  bottle: {
    body: 'M70 46H90Q103 49 103 62V129Q103 136 96 136H64Q57 136 57 129V62Q57 49 70 46Z',
    cap: 'M68 46V28Q68 24 72 24H88Q92 24 92 28V46Z',
    highlight: 'M63 63V86',
    labelY: 76,
  },
};

interface ContainerProps extends DrawingProps {
  form: ProductForm;
  fill: string;
}

export function Container({ form, fill, paints }: ContainerProps): ReactElement {
  const { body, cap, highlight, labelY } = SHAPES[form];
  return (
    <G strokeWidth={2}>
      <Path d={body} fill={fill} stroke={paints.line} />
      <Path d={cap} fill={paints.navy} stroke={paints.line} />
      <Path d={highlight} stroke={paints.white} strokeWidth={2.5} opacity={0.6} />
      <Rect
        x={68}
        y={labelY}
        width={24}
        height={30}
        rx={4}
        fill={paints.white}
        stroke={paints.detail}
        strokeWidth={1}
      />
      <Path d={`M74 ${labelY + 10}h12m-12 6h12m-12 6h6`} stroke={paints.detail} />
    </G>
  );
}
