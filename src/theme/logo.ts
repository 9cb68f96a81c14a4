const PAD =
  'M50 44c8.5 0 13.5 6 18 13 3.5 5.4 11 9.5 11 18.5C79 84 73 89 65.5 89 59 89 55.5 86 50 86s-9 3-15.5 3C27 89 21 84 21 75.5c0-9 7.5-13.1 11-18.5 4.5-7 9.5-13 18-13Z'
const CROSS =
  'M48 56.5h4a2 2 0 0 1 2 2v5h5a2 2 0 0 1 2 2v4a2 2 0 0 1-2 2h-5v5a2 2 0 0 1-2 2h-4a2 2 0 0 1-2-2v-5h-5a2 2 0 0 1-2-2v-4a2 2 0 0 1 2-2h5v-5a2 2 0 0 1 2-2Z'
const TOES = [
  { x: 14, y: 46, radius: 9, angle: -24 },
  { x: 36.5, y: 25, radius: 10.5, angle: -8 },
  { x: 63.5, y: 25, radius: 10.5, angle: 8 },
  { x: 86, y: 46, radius: 9, angle: 24 },
]

/** Returns the Tailkeep mark, a paw with a cross cut out of its pad, as an SVG document. */
export function createLogoSvg(color: string): string {
  const toes = TOES.map(
    ({ x, y, radius, angle }) =>
      `<ellipse cx="${x}" cy="${y}" rx="${radius}" ry="${radius + 3.5}" transform="rotate(${angle} ${x} ${y})"/>`,
  )
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" fill="${color}"><path fill-rule="evenodd" d="${PAD}${CROSS}"/>${toes.join('')}</svg>`
}
