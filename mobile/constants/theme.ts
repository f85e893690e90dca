/** Every colour of the app. Tailwind makes classes of them (`bg-brand-light`); code reads them where it needs a value. */
export const colors = {
  brand: { DEFAULT: '#274b46', light: '#376a63', tint: '#f3f8f7' },
  gold: '#fdd744',
  ink: '#191313',
  muted: '#5f6663',
  surface: '#ffffff',
  canvas: '#f6f8f7',
  quiet: '#f3f4f6',
  hairline: '#eef0ef',
  line: { DEFAULT: '#e1e4e3', strong: '#858c89' },
  scrim: 'rgba(25, 19, 19, 0.5)',
  success: { DEFAULT: '#166534', tint: '#e9fcf1' },
  warning: { DEFAULT: '#854d0e', tint: '#fef7e3', solid: '#d9a00b' },
  danger: { DEFAULT: '#b42318', tint: '#fef0ee', solid: '#dc2626' },
  info: { DEFAULT: '#1e4f8f', tint: '#ebf3fe' },
  neutral: { DEFAULT: '#4b5563', tint: '#f3f4f6' },
  show: { DEFAULT: '#12211f', card: '#23312f', control: '#2c3937', muted: '#b4c4c0', banned: '#7f1d1d' },
} as const;

/** A pale tint under dark text of the same hue, for chips and banners. */
export type Tone = 'neutral' | 'success' | 'warning' | 'danger' | 'info';

/** The colours that text and icons take. */
export const textColors = {
  ink: colors.ink,
  muted: colors.muted,
  brand: colors.brand.DEFAULT,
  inverse: colors.surface,
  inverseMuted: colors.show.muted,
  gold: colors.gold,
  neutral: colors.neutral.DEFAULT,
  success: colors.success.DEFAULT,
  warning: colors.warning.DEFAULT,
  danger: colors.danger.DEFAULT,
  info: colors.info.DEFAULT,
} as const;

export type TextTone = keyof typeof textColors;

export const fonts = { regular: 'Onest_400Regular', medium: 'Onest_500Medium', semibold: 'Onest_600SemiBold' } as const;

/** Font size and line height. */
export const typeScale = {
  display: [40, 46],
  title: [30, 36],
  heading: [20, 26],
  body: [16, 22],
  detail: [14, 20],
  caption: [12, 16],
} as const;

export const layout = { maxContentWidth: 640 } as const;

export const eventCoverColors = {
  wedding: { ground: colors.brand.DEFAULT, accent: colors.gold },
  birthday: { ground: '#7c3a2d', accent: '#f6cfc6' },
  corporate: { ground: '#27456b', accent: '#c9e2f0' },
  other: { ground: '#563a6e', accent: '#e9d3ec' },
} as const;

export const songCoverColors = [
  { ground: '#f5d9a0', disc: '#b4560f' },
  { ground: '#cfe3dc', disc: colors.brand.light },
  { ground: '#d6d8f3', disc: '#4c51a3' },
  { ground: '#e9d3ec', disc: '#86438f' },
  { ground: '#c9e2f0', disc: '#24688a' },
  { ground: '#f6cfc6', disc: '#b5432f' },
] as const;
