export const COLORS = {
  brand: '#274b46',
  brandLight: '#376a63',
  gold: '#fdd744',
  ink: '#191313',
  muted: '#5f6663',
  rule: '#d9dedc',
  white: '#ffffff',
  danger: '#b42318',
};

export interface Style {
  size: number;
  color: string;
  bold?: boolean;
}

export const STYLES = {
  kicker: { size: 9, color: COLORS.gold, bold: true },
  title: { size: 24, color: COLORS.white, bold: true },
  longTitle: { size: 15, color: COLORS.white, bold: true },
  subtitle: { size: 12, color: COLORS.white },
  heading: { size: 14, color: COLORS.brand, bold: true },
  moment: { size: 12, color: COLORS.ink, bold: true },
  time: { size: 12, color: COLORS.brand, bold: true },
  strong: { size: 10, color: COLORS.ink, bold: true },
  body: { size: 10, color: COLORS.ink },
  song: { size: 10, color: COLORS.brandLight, bold: true },
  detail: { size: 9, color: COLORS.muted },
} satisfies Record<string, Style>;

/** US Letter, in points. */
export const PAGE = { width: 612, height: 792, margin: 44, bottom: 736, footer: 752 };
export const CONTENT_WIDTH = PAGE.width - 2 * PAGE.margin;
