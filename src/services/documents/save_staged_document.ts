import { PDF_MIME, type DocumentDetails, type PetDocument } from '@/domain/documents/document'
import { countPages, FileRejectionError } from '@/domain/documents/staged_file'
import type { Draft } from '@/domain/vault/record_metadata'
import { createVaultFilePath } from '@/domain/vault/vault_files'
import type { RecordDraft } from '@/domain/vault/vault_record'
import type { DevicePorts } from '@/ports/device/device_ports'
import type { StorageServices } from '../storage_services'
import { SAVE_JOURNAL_PATH, type SaveJournal } from './save_journal'
import type { StagingArea } from './staging_area'

export interface NewDocument extends DocumentDetails {
  petId: string
  ocrText?: string
  /** Returns the records that are saved in the same write as the document. */
  createLinkedDrafts?(documentId: string): RecordDraft[]
}

/**
 * Moves the staged files into the vault and saves their record. After a failure the vault holds
 * none of the files, and `area` holds them all for another attempt.
 */
export function saveStagedDocument(
  { cacheFiles, clock, cryptography, documentFiles }: DevicePorts,
  { records, vault, reportError }: StorageServices,
  area: StagingArea,
  { petId, title, tag, ocrText, createLinkedDrafts }: NewDocument,
): Promise<PetDocument> {
  function createPath(extension: string): string {
    return createVaultFilePath(cryptography.createUuid(), extension)
  }

  async function restoreStagedFile(vaultPath: string, stagedPath: string): Promise<void> {
    if (!cacheFiles.exists(stagedPath) && documentFiles.exists(vaultPath)) {
      await cacheFiles.importFile(documentFiles.getUri(vaultPath), stagedPath)
    }
    await documentFiles.removeFile(vaultPath)
  }

  return area.runWithFiles(async (stagedFiles) => {
    const files = stagedFiles.map((file) => ({
      ...file,
      vaultPath: createPath(file.mime === PDF_MIME ? 'pdf' : 'jpg'),
    }))
    const [firstFile, ...extraPages] = files
    if (!firstFile) throw new FileRejectionError('noFiles')

    const id = cryptography.createUuid()
    const ocrTextPath = createPath('txt')
    const draft: Draft<PetDocument> = {
      type: 'document',
      id,
      petId,
      title: title.trim(),
      tag,
      filePath: firstFile.vaultPath,
      extraPagePaths: extraPages.map(({ vaultPath }) => vaultPath),
      mime: firstFile.mime,
      pages: countPages(files),
      ...(ocrText ? { ocrTextPath } : {}),
      createdAt: clock.now(),
    }
    const journal: SaveJournal = {
      vaultName: vault.store.getState().name,
      documentId: id,
      paths: [ocrTextPath, ...files.map(({ vaultPath }) => vaultPath)],
    }

    try {
      await cacheFiles.write(SAVE_JOURNAL_PATH, JSON.stringify(journal))
      for (const { path, vaultPath } of files) {
        await documentFiles.importFile(cacheFiles.getUri(path), vaultPath)
      }
      if (ocrText) await documentFiles.write(ocrTextPath, ocrText)
      const [document] = await records.saveRecords([draft, ...(createLinkedDrafts?.(id) ?? [])])
      return document as PetDocument
    } catch (error) {
      await documentFiles.removeFile(ocrTextPath)
      for (const { path, vaultPath } of files) await restoreStagedFile(vaultPath, path)
      throw error
    } finally {
      await cacheFiles.removeFile(SAVE_JOURNAL_PATH).catch(reportError)
    }
  })
}
