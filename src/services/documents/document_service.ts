import { JPEG_MIME, type DocumentDetails, type PetDocument } from '@/domain/documents/document'
import type { Vaccine } from '@/domain/vaccines/vaccine'
import type { Draft } from '@/domain/vault/record_metadata'
import { isLiveRecordOfType } from '@/domain/vault/vault_record'
import type { Ports } from '@/ports/ports'
import type { BackgroundService } from '../common/background_service'
import type { CoreServices } from '../core_services'
import { createDocumentTexts, type DocumentTexts } from './document_texts'
import { saveStagedDocument, type NewDocument } from './save_staged_document'
import { SHARE_DIRECTORY, shareDocument } from './share_document'
import { createStagingArea, STAGING_DIRECTORY, type StagingArea } from './staging_area'

export interface DocumentService extends BackgroundService, Pick<DocumentTexts, 'readTexts'> {
  /** The caller must clear the area when its screen closes. */
  createStagingArea(): StagingArea
  /** Saves the files of `area`. The text of images becomes searchable shortly afterwards. */
  addDocument(document: NewDocument, area: StagingArea): Promise<PetDocument>
  /** Saves `vaccine` and, in the same write, any files of `area` as its certificate. */
  saveVaccineWithCertificate(vaccine: Draft<Vaccine>, area: StagingArea): Promise<void>
  /** Edits the current revision, which may have gained its OCR text since a form opened. */
  updateDetails(documentId: string, details: DocumentDetails): Promise<void>
  shareDocument(document: PetDocument): Promise<void>
}

export function createDocumentService(
  ports: Ports,
  { records, vault, reportError }: CoreServices,
): DocumentService {
  const texts = createDocumentTexts(ports, vault)

  async function addDocument(newDocument: NewDocument, area: StagingArea): Promise<PetDocument> {
    const document = await saveStagedDocument(ports, records, area, newDocument)
    if (document.mime === JPEG_MIME) texts.recognizeText(document).catch(reportError)
    return document
  }

  return {
    addDocument,
    readTexts: texts.readTexts,
    createStagingArea: () => createStagingArea(ports),
    shareDocument: (document) => shareDocument(ports, document),

    start() {
      // A termination can leave staged files, and a shared copy must outlast its share sheet.
      for (const directory of [STAGING_DIRECTORY, SHARE_DIRECTORY]) {
        ports.cacheFiles.removeDirectory(directory).catch(reportError)
      }
      return () => undefined
    },

    async updateDetails(documentId, { title, tag }) {
      const document = vault.getRecord(documentId)
      if (!isLiveRecordOfType(document, 'document')) {
        throw new Error(`No document has the id ${documentId}`)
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
