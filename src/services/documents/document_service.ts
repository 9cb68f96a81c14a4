import type { DocumentDetails, PetDocument } from '@/domain/documents/document'
import { createSearchableText, type SearchableText } from '@/domain/documents/document_search'
import type { Vaccine } from '@/domain/vaccines/vaccine'
import type { Draft } from '@/domain/vault/record_metadata'
import { isLiveRecordOfType } from '@/domain/vault/vault_record'
import type { Ports } from '@/ports/ports'
import type { BackgroundService } from '../common/background_service'
import type { CoreServices } from '../core_services'
import { rollBackInterruptedSave } from './save_journal'
import { saveStagedDocument, type NewDocument } from './save_staged_document'
import { SHARE_DIRECTORY, shareDocument } from './share_document'
import { createStagingArea, STAGING_DIRECTORY, type StagingArea } from './staging_area'
import { createTextRecognizer } from './text_recognition'

export interface DocumentService extends BackgroundService {
  /** The caller must clear the area when its screen closes. */
  createStagingArea(): StagingArea
  /** Saves the files of `area`. The text of images becomes searchable shortly afterwards. */
  addDocument(document: NewDocument, area: StagingArea): Promise<PetDocument>
  /** Saves `vaccine` and, in the same write, any files of `area` as its certificate. */
  saveVaccineWithCertificate(vaccine: Draft<Vaccine>, area: StagingArea): Promise<void>
  /** Edits the current revision, which may have gained its OCR text since a form opened. */
  updateDetails(documentId: string, details: DocumentDetails): Promise<void>
  /** Returns the stored OCR texts by document id, and queues OCR for each photo without one. */
  readTexts(documents: readonly PetDocument[]): Promise<Map<string, SearchableText>>
  shareDocument(document: PetDocument): Promise<void>
}

export function createDocumentService(ports: Ports, core: CoreServices): DocumentService {
  const { cacheFiles, documentFiles } = ports
  const { records, vault, reportError } = core
  const queueRecognition = createTextRecognizer(ports, core)
  const cachedTexts = new WeakMap<PetDocument, SearchableText>()

  async function addDocument(newDocument: NewDocument, area: StagingArea): Promise<PetDocument> {
    const document = await saveStagedDocument(ports, core, area, newDocument)
    queueRecognition(document)
    return document
  }

  async function readText(document: PetDocument): Promise<SearchableText | undefined> {
    const { ocrTextPath } = document
    if (!cachedTexts.has(document) && ocrTextPath && documentFiles.exists(ocrTextPath)) {
      cachedTexts.set(document, createSearchableText(await documentFiles.readText(ocrTextPath)))
    }
    return cachedTexts.get(document)
  }

  /** A termination can leave staged files, and a shared copy must outlast its share sheet. */
  async function removeTemporaryFiles(): Promise<void> {
    await rollBackInterruptedSave(ports, vault)
    await cacheFiles.removeDirectory(STAGING_DIRECTORY)
    await cacheFiles.removeDirectory(SHARE_DIRECTORY)
  }

  return {
    addDocument,
    createStagingArea: () => createStagingArea(ports),
    shareDocument: (document) => shareDocument(ports, document),

    start() {
      removeTemporaryFiles().catch(reportError)
      return () => undefined
    },

    async readTexts(documents) {
      const textsById = new Map<string, SearchableText>()
      for (const document of documents) {
        const text = await readText(document)
        if (text) textsById.set(document.id, text)
        else queueRecognition(document)
      }
      return textsById
    },

    async updateDetails(documentId, { title, tag }) {
      const document = vault.getRecord(documentId)
      if (!isLiveRecordOfType(document, 'document')) {
        throw new Error(`documentId ${documentId} is not the id of a live document`)
      }
      await records.saveRecord({ ...document, title: title.trim(), tag })
    },

    async saveVaccineWithCertificate(vaccine, area) {
      const hasCertificate = await area.runWithFiles(async (files) => files.length > 0)
      const certificate: NewDocument = {
        petId: vaccine.petId,
        title: `${vaccine.name} certificate`,
        tag: 'vaccineCert',
        createLinkedDrafts: (sourceDocId) => [{ ...vaccine, sourceDocId }],
      }
      await (hasCertificate ? addDocument(certificate, area) : records.saveRecord(vaccine))
    },
  }
}
