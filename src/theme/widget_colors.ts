import { DARK_THEME, LIGHT_THEME, type Theme, type Tone, type ToneColors } from './colors'

/** The tone of each urgency and each kind of reminder. */
export const WIDGET_TONES = {
  overdue: 'danger',
  soon: 'warning',
  later: 'neutral',
  vaccine: 'vaccine',
  refill: 'medication',
  exam: 'visit',
  custom: 'document',
} as const satisfies Record<string, Tone>

export interface WidgetPalette extends Pick<
  Theme['colors'],
  'page' | 'card' | 'primary' | 'heading' | 'muted'
> {
  tones: Record<keyof typeof WIDGET_TONES, ToneColors>
}

function mapTones(getColors: (tone: Tone) => ToneColors): WidgetPalette['tones'] {
  const entries = Object.entries(WIDGET_TONES).map(([name, tone]) => [name, getColors(tone)])
  return Object.fromEntries(entries)
}

function toWidgetPalette({ colors, tones }: Theme): WidgetPalette {
  const { page, card, primary, heading, muted } = colors
  return { page, card, primary, heading, muted, tones: mapTones((tone) => tones[tone]) }
}

export const WIDGET_PALETTES: Record<'light' | 'dark' | 'tinted', WidgetPalette> = {
  light: toWidgetPalette(LIGHT_THEME),
  dark: toWidgetPalette(DARK_THEME),
  // A tinted iOS widget keeps only each colour's opacity, so an opaque fill would hide its text.
  tinted: {
    page: DARK_THEME.colors.page,
    card: '#FFFFFF14',
    primary: '#FFFFFF',
    heading: '#FFFFFF',
    muted: '#FFFFFFBF',
    tones: mapTones(() => ({ foreground: '#FFFFFF', background: '#FFFFFF29' })),
  },
}
