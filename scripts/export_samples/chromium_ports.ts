import type { Page } from '@playwright/test'
import { createHash, randomUUID } from 'node:crypto'
import { readFile } from 'node:fs/promises'
import { systemClock } from '@/adapters/device/system_clock'
import { createRemotePassSigner } from '@/adapters/wallet/remote_pass_signer'
import type { PassSigner } from '@/ports/wallet/wallet_ports'
import type { ExportFilePorts } from '@/services/export/export_files'
import { MemoryFileStore } from '../../dev/fakes/memory_file_store'

/** Returns the ports of the export builders, with files in memory and `page` as the printer. */
export function createChromiumPorts(page: Page): ExportFilePorts {
  const disk = new Map<string, Uint8Array>()
  const cacheFiles = new MemoryFileStore(disk, 'cache/')
  return {
    cacheFiles,
    documentFiles: new MemoryFileStore(disk, 'documents/'),
    clock: systemClock,
    loadPrintFonts: async () => ({
      regular: await readFontBase64('400Regular'),
      semibold: await readFontBase64('600SemiBold'),
    }),
    pdfPrinter: {
      async printToFile(html) {
        await page.setContent(html)
        await cacheFiles.write('print.pdf', await page.pdf({ preferCSSPageSize: true }))
        return cacheFiles.getUri('print.pdf')
      },
    },
  }
}

/** Returns the production signer, with `page` in place of Skia. */
export function createChromiumPassSigner(page: Page, signerUrl: string): PassSigner {
  return createRemotePassSigner(signerUrl, {
    clock: systemClock,
    cryptography: {
      createUuid: randomUUID,
      computeDigest: async (algorithm, bytes) => createHash(algorithm).update(bytes).digest('hex'),
    },
    async rasterizeSvg(source, size) {
      await page.setViewportSize({ width: size, height: size })
      await page.setContent(`<body style="margin: 0">${source}</body>`)
      return page.screenshot({ omitBackground: true })
    },
  })
}

function readFontBase64(style: string): Promise<string> {
  return readFile(
    require.resolve(`@expo-google-fonts/prompt/${style}/Prompt_${style}.ttf`),
    'base64',
  )
}
