/** In points, of which an inch has 72. */
export interface PaperSize {
  width: number
  height: number
  margin: number
}

const LETTER: PaperSize = { width: 612, height: 792, margin: 36 }
const A4: PaperSize = { width: 595, height: 842, margin: 36 }

const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ')
const CSS_PIXELS_PER_POINT = 96 / 72

export function getPaperSize(regionCode: string): PaperSize {
  return LETTER_REGION_CODES.includes(regionCode) ? LETTER : A4
}

export function getWidthInCssPixels({ width }: PaperSize): number {
  return Math.ceil(width * CSS_PIXELS_PER_POINT)
}
