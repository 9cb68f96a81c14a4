import { parseScan } from '@/domain/scan/parser/parse_scan'
import { analyzePages } from '@/domain/scan/parser/scan_document'

const CHARACTER_WIDTH = 0.008
const ROW_PITCH = 0.024
const TEXT_HEIGHT = 0.014

export const SCAN_INPUT = {
  today: '2027-01-09',
  locale: 'en-US',
  pets: [
    { id: 'biscuit', name: 'Biscuit', species: 'dog', microchipNo: '999141002736518' },
    { id: 'moss', name: 'Moss', species: 'cat', microchipNo: '999112008459273' },
  ],
}

/** Lays out monospaced `text` as OCR lines. Two or more spaces separate the cells of a row. */
export function createOcrPage(text, getConfidence = () => 0.95) {
  const lines = text.split('\n').flatMap((row, rowIndex) =>
    [...row.matchAll(/\S+(?: \S+)*/g)].map((match) => ({
      text: match[0],
      confidence: getConfidence(match[0]),
      box: {
        x: match.index * CHARACTER_WIDTH,
        y: rowIndex * ROW_PITCH,
        width: match[0].length * CHARACTER_WIDTH,
        height: TEXT_HEIGHT,
      },
    })),
  )
  return { lines }
}

/** Returns the axis-aligned boxes of `page` after a turn and a zoom about the image's center. */
export function transformPage({ lines }, degrees, scale = 1) {
  const sine = Math.sin((degrees * Math.PI) / 180) * scale
  const cosine = Math.cos((degrees * Math.PI) / 180) * scale
  return {
    lines: lines.map(({ box, ...line }) => {
      const centerX = box.x + box.width / 2 - 0.5
      const centerY = box.y + box.height / 2 - 0.5
      const width = Math.abs(box.width * cosine) + Math.abs(box.height * sine)
      const height = Math.abs(box.width * sine) + Math.abs(box.height * cosine)
      const x = 0.5 + centerX * cosine - centerY * sine - width / 2
      const y = 0.5 + centerX * sine + centerY * cosine - height / 2
      return { ...line, box: { x, y, width, height } }
    }),
  }
}

export function analyzeText(text) {
  return analyzePages([createOcrPage(text)], SCAN_INPUT.locale)[0]
}

export function parsePages(pages, overrides = {}) {
  return parseScan({ ...SCAN_INPUT, pages, ...overrides })
}

/** Parses `text` as the body of a vet's document about Biscuit. */
export function parseText(text, overrides = {}) {
  return parsePages([createOcrPage(`Larkfield Vets\nPatient: Biscuit\n${text}`)], overrides)
}

/** Replaces each field in `parsed` with its value. */
export function getValues(parsed) {
  return JSON.parse(
    JSON.stringify(parsed, (_, node) => (node?.flagged === undefined ? node : node.value)),
  )
}
