/** An axis-aligned rectangle in fractions (0 to 1) of the image, with the origin at top left. */
export interface OcrBox {
  x: number
  y: number
  width: number
  height: number
}

/** A run of text on one baseline: a whole printed line, or one cell of a table row. */
export interface OcrLine {
  text: string
  /** From 0 to 1. */
  confidence: number
  box: OcrBox
}

/** The text of one image. The order of `lines` has no meaning. */
export interface OcrPage {
  lines: readonly OcrLine[]
}
