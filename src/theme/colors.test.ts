import { DARK_THEME, LIGHT_THEME } from './colors'

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4
  })
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function getContrast(colorPair) {
  const luminances = colorPair.map((color) => getLuminance(color) + 0.05)
  return Math.max(...luminances) / Math.min(...luminances)
}

it.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
])('gives all text a contrast of 4.5 in the %s theme', (_, { colors, tones }) => {
  const surfaces = [colors.page, colors.card, colors.tint]
  const textColors = [colors.heading, colors.text, colors.muted, colors.primary, colors.danger]
  const pairs = [
    ...surfaces.flatMap((surface) => textColors.map((textColor) => [surface, textColor])),
    ...[colors.bar, colors.barControl, colors.emergency, colors.toast].map((surface) => [
      surface,
      colors.onBar,
    ]),
    ...Object.values(tones).map(({ background, foreground }) => [background, foreground]),
    [colors.primary, colors.onPrimary],
  ]

  expect(pairs.filter((pair) => getContrast(pair) < 4.5)).toEqual([])
})
