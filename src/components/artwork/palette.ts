import type { ColorScheme } from '@/theme';

/** The start and end colour of a gradient. */
export type Gradient = readonly [string, string];

const lightSolids = {
  line: '#1C3A6B',
  /** Secondary line work: creases, rules and ticks. */
  detail: '#93B1DD',
  shade: '#CBDDF7',
  accent: '#0B6AEB',
  /** Arrows and outlines on highlighted skin. */
  emphasis: '#0B6AEB',
  warm: '#F2A12E',
  white: '#FFFFFF',
};

const lightGradients = {
  backdrop: ['#F0F6FF', '#D9E8FD'],
  surface: ['#FFFFFF', '#EDF4FF'],
  navy: ['#2C518C', '#14284D'],
  blue: ['#5CA5FF', '#0A58CF'],
  pale: ['#D5E6FF', '#94BCF8'],
  beard: ['#A9BEDF', '#819DCB'],
  cream: ['#FFFFFF', '#DCE9FB'],
  sun: ['#FFD68A', '#F59E2E'],
  moon: ['#7FB4FF', '#2563D0'],
  /** A dose of product on skin. */
  dose: ['#8CC0FF', '#1673F0'],
} satisfies Record<string, Gradient>;

export type SolidName = keyof typeof lightSolids;
export type GradientName = keyof typeof lightGradients;

export const SOLIDS: Record<ColorScheme, Record<SolidName, string>> = {
  light: lightSolids,
  dark: {
    line: '#A3C2F2',
    detail: '#5C7DB3',
    shade: '#162748',
    accent: '#62A8FF',
    emphasis: '#FFFFFF',
    warm: '#FFC46B',
    white: '#FFFFFF',
  },
};

export const GRADIENTS: Record<ColorScheme, Record<GradientName, Gradient>> = {
  light: lightGradients,
  dark: {
    backdrop: ['#1A2B4E', '#111A31'],
    surface: ['#2A4473', '#1C3057'],
    navy: ['#16264A', '#0A1226'],
    blue: ['#62A8FF', '#1461DB'],
    pale: ['#4C76BA', '#2F5292'],
    beard: ['#122040', '#0A1226'],
    cream: ['#F4F8FF', '#B9CFF0'],
    sun: ['#FFDD9C', '#F5A338'],
    moon: ['#F2F7FF', '#9CC2FB'],
    dose: ['#FFFFFF', '#B4D3FF'],
  },
};
