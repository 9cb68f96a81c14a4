import type { DevicePorts } from '@/ports/device/device_ports'
import type { Vault } from '../vault/vault'
import { STAGING_DIRECTORY } from './staging_area'

/** Exists from before a document's files are moved into the vault until its record is written. */
export const SAVE_JOURNAL_PATH = `${STAGING_DIRECTORY}/save_journal.json`

export interface SaveJournal {
  vaultName: string | undefined
  documentId: string
  paths: string[]
}

/** Removes the vault files of a document whose record a termination kept from being written. */
export async function rollBackInterruptedSave(
  { cacheFiles, documentFiles }: DevicePorts,
  vault: Vault,
): Promise<void> {
  if (!vault.isReady || !cacheFiles.exists(SAVE_JOURNAL_PATH)) return
  const journal: SaveJournal = JSON.parse(await cacheFiles.readText(SAVE_JOURNAL_PATH))
  const isSameVault = journal.vaultName === vault.store.getState().name
  if (!isSameVault || vault.getRecord(journal.documentId)) return
  for (const path of journal.paths) await documentFiles.removeFile(path)
}
