import { getContentPaths, JPEG_MIME, type PetDocument } from '@/domain/documents/document'
import { joinOcrText } from '@/domain/documents/ocr_text'
import type { OcrPage } from '@/domain/scan/ocr_line'
import { createVaultFilePath } from '@/domain/vault/vault_files'
import { isLiveRecordOfType } from '@/domain/vault/vault_record'
import type { Ports } from '@/ports/ports'
import { createTaskQueue } from '../common/task_queue'
import type { StorageServices } from '../storage_services'

/** Returns a function that queues OCR for an image document without text, once per launch. */
export function createTextRecognizer(
  { cryptography, documentFiles, ocrReader }: Ports,
  { vault, settings, reportError }: StorageServices,
): (document: PetDocument) => void {
  const enqueue = createTaskQueue()
  const queuedIds = new Set<string>()

  function findDocument(id: string): PetDocument | undefined {
    const record = vault.getRecord(id)
    return isLiveRecordOfType(record, 'document') ? record : undefined
  }

  /** `updatedAt` advances by 1 ms, so any edit or deletion on another device wins over the text. */
  async function saveTextPath(id: string, ocrTextPath: string): Promise<void> {
    const document = findDocument(id)
    // During a switch, the write would be queued behind it and reach the other vault.
    const isSwitchingVault = settings.getState().openVault.name !== vault.store.getState().name
    if (!document || isSwitchingVault) return
    const revision = { updatedAt: document.updatedAt + 1, revisionId: cryptography.createUuid() }
    const updatedDocument: PetDocument = { ...document, ...revision, ocrTextPath }
    await vault.merge([updatedDocument], { isPendingSync: true })
  }

  async function recognizeText(document: PetDocument): Promise<void> {
    const pages: OcrPage[] = []
    for (const path of getContentPaths(document)) {
      if (documentFiles.exists(path)) pages.push(await ocrReader.read(documentFiles.getUri(path)))
    }
    const text = joinOcrText(pages)
    if (!text) return

    const ocrTextPath = createVaultFilePath(cryptography.createUuid(), 'txt')
    try {
      await documentFiles.write(ocrTextPath, text)
      await saveTextPath(document.id, ocrTextPath)
    } finally {
      const isReferenced = findDocument(document.id)?.ocrTextPath === ocrTextPath
      if (!isReferenced) await documentFiles.removeFile(ocrTextPath)
    }
  }

  return function queueRecognition(document) {
    if (document.mime !== JPEG_MIME || document.ocrTextPath || queuedIds.has(document.id)) return
    if (!getContentPaths(document).every((path) => documentFiles.exists(path))) return
    queuedIds.add(document.id)
    enqueue(() => recognizeText(document)).catch(reportError)
  }
}
