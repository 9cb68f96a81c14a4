/** A foreground colour with the tinted background that it is legible on. */
export interface ToneColors {
  foreground: string
  background: string
}

export type Tone =
  | 'info'
  | 'neutral'
  | 'danger'
  | 'warning'
  | 'success'
  | 'vaccine'
  | 'visit'
  | 'medication'
  | 'weight'
  | 'document'

const LIGHT_COLORS = {
  bar: '#2E759E',
  onBar: '#FFFFFF',
  /** A control on `bar`. */
  barControl: '#225877',
  toast: '#12303F',
  emergency: '#BF1737',
  primary: '#2E759E',
  onPrimary: '#FFFFFF',
  /** Too light to carry text. */
  accent: '#5FA7D1',
  page: '#FFF9F1',
  card: '#FFFFFF',
  tint: '#E8F4F8',
  heading: '#225877',
  text: '#1F2937',
  muted: '#5B6673',
  divider: '#E5E7EB',
  /** The border of a chip, an outline button or a sheet's option. */
  outline: '#D9DFE5',
  inputBorder: '#8793A1',
  danger: '#BF1737',
  /** Meter fills, which carry no text. */
  warningFill: '#FF9531',
  successFill: '#15AD90',
  chartFillTop: 'rgba(95, 167, 209, 0.4)',
  chartFillBottom: 'rgba(95, 167, 209, 0)',
  backdrop: 'rgba(13, 26, 33, 0.55)',
  shadow: 'rgba(34, 88, 119, 0.12)',
}

export type ColorName = keyof typeof LIGHT_COLORS

export interface Theme {
  isDark: boolean
  colors: Record<ColorName, string>
  tones: Record<Tone, ToneColors>
}

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: LIGHT_COLORS,
  tones: {
    info: { foreground: '#225877', background: '#E8F4F8' },
    neutral: { foreground: '#5B6673', background: '#F1F3F5' },
    danger: { foreground: '#BF1737', background: '#FEF2F2' },
    warning: { foreground: '#92400E', background: '#FEF3C7' },
    success: { foreground: '#0B7360', background: '#E6FFFA' },
    vaccine: { foreground: '#BE185D', background: '#FDE9F3' },
    visit: { foreground: '#1D4ED8', background: '#E7F0FE' },
    medication: { foreground: '#047857', background: '#E2F7F0' },
    weight: { foreground: '#6D28D9', background: '#F1EBFE' },
    document: { foreground: '#B45309', background: '#FEF3E2' },
  },
}

export const DARK_THEME: Theme = {
  isDark: true,
  colors: {
    ...LIGHT_COLORS,
    bar: '#1A4359',
    barControl: '#12303F',
    toast: '#225877',
    primary: '#7DBDE3',
    onPrimary: '#0D1A21',
    page: '#0D1A21',
    card: '#16262F',
    tint: '#1D3543',
    heading: '#E6F1F8',
    text: '#E6F1F8',
    muted: '#9FB3C0',
    divider: '#263C49',
    outline: '#3A5565',
    inputBorder: '#647C8A',
    danger: '#FF9AA8',
    backdrop: 'rgba(0, 0, 0, 0.6)',
    shadow: 'rgba(0, 0, 0, 0.3)',
  },
  tones: {
    info: { foreground: '#E6F1F8', background: '#1D3543' },
    neutral: { foreground: '#9FB3C0', background: '#21343F' },
    danger: { foreground: '#FF9AA8', background: '#3D1A22' },
    warning: { foreground: '#FCD34D', background: '#3A2E10' },
    success: { foreground: '#5EDCC1', background: '#10332D' },
    vaccine: { foreground: '#F9A8D4', background: '#3B1C2E' },
    visit: { foreground: '#93C5FD', background: '#172B4A' },
    medication: { foreground: '#6EE7B7', background: '#11332A' },
    weight: { foreground: '#C4B5FD', background: '#2A2248' },
    document: { foreground: '#FDBA74', background: '#3A2712' },
  },
}

export const DISABLED_OPACITY = 0.45

export const AVATAR_BACKGROUNDS = {
  peach: '#FBDDB9',
  mint: '#C5E6D6',
  lilac: '#DDD3FA',
  sky: '#C7E5F9',
  rose: '#F9D2D5',
  slate: '#D9DFE5',
}
