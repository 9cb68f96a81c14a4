import { LIGHT_THEME } from '@/theme/colors'

const { colors, tones } = LIGHT_THEME

const TONE_RULES = Object.entries(tones).map(
  ([tone, { foreground, background }]) =>
    `.${tone} { --ink: ${foreground}; --tint: ${background} }`,
)

/** Statuses differ in fill and outline as well as colour, so that they read in black and white. */
export const CONTENT_STYLES = `
  ${TONE_RULES.join('\n')}
  * { box-sizing: border-box; margin: 0 }
  html { background: ${colors.card}; -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact }
  body { color: ${colors.text}; font-size: 9pt; line-height: 1.36 }
  body { overflow-wrap: anywhere; text-rendering: geometricPrecision }
  /* Kerning hides the decimal point of 7.5 under the 7, and a ligature breaks text search. */
  body { font-kerning: none; font-variant-ligatures: none }
  h1, h2, .brand { font-kerning: normal }
  bdi { white-space: pre-wrap }
  h1, h2, th, strong, .brand, .status { font-weight: 600 }
  h1, h2, .brand { color: ${colors.heading} }
  .muted, .caption, dt { color: ${colors.muted} }
  .caption, dt, thead th, .status { font-size: 8pt }

  header { display: flex; align-items: flex-end; justify-content: space-between; gap: 18pt }
  header { padding-bottom: 7pt; border-bottom: 1.5pt solid ${colors.heading} }
  h1 { font-size: 24pt; line-height: 1.1 }
  h1 bdi { margin-right: 4pt }
  h1 small { color: ${colors.primary}; font-size: 14pt; font-weight: 400; white-space: nowrap }
  .issuer { flex: none; text-align: right }
  .brand { font-size: 12pt }
  .brand svg { width: 14pt; height: 14pt; vertical-align: -2.5pt }
  footer { margin-top: 10pt; text-align: center; break-before: avoid }

  section { margin-top: 11pt }
  h2 { margin-bottom: 4pt; font-size: 11pt; break-after: avoid }
  h2::before { content: ''; display: inline-block; width: 7pt; height: 7pt; margin-right: 5pt }
  h2::before { border-radius: 50%; background: var(--ink) }

  table { width: 100%; border-spacing: 0; table-layout: fixed }
  tr { break-inside: avoid }
  tr.breakable { break-inside: auto }
  th, td, .empty { padding: 3pt 6pt; border-bottom: 0.75pt solid ${colors.divider} }
  th, td { text-align: left; vertical-align: top }
  th[scope='row'] { width: 16% }
  thead { break-after: avoid }
  thead th { border: 0; color: var(--ink); background: var(--tint) }
  thead th:first-child { border-radius: 4pt 0 0 4pt }
  thead th:last-child { border-radius: 0 4pt 4pt 0 }
  .notes, .empty { border-top: 0.75pt solid ${colors.divider} }

  .alerts { margin-top: 10pt; padding: 4pt; border: 1.5pt solid var(--ink); border-radius: 7pt }
  .alerts { background: var(--tint) }
  .alerts th, .alerts td { padding: 1.5pt 6pt; border: 0; font-size: 10.5pt }
  .alerts th { color: var(--ink) }

  .profile { display: flex; align-items: center; gap: 16pt; margin-top: 11pt; break-inside: avoid }
  .profile figure { flex: none; width: 78pt; text-align: center }
  .profile dl { flex: 1; display: grid; grid-template-columns: 3fr 3fr 4fr 4fr; gap: 7pt 10pt }
  .portrait { display: block; width: 78pt; height: 78pt; border-radius: 12pt; object-fit: cover }
  .portrait svg { width: 52pt; margin-top: 13pt }

  .contacts { display: grid; grid-template-columns: repeat(auto-fit, minmax(120pt, 1fr)); gap: 5pt }
  .contacts > div { padding: 5pt 7pt; border: 0.75pt solid ${colors.inputBorder}; border-radius: 7pt }
  .contacts > div { break-inside: avoid }
  .contacts strong { font-size: 10.5pt }

  .status { padding: 0.5pt 6pt; border: 0.75pt solid; border-radius: 9pt; white-space: nowrap }
  .status + .caption { margin-top: 2pt; color: ${tones.warning.foreground}; font-weight: 600 }
  .status.current { color: ${tones.success.foreground} }
  .status.expired { color: ${colors.card}; border-color: ${colors.danger}; background: ${colors.danger} }
  .status.unknown { color: ${tones.warning.foreground}; border-style: dashed }

  .weight-entry { display: inline-block; width: 20% }
  .weight-entry .muted { display: inline-block; min-width: 34pt }
  .chart { display: block; width: 100%; margin-bottom: 4pt; break-inside: avoid }
  .chart line { stroke: ${colors.inputBorder}; stroke-width: 0.4 }
  .chart text { fill: ${colors.muted}; font-size: 11px }
  .chart polyline { fill: none; stroke: var(--ink); stroke-width: 2; stroke-linejoin: round }
  .chart circle { fill: var(--ink) }

  .certificate { break-before: page }
  .certificate img { display: block; max-width: 100%; margin: 8pt auto 0 }`
