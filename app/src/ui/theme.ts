import { useColorScheme, useWindowDimensions } from 'react-native';

const LIGHT_COLORS = {
  page: '#F4F7F8',
  card: '#FFFFFF',
  fill: '#E9F0F3',
  line: '#DCE5E9',
  outline: '#7C919B',
  ink: '#0B2530',
  muted: '#526872',
  action: '#08707F',
  onAction: '#FFFFFF',
  actionFill: '#DEF0F2',
  good: '#146C37',
  goodFill: '#DCF5E1',
  warning: '#7F4A00',
  warningFill: '#FDEFD3',
  danger: '#B3261E',
  dangerFill: '#FCE8E6',
};
export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  page: '#0A1A22',
  card: '#112731',
  fill: '#1A3440',
  line: '#22404D',
  outline: '#5E7A87',
  ink: '#EAF3F6',
  muted: '#9DB3BD',
  action: '#4FD1DF',
  onAction: '#0A1A22',
  actionFill: '#173D48',
  good: '#8FE3A6',
  goodFill: '#143B2B',
  warning: '#F6C877',
  warningFill: '#3D3018',
  danger: '#FF9D92',
  dangerFill: '#432221',
};

/** For content drawn on wind colours, photos and scenes, which are the same in both themes. */
export const FIXED_COLORS = {
  ink: '#0B2530',
  white: '#FFFFFF',
  brand: '#08707F',
  pin: '#4FD1DF',
  scrim: '#06161DB8',
  black: '#000000',
};

export const RADII = { small: 8, medium: 14, large: 20, pill: 999 };
export const PAGE_MARGIN = 16;
export const MIN_TARGET_SIZE = 44;

const CALM_COLOR = '#E6EEF2';
const WIND_SCALE = [
  { minKn: 35, color: '#D59BE8' },
  { minKn: 30, color: '#F58273' },
  { minKn: 25, color: '#F7A94B' },
  { minKn: 20, color: '#F2DC5D' },
  { minKn: 15, color: '#7FD67F' },
  { minKn: 12, color: '#8FDCCB' },
  { minKn: 8, color: '#BFE3F2' },
];

export function getWindColor(speedKn: number | null): string {
  return WIND_SCALE.find((step) => speedKn !== null && speedKn >= step.minKn)?.color ?? CALM_COLOR;
}

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}

/** True on small phones and with large text, where decoration must give way to words. */
export function useIsCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < 360;
}

/** The same element for the same UUID. `digitIndex` makes independent choices from one id. */
export function pickById<Options extends readonly [unknown, ...unknown[]]>(
  options: Options,
  id: string,
  digitIndex = 0,
): Options[number] {
  return options[parseInt(id.slice(digitIndex, digitIndex + 2), 16) % options.length] ?? options[0];
}
