import { createHash } from 'node:crypto'
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate'
import { createBackupService } from '@/services/backup/backup_service'
import { createCoreServices } from '@/services/core_services'
import { buildDocument, buildPet, buildVaccine } from './builders'
import { createSeededPorts, openStoredVault } from './launch_services'
import { readSharedBytes } from './shared_file'

export const MANIFEST_NAME = 'tailkeep-backup.json'

export const BISCUIT = buildPet({ photoPath: 'files/biscuit.jpg' })
export const RABIES = buildVaccine()
export const BLOOD_PANEL = buildDocument()
export const HOUSEHOLD = {
  records: [BISCUIT, RABIES, BLOOD_PANEL],
  files: { [BISCUIT.photoPath]: 'photo content', [BLOOD_PANEL.filePath]: 'scan content' },
}

/** `files` maps the paths of vault files to their content. */
export async function createPortsWithFiles({ files = {}, ...options } = {}) {
  const ports = await createSeededPorts(options)
  for (const [path, content] of Object.entries(files)) {
    await ports.documentFiles.write(path, content)
  }
  return ports
}

/** Opens a device's vault and backup service, without any background service. */
export async function openDevice(options = {}) {
  const ports = options.ports ?? (await createPortsWithFiles(options))
  const core = createCoreServices(ports)
  const backup = createBackupService(ports, core)
  await Promise.all([core.settings.load(), backup.load()])
  await core.vault.open(core.settings.getState().openVault.name)
  return { ...core, backup, ports }
}

export function createControl() {
  const controller = new AbortController()
  return { signal: controller.signal, abort: () => controller.abort() }
}

/** Returns a control that aborts once its task has processed `byteCount` bytes. */
export function createAbortingControl(byteCount = 1) {
  const { signal, abort } = createControl()
  return { signal, onProgress: ({ completedBytes }) => completedBytes >= byteCount && abort() }
}

export async function createArchive(device) {
  const createdBackup = await device.backup.createBackup(createControl())
  await createdBackup.share()
  return readSharedBytes(device.ports)
}

export async function createArchiveOf(deviceOptions) {
  return createArchive(await openDevice(deviceOptions))
}

/** Returns what the file picker would. */
export async function writePickedFile({ cacheFiles }, content, name = 'backup.zip') {
  await cacheFiles.write('picked', content)
  return { uri: cacheFiles.getUri('picked'), name }
}

export async function openArchive(device, archive, { name, control = createControl() } = {}) {
  return device.backup.openBackup(await writePickedFile(device.ports, archive, name), control)
}

export async function restoreArchive(device, archive, { includesDeleted = false } = {}) {
  const openedBackup = await openArchive(device, archive)
  await openedBackup.restore({ includesDeleted }, createControl())
}

/** Returns the records and files that a restart would find. */
export async function readVaultContent({ ports }) {
  const records = (await openStoredVault(ports)).getAllRecords()
  const files = {}
  for (const path of ports.documentFiles.listPaths()) {
    files[path] = computeSha256(await ports.documentFiles.readBytes(path))
  }
  return { records: new Map(records.map((record) => [record.id, record])), files }
}

/** Returns `archive` with the fields that `getChanges` returns merged into its manifest. */
export function editManifest(archive, getChanges) {
  const entries = unzipSync(archive)
  const manifest = JSON.parse(strFromU8(entries[MANIFEST_NAME]))
  const json = JSON.stringify({ ...manifest, ...getChanges(manifest) })
  return zipSync({ ...entries, [MANIFEST_NAME]: strToU8(json) })
}

/** Returns an archive of `textsByName`, each under 1 MiB, with a manifest that matches them. */
export function buildArchive(textsByName) {
  const contents = Object.entries(textsByName).map(([name, text]) => [name, strToU8(text)])
  const entries = contents.map(([name, bytes]) => ({
    name,
    size: bytes.length,
    digest: computeSha256(computeSha256(bytes)),
  }))
  const manifest = JSON.stringify({ formatVersion: 1, createdAt: 1, entries })
  return zipSync({ ...Object.fromEntries(contents), [MANIFEST_NAME]: strToU8(manifest) })
}

function computeSha256(content) {
  return createHash('sha256').update(content).digest('hex')
}
