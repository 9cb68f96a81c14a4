import type { StoredRecord } from '@/domain/vault/vault_record'
import type { PullResult } from '@/ports/sync/sync_store'
import type { Vault } from '../vault/vault'
import type { SyncContext } from './sync_progress'

/** Merges what other devices have pushed. The cursor is saved last, so an interruption repeats it. */
export async function pullChanges(context: SyncContext): Promise<PullResult> {
  const { vault, store, progress } = context
  const { appVersion } = context.ports
  const previous = progress.getState()
  const since = previous.appVersion === appVersion ? previous.cursor : undefined

  const result = await store.pull(since)
  await vault.merge(result.records, { isPendingSync: false })
  if (result.isComplete) await queueMissingRecords(vault, result.records)

  if (result.cursor !== since) {
    const filesComparedOn = result.isComplete ? undefined : previous.filesComparedOn
    await progress.update({ cursor: result.cursor, appVersion, filesComparedOn })
  }
  return result
}

/** Absence never means deletion: whatever the server lacks is uploaded again. */
function queueMissingRecords(vault: Vault, serverRecords: readonly StoredRecord[]): Promise<void> {
  const serverRevisions = new Set(serverRecords.map(getRevisionKey))
  const missingRecords = vault
    .getAllRecords()
    .filter((record) => !serverRevisions.has(getRevisionKey(record)))
  return vault.merge(missingRecords, { isPendingSync: true })
}

function getRevisionKey({ id, revisionId }: StoredRecord): string {
  return `${id} ${revisionId}`
}
