import {
  AccessError,
  findDeleteDenial,
  findSaveDenial,
  type AccessDenial,
} from '@/domain/access/access'
import type { DeviceSettings } from '@/domain/settings/device_settings'
import type { RecordDraft, RecordOfType, VaultRecord } from '@/domain/vault/vault_record'
import type { DevicePorts } from '@/ports/device/device_ports'
import type { ReadonlyStore } from '../common/readonly_store'
import type { RecordEdit, Vault } from '../vault/vault'

/** The user's own edits. Each rejects with `AccessError` when the tier does not allow it. */
export interface RecordService {
  /** Keeps the stored fields that `draft` does not name, including those of a newer release. */
  saveRecord<Draft extends RecordDraft>(draft: Draft): Promise<RecordOfType<Draft['type']>>
  /** Saves all of `drafts` or none. */
  saveRecords(drafts: readonly RecordDraft[]): Promise<VaultRecord[]>
  deleteRecord(id: string): Promise<void>
}

export function createRecordService(
  { clock, cryptography }: Pick<DevicePorts, 'clock' | 'cryptography'>,
  vault: Vault,
  settings: ReadonlyStore<DeviceSettings>,
): RecordService {
  function toSaveEdit(draft: RecordDraft): RecordEdit {
    assertAllowed(findSaveDenial(vault.index, settings.getState(), draft))
    const id = draft.id ?? cryptography.createUuid()
    return { ...vault.getRecord(id), ...draft, id, deletedAt: undefined }
  }

  function toDeleteEdits(id: string): RecordEdit[] {
    const record = vault.getRecord(id)
    if (!record || record.deletedAt !== undefined) return []
    assertAllowed(findDeleteDenial(vault.index, settings.getState(), record))
    // A pet keeps its fields while it is in Recently deleted.
    const content = record.type === 'pet' ? record : { id, type: record.type }
    return [{ ...content, deletedAt: clock.now() }]
  }

  async function saveRecords(drafts: readonly RecordDraft[]): Promise<VaultRecord[]> {
    return (await vault.commit(() => drafts.map(toSaveEdit))) as VaultRecord[]
  }

  return {
    saveRecords,
    async saveRecord<Draft extends RecordDraft>(draft: Draft) {
      const [record] = await saveRecords([draft])
      return record as RecordOfType<Draft['type']>
    },
    async deleteRecord(id) {
      await vault.commit(() => toDeleteEdits(id))
    },
  }
}

export function assertAllowed(denial: AccessDenial | undefined): void {
  if (denial) throw new AccessError(denial)
}
