const light = {
  page: '#F2F4F7',
  card: '#FFFFFF',
  edge: '#EAECF0',
  'field-edge': '#667085',
  track: '#D0D5DD',
  scrim: '#000000',
  title: '#101828',
  body: '#344054',
  muted: '#667085',
  navy: '#263F69',
  'on-navy': '#FFFFFF',
  /** Decoration only: its contrast on white is 2.77. */
  sky: '#0EA5E9',
  header: '#026AA2',
  'on-header': '#FFFFFF',
  primary: '#026AA2',
  'on-primary': '#FFFFFF',
  add: '#0086C9',
  danger: '#B42318',
  'on-danger': '#FFFFFF',
  pass: '#067647',
  'pass-fill': '#DCFAE6',
  warn: '#B54708',
  'warn-fill': '#FEF0C7',
  fail: '#B42318',
  'fail-fill': '#FEE4E2',
  info: '#026AA2',
  'info-fill': '#E0F2FE',
};

export type ColorName = keyof typeof light;
export type Palette = Record<ColorName, string>;

const dark: Palette = {
  ...light,
  page: '#0C111D',
  card: '#182230',
  edge: '#344054',
  track: '#475467',
  title: '#F9FAFB',
  body: '#D0D5DD',
  muted: '#98A2B3',
  navy: '#C6D4E2',
  'on-navy': '#001F42',
  header: '#003258',
  primary: '#36BFFA',
  'on-primary': '#001F42',
  add: '#36BFFA',
  pass: '#75E0A7',
  'pass-fill': '#053321',
  warn: '#FEC84B',
  'warn-fill': '#4E1D09',
  fail: '#FDA29B',
  'fail-fill': '#55160C',
  info: '#7CD4FD',
  'info-fill': '#062C41',
};

export const PALETTES: Record<'light' | 'dark', Palette> = { light, dark };

export const FONT_FAMILIES = {
  regular: 'DMSans_400Regular',
  medium: 'DMSans_500Medium',
  semibold: 'DMSans_600SemiBold',
  bold: 'DMSans_700Bold',
} as const;

export const FONT_SIZES = {
  eyebrow: { size: 12, lineHeight: 16 },
  caption: { size: 13, lineHeight: 18 },
  base: { size: 15, lineHeight: 21 },
  row: { size: 16, lineHeight: 22 },
  heading: { size: 18, lineHeight: 24 },
  section: { size: 22, lineHeight: 28 },
  numeral: { size: 26, lineHeight: 32 },
  headline: { size: 32, lineHeight: 38 },
  code: { size: 40, lineHeight: 46 },
} as const;

export const RADII = { badge: 8, notice: 12, card: 16, tile: 20, dialog: 28, sheet: 30 } as const;

export const SIZES = {
  gutter: 20,
  target: 48,
  field: 64,
  column: 640,
  dialog: 340,
  'tab-bar': 70,
  tabClearance: 88,
} as const;

export const SHADOWS = {
  card: { boxShadow: '0 1px 2px rgba(0, 0, 0, 0.06)' },
  floating: { boxShadow: '0 5px 10px rgba(0, 0, 0, 0.1)' },
  dialog: { boxShadow: '0 6px 12px rgba(0, 0, 0, 0.15)' },
  sheet: { boxShadow: '0 -8px 16px rgba(0, 0, 0, 0.12)' },
} as const;
