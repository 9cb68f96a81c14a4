import { getContentPaths, type PetDocument } from '@/domain/documents/document'
import { createSearchableText, type SearchableText } from '@/domain/documents/document_search'
import { joinOcrText } from '@/domain/documents/ocr_text'
import type { OcrPage } from '@/domain/scan/ocr_line'
import { createVaultFilePath } from '@/domain/vault/vault_files'
import { isLiveRecordOfType } from '@/domain/vault/vault_record'
import type { Ports } from '@/ports/ports'
import type { Vault } from '../vault/vault'

export interface DocumentTexts {
  /** Runs OCR on a stored image document, and attaches the text to its current revision. */
  recognizeText(document: PetDocument): Promise<void>
  /** Returns OCR texts by document id, omitting those whose file is not on this device. */
  readTexts(documents: readonly PetDocument[]): Promise<Map<string, SearchableText>>
}

export function createDocumentTexts(ports: Ports, vault: Vault): DocumentTexts {
  const { cryptography, documentFiles, ocrReader } = ports
  const cachedTexts = new WeakMap<PetDocument, SearchableText>()

  /** Returns false when the document has been deleted. */
  async function saveTextPath(id: string, ocrTextPath: string): Promise<boolean> {
    const revisions = await vault.commit(() => {
      const document = vault.getRecord(id)
      return isLiveRecordOfType(document, 'document') ? [{ ...document, ocrTextPath }] : []
    })
    return revisions.length > 0
  }

  async function readText(document: PetDocument): Promise<SearchableText | undefined> {
    const { ocrTextPath } = document
    if (!cachedTexts.has(document) && ocrTextPath && documentFiles.exists(ocrTextPath)) {
      cachedTexts.set(document, createSearchableText(await documentFiles.readText(ocrTextPath)))
    }
    return cachedTexts.get(document)
  }

  return {
    async recognizeText(document) {
      const pages: OcrPage[] = []
      for (const path of getContentPaths(document)) {
        if (documentFiles.exists(path)) pages.push(await ocrReader.read(documentFiles.getUri(path)))
      }
      const text = joinOcrText(pages)
      if (!text) return

      const ocrTextPath = createVaultFilePath(cryptography.createUuid(), 'txt')
      let isAttached = false
      try {
        await documentFiles.write(ocrTextPath, text)
        isAttached = await saveTextPath(document.id, ocrTextPath)
      } finally {
        if (!isAttached) await documentFiles.removeFile(ocrTextPath)
      }
    },

    async readTexts(documents) {
      const textsById = new Map<string, SearchableText>()
      for (const document of documents) {
        const text = await readText(document)
        if (text) textsById.set(document.id, text)
      }
      return textsById
    },
  }
}
