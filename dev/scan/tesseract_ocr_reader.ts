import { createWorker, OEM, PSM, type Line, type Word, type Worker } from 'tesseract.js'
import type { OcrLine } from '@/domain/scan/ocr_line'
import type { OcrReader } from '@/ports/scan/ocr_reader'

/** A gap of this many line heights separates two cells of a table row. */
const MIN_CELL_GAP = 1.2
/** A local threshold, which copes with a shadow across the page. */
const SAUVOLA_THRESHOLDING = '2'

async function startWorker(): Promise<Worker> {
  const worker = await createWorker('eng', OEM.LSTM_ONLY, {
    workerPath: '/vendor/worker.min.js',
    corePath: '/vendor/tesseract-core-simd-lstm.wasm.js',
    langPath: '/vendor',
    // The default cache shares its IndexedDB store with the preview's files.
    cacheMethod: 'none',
  })
  await worker.setParameters({
    tessedit_pageseg_mode: PSM.SPARSE_TEXT,
    thresholding_method: SAUVOLA_THRESHOLDING,
  })
  return worker
}

export function createTesseractOcrReader(): OcrReader {
  let pendingWorker: Promise<Worker> | undefined
  return {
    async read(imageUri) {
      pendingWorker ??= startWorker()
      const image = await (await fetch(imageUri)).blob()
      const size = await createImageBitmap(image)
      const { data } = await (await pendingWorker).recognize(image, {}, { blocks: true })
      const lines = (data.blocks ?? [])
        .flatMap(({ paragraphs }) => paragraphs.flatMap((paragraph) => paragraph.lines))
        .flatMap(splitIntoCells)
        .map((words) => toOcrLine(words, size))
      return { rotation: 0, lines }
    },
  }
}

function splitIntoCells({ words }: Line): Word[][] {
  const lineHeight = Math.max(...words.map(({ bbox }) => bbox.y1 - bbox.y0))
  const cells: Word[][] = []
  for (const word of words) {
    const previousWord = cells.at(-1)?.at(-1)
    const isSameCell =
      previousWord && word.bbox.x0 - previousWord.bbox.x1 < lineHeight * MIN_CELL_GAP
    if (isSameCell) cells.at(-1)?.push(word)
    else cells.push([word])
  }
  return cells
}

function toOcrLine(words: Word[], size: { width: number; height: number }): OcrLine {
  const x = Math.min(...words.map(({ bbox }) => bbox.x0)) / size.width
  const y = Math.min(...words.map(({ bbox }) => bbox.y0)) / size.height
  const right = Math.max(...words.map(({ bbox }) => bbox.x1)) / size.width
  const bottom = Math.max(...words.map(({ bbox }) => bbox.y1)) / size.height
  return {
    text: words.map(({ text }) => text).join(' '),
    confidence: words.reduce((sum, { confidence }) => sum + confidence, 0) / words.length / 100,
    box: { x, y, width: right - x, height: bottom - y },
  }
}
