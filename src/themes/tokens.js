export const spacing = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 20, xl: 24, xxl: 32 };

export const radius = { control: 8, card: 12, sheet: 16, full: 999 };

export const sizes = { touchTarget: 48, mainButton: 56, toolbar: 56, tabBar: 56 };

export const typography = {
  caption: { fontSize: 12, lineHeight: 16 },
  label: { fontSize: 14, lineHeight: 20 },
  body: { fontSize: 15, lineHeight: 22 },
  subtitle: { fontSize: 17, lineHeight: 24 },
  title: { fontSize: 20, lineHeight: 28 },
  headline: { fontSize: 24, lineHeight: 32 },
  display: { fontSize: 40, lineHeight: 48 },
};

export const fontWeights = { regular: '400', medium: '500', bold: '700' };

/** Upper bound of the system font scale in bars whose width is fixed: toolbar, tab bar and legend. */
export const BAR_FONT_SCALE_LIMIT = 1.3;
