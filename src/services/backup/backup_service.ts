import { BackupError } from '@/domain/backup/backup_error'
import type { BackupSummary, RestorePreview } from '@/domain/backup/backup_summary'
import { MANIFEST_NAME } from '@/domain/backup/manifest'
import type { TaskControl } from '@/domain/backup/progress'
import type { RestoreOptions } from '@/domain/backup/restore_plan'
import { DAY_MS, toCalendarDate, type Timestamp } from '@/domain/calendar/calendar_date'
import type { PickedFile } from '@/ports/device/file_picker'
import { ZIP_MIME_TYPE } from '../archive/zip_writer'
import type { BackgroundService } from '../common/background_service'
import { createDeviceStore } from '../common/device_store'
import type { ReadonlyStore } from '../common/readonly_store'
import type { StorageServices } from '../storage_services'
import type { BackupPorts } from './backup_ports'
import { verifyBackup } from './backup_reader'
import { writeBackup } from './backup_writer'
import { getRecordsToBackUp } from './family_vault'
import { createProgressTracker } from './progress_tracker'
import { previewRestore, restoreBackup } from './restore'
import { createTemporaryDirectories } from './temporary_directory'

/** On Android the receiving app can still be reading the file after the share sheet has closed. */
const SHARED_FILE_RETENTION_MS = DAY_MS

interface BackupHistory {
  /** When the share sheet last opened. The app cannot know whether the user saved the file. */
  lastSharedAt?: Timestamp
}

interface CreatedBackup {
  fileName: string
  summary: BackupSummary
  share(): Promise<void>
}

interface OpenedBackup {
  fileName: string
  summary: BackupSummary
  preview: RestorePreview
  /** Stores what the backup holds, whatever the tier. */
  restore(options: RestoreOptions, control: TaskControl): Promise<void>
}

export interface BackupService extends BackgroundService {
  store: ReadonlyStore<BackupHistory>
  /** Rejects with `BackupError` rather than create a backup that `openBackup` would refuse. */
  createBackup(control: TaskControl): Promise<CreatedBackup>
  /** Verifies the whole of `file` without changing the vault, or rejects with `BackupError`. */
  openBackup(file: PickedFile, control: TaskControl): Promise<OpenedBackup>
}

export function createBackupService(
  ports: BackupPorts,
  { vault, reportError }: Pick<StorageServices, 'vault' | 'reportError'>,
): BackupService {
  const { cacheFiles, clock, shareSheet, storage } = ports
  const store = createDeviceStore<BackupHistory>(storage, 'backup', {})
  const directories = createTemporaryDirectories(ports, reportError)

  async function createBackup(control: TaskControl): Promise<CreatedBackup> {
    await directories.removeAll()
    return directories.run(control.signal, async (directory) => {
      const fileName = `Tailkeep backup ${toCalendarDate(clock.now())}.zip`
      const archivePath = `${directory.path}/${fileName}`
      const progress = createProgressTracker(clock, control)
      return {
        fileName,
        summary: await writeBackup(ports, getRecordsToBackUp(vault), archivePath, progress),
        async share() {
          directory.keep()
          await store.update({ lastSharedAt: clock.now() }).catch(reportError)
          await shareSheet.shareFile(cacheFiles.getUri(archivePath), ZIP_MIME_TYPE)
        },
      }
    })
  }

  function openBackup(file: PickedFile, control: TaskControl): Promise<OpenedBackup> {
    return directories.run(control.signal, async (directory) => {
      const archivePath = `${directory.path}/archive`
      await cacheFiles.importFile(file.uri, archivePath)
      if (file.name === MANIFEST_NAME) {
        throw new BackupError('unzipped', `File is ${MANIFEST_NAME}; expected an archive`)
      }
      const backup = await verifyBackup(ports, archivePath, createProgressTracker(clock, control))
      return {
        fileName: file.name,
        summary: backup.summary,
        preview: previewRestore(ports, vault, backup),
        restore(options, restoreControl) {
          const progress = createProgressTracker(clock, restoreControl)
          return restoreBackup(ports, vault, backup, options, progress)
        },
      }
    })
  }

  return {
    store,
    createBackup,
    openBackup,
    async load() {
      await store.load()
      const { lastSharedAt = 0 } = store.getState()
      if (clock.now() - lastSharedAt > SHARED_FILE_RETENTION_MS) await directories.removeAll()
    },
  }
}
