/** Roles whose value is the same in both themes. */
const constantColors = {
  brand: '#003F75',
  brandDeep: '#002B52',
  accent: '#C9980A',
  onBrand: '#FFFFFF',
  onBrandSecondary: '#D6E2EE',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

export const lightColors = {
  ...constantColors,
  page: '#FFFFFF',
  card: '#F9FAFB',
  text: '#111827',
  textSecondary: '#4B5563',
  divider: '#E5E7EB',
  outline: '#6B7280',
  primary: '#003F75',
  onPrimary: '#FFFFFF',
  toolbar: '#003F75',
  danger: '#CD060E',
  onDanger: '#FFFFFF',
  warning: '#8A4B00',
  success: '#1B5E20',
};

export const darkColors = {
  ...constantColors,
  page: '#121212',
  card: '#1F1F1F',
  text: '#FFFFFF',
  textSecondary: '#9CA3AF',
  divider: '#374151',
  outline: '#9CA3AF',
  primary: '#5B9BD8',
  onPrimary: '#121212',
  toolbar: '#002B52',
  danger: '#F87171',
  onDanger: '#121212',
  warning: '#FFA940',
  success: '#34D17B',
};

/** Status colours: `text` on `tint` for pills and notices, `solid` for stripes and bars. */
export const tones = {
  danger: { text: '#501313', tint: '#F7C1C1', solid: '#FF4D4F' },
  warning: { text: '#412402', tint: '#FAC775', solid: '#FFA940' },
  success: { text: '#1B5E20', tint: '#DCFCE7', solid: '#34D17B' },
  info: { text: '#083344', tint: '#CFFAFE', solid: '#22D3EE' },
  neutral: { text: '#1F2937', tint: '#E5E7EB', solid: '#8B95A1' },
};
