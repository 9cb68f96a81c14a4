import { toCalendarDate } from '@/domain/calendar/calendar_date'
import { getReferencedFilePaths } from '@/domain/sync/referenced_files'
import { isRefusal, type SyncError } from '@/domain/sync/sync_error'
import { splitIntoBatches } from '@/domain/vault/batch'
import { getFilePaths } from '@/domain/vault/vault_files'
import type { StoredRecord } from '@/domain/vault/vault_record'
import type { RemoteFile } from '@/ports/sync/sync_store'
import { filterPaths } from './filter_paths'
import type { SyncContext } from './sync_progress'

/** Pushes the pending records. A refused file blocks only the record that refers to it. */
export async function pushChanges(context: SyncContext): Promise<void> {
  const { vault, store, progress } = context
  const pendingRecords = vault.getPendingRecords()
  const recordsWithFiles = pendingRecords.filter(hasFiles)
  const paths = getReferencedFilePaths(vault.index)
  await pushRecords(
    context,
    pendingRecords.filter((record) => !hasFiles(record)),
  )
  if (recordsWithFiles.length === 0 && !isFileComparisonDue(context, paths)) return

  // Any other unreferenced file may belong to a record that another device is about to push.
  const obsoletePaths = new Set(progress.getState().filePaths)
  paths.forEach((path) => obsoletePaths.delete(path))
  await progress.update({ filePaths: [...paths, ...obsoletePaths], filesComparedOn: undefined })

  const remoteFiles = await store.listFiles()
  const refusals = await uploadMissingFiles(context, paths, remoteFiles)
  await pushRecords(
    context,
    recordsWithFiles.filter((record) => !getFilePaths(record).some((path) => refusals.has(path))),
  )
  const [refusal] = refusals.values()
  if (refusal) throw refusal

  for (const file of remoteFiles) if (obsoletePaths.has(file.path)) await store.deleteFile(file)
  const today = toCalendarDate(context.ports.clock.now())
  await progress.update({ filePaths: paths, filesComparedOn: today })
}

async function pushRecords(
  { vault, store, progress }: SyncContext,
  records: readonly StoredRecord[],
): Promise<void> {
  for (const group of splitIntoBatches(records)) {
    // The cursor comes first: the server's loss of a batch is noticed only if the cursor lists it.
    await progress.update({ cursor: await store.push(group, progress.getState().cursor) })
    await vault.merge(group, { isPendingSync: false })
  }
}

/** A daily comparison restores files that the server has lost. */
function isFileComparisonDue({ ports, progress }: SyncContext, paths: readonly string[]): boolean {
  const { filePaths, filesComparedOn } = progress.getState()
  const comparedPaths = new Set(filePaths)
  const hasChanged =
    paths.length !== comparedPaths.size || paths.some((path) => !comparedPaths.has(path))
  return hasChanged || (paths.length > 0 && filesComparedOn !== toCalendarDate(ports.clock.now()))
}

/** Returns the error for each of `paths` that the server refuses. */
async function uploadMissingFiles(
  { ports: { clock, documentFiles }, store }: SyncContext,
  paths: readonly string[],
  remoteFiles: readonly RemoteFile[],
): Promise<Map<string, SyncError>> {
  const remoteFilesByPath = new Map(remoteFiles.map((file) => [file.path, file]))
  const missingPaths = await filterPaths(
    clock,
    paths,
    (path) =>
      documentFiles.exists(path) &&
      !isFullyUploaded(remoteFilesByPath.get(path), documentFiles.getSize(path)),
  )
  const refusals = new Map<string, SyncError>()
  for (const path of missingPaths) {
    // The user may have deleted the record during an earlier upload.
    if (!documentFiles.exists(path)) continue
    try {
      await store.uploadFile(path, await documentFiles.readBytes(path))
    } catch (error) {
      if (!isRefusal(error)) throw error
      refusals.set(path, error)
    }
  }
  return refusals
}

function isFullyUploaded(remoteFile: RemoteFile | undefined, localSize: number): boolean {
  return remoteFile !== undefined && (remoteFile.size ?? localSize) === localSize
}

function hasFiles(record: StoredRecord): boolean {
  return getFilePaths(record).length > 0
}
