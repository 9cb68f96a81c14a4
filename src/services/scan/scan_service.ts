import { AccessError, findEditDenial, getTier } from '@/domain/access/access'
import { joinOcrText } from '@/domain/documents/ocr_text'
import { isStagedImage } from '@/domain/documents/staged_file'
import { parseScan } from '@/domain/scan/parser/parse_scan'
import { toRecordDrafts, type Review } from '@/domain/scan/review/review'
import type { ReviewContext } from '@/domain/scan/review/review_item'
import { getDocumentDetails } from '@/domain/scan/review/review_summary'
import type { ScannedPage, ScanResult } from '@/domain/scan/scan_result'
import { getPets } from '@/domain/vault/household'
import type { Ports } from '@/ports/ports'
import type { BackgroundService } from '../common/background_service'
import type { CoreServices } from '../core_services'
import { saveStagedDocument } from '../documents/save_staged_document'
import type { StagingArea } from '../documents/staging_area'
import { assertAllowed } from '../records/record_service'

interface ReadOptions {
  signal: AbortSignal
  onProgress(readPageCount: number): void
}

interface ConfirmedScan {
  pages: readonly ScannedPage[]
  review: Required<Review>
  context: ReviewContext
}

/** Both methods reject with `AccessError` on the free tier. */
export interface ScanService extends BackgroundService {
  /** Reads and parses the pages of `area`. Returns undefined once `signal` has aborted. */
  readScan(area: StagingArea, options: ReadOptions): Promise<ScanResult | undefined>
  /** Saves the reviewed records and the pages of `area` in one write, or nothing. */
  saveScan(area: StagingArea, scan: ConfirmedScan): Promise<void>
}

export function createScanService(ports: Ports, core: CoreServices): ScanService {
  const { calendar, settings, vault } = core
  return {
    async readScan(area, { signal, onProgress }) {
      assertAllowed(findEditDenial(vault.index, settings.getState()))
      if (getTier(vault.index, settings.getState()) === 'free') throw new AccessError('paidFeature')

      const images = await area.runWithFiles(async (files) => files.filter(isStagedImage))
      const pages: ScannedPage[] = []
      for (const image of images) {
        if (signal.aborted) break
        onProgress(pages.length)
        pages.push({ image, ...(await ports.ocrReader.read(image.uri)) })
      }
      if (signal.aborted) return undefined

      const parsedScan = parseScan({
        pages,
        pets: getPets(vault.index),
        today: calendar.store.getState(),
        locale: ports.locale.languageTag,
      })
      return { pages, parsedScan }
    },

    async saveScan(area, { pages, review, context }) {
      await saveStagedDocument(ports, core, area, {
        ...getDocumentDetails(review),
        petId: review.petId,
        ocrText: joinOcrText(pages),
        createLinkedDrafts: (documentId) => toRecordDrafts(review, documentId, context),
      })
    },
  }
}
