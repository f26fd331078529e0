export const palette = {
  teal: '#0a7ea4',
  /** For teal text on grey or on a tint. */
  tealDark: '#065d7a',
  text: '#11181C',
  secondaryText: '#687076',
  divider: '#E1E3E5',
  /** The edge of a control, which must stand out more than a divider. */
  outline: '#8A9298',
  page: '#F5F5F5',
  card: '#FFFFFF',
  /** A row under the pointer. */
  hovered: '#F3F9FB',
  star: '#B26A00',
  backdrop: 'rgba(0, 0, 0, 0.5)',
  /** The gradient behind the lowest price. */
  highlight: ['#E9F7EA', '#FBFEFB'],
} as const;

/** Each pair has a contrast of 4.5 or more. */
export const tones = {
  teal: { text: palette.tealDark, tint: '#E1EFF4' },
  green: { text: '#1B5E20', tint: '#DBEFDC' },
  amber: { text: '#7A4B00', tint: '#FFEACC' },
  red: { text: '#B71C1C', tint: '#FDD9D7' },
  blue: { text: '#0D47A1', tint: '#D3EAFD' },
  grey: { text: '#3F474C', tint: palette.divider },
} as const;
export type Tone = keyof typeof tones;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, huge: 32 } as const;
export const typeSize = { xs: 12, sm: 14, md: 16, lg: 18, xl: 20, xxl: 24, huge: 32 } as const;
export const lineHeightOf = (fontSize: number): number => Math.round(fontSize * 1.35);
/** `drawn` is for SVG and plain HTML, which do not know React Native's name for the system's typeface. */
export const fonts = { system: 'System', drawn: 'Roboto, Helvetica, Arial, sans-serif' } as const;
export const radius = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, round: 999 } as const;
export const iconSize = { sm: 16, md: 20, lg: 24, xl: 40, huge: 48 } as const;

export const size = {
  line: 1,
  focusRing: 2,
  bar: 8,
  chip: 34,
  touch: 44,
  control: 48,
  roundButton: 56,
  tabBar: 56,
  mark: 88,
  quantityBox: 92,
  textArea: 112,
  /** It ends in the middle of a line, which shows that there is more to scroll to. */
  clashText: 88,
  chipLabel: 200,
  sideBar: 224,
  /** The window's width from which the app is laid out for a desk. */
  desk: 1024,
  /** The least widths, at a desk, of a field beside another, a footer's buttons, the lesser column, and a term. */
  pairedField: 200,
  footerButtons: 280,
  sideColumn: 340,
  term: 174,
  narrowColumn: 440,
  column: 720,
  wideColumn: 1120,
} as const;

/** Of a list at a desk. A column has a width, and a share of the spare room. */
export const listSize = {
  row: 46,
  search: 280,
  column: {
    count: { width: 80, grow: 0 },
    pill: { width: 120, grow: 1 },
    short: { width: 132, grow: 1 },
    medium: { width: 164, grow: 1 },
    long: { width: 216, grow: 1, shrink: 1 },
    title: { width: 240, grow: 5, shrink: 1 },
  },
} as const;

/** Of the comparison's tables and chart. */
export const comparisonSize = {
  supplier: { least: 124, readable: 160, most: 280 },
  title: 160,
  bid: 100,
  chartRow: 40,
  desk: 1024,
} as const;

/** Of the price grid. */
export const gridSize = {
  row: { narrow: 80, wide: 64 },
  item: { least: 120, readable: 260, most: 380 },
  headings: 84,
  price: 104,
  basket: 360,
  footerPart: 240,
} as const;

export const shadow = {
  card: '0 1px 3px rgba(0, 0, 0, 0.12)',
  raised: '0 3px 10px rgba(0, 0, 0, 0.25)',
} as const;

export const opacity = { pressed: 0.6 } as const;
