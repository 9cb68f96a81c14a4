import { cpSync } from 'node:fs'
import { basename, join } from 'node:path'

/** The browser preview serves these itself. By default tesseract.js fetches them from a CDN. */
const MODULE_PATHS = [
  'tesseract.js/dist/worker.min.js',
  'tesseract.js-core/tesseract-core-simd-lstm.wasm.js',
  '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
]

// unpdf exports its PDF.js build to `import` only, so `require.resolve` cannot name it.
const pdfJsPath = join(require.resolve('unpdf'), '../pdfjs.mjs')

for (const sourcePath of [...MODULE_PATHS.map((path) => require.resolve(path)), pdfJsPath]) {
  cpSync(sourcePath, join(__dirname, '../public/vendor', basename(sourcePath)))
}
