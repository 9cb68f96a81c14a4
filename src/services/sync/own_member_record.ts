import type { Timestamp } from '@/domain/calendar/calendar_date'
import { createMember, findOwner, shouldPublishTier } from '@/domain/family/membership'
import { isLiveRecordOfType } from '@/domain/vault/vault_record'
import type { StorageServices } from '../storage_services'
import type { CloudConnection } from './cloud_connection'

/** Updates the Member record of this device's user. It must follow a successful pull. */
export function updateOwnMemberRecord(
  services: StorageServices,
  connection: CloudConnection,
  now: Timestamp,
): Promise<void> {
  return services.settings.getState().openVault.role === 'owner'
    ? publishOwnerTier(services, connection, now)
    : restoreMemberRecord(services, connection, now)
}

async function publishOwnerTier(
  { vault, settings }: StorageServices,
  connection: CloudConnection,
  now: Timestamp,
): Promise<void> {
  const { tier } = settings.getState().entitlement
  const { previousTier } = connection.store.getState()
  await vault.commit(() => {
    const owner = findOwner(vault.index)
    const isDue = owner && shouldPublishTier(owner, { tier, previousTier }, now)
    return isDue ? [{ ...owner, tier }] : []
  })
  if (tier !== previousTier) await connection.store.update({ previousTier: tier })
}

/** A member who was removed and invited again between two syncs has access but no record. */
async function restoreMemberRecord(
  { vault }: StorageServices,
  connection: CloudConnection,
  now: Timestamp,
): Promise<void> {
  const { account } = connection.store.getState()
  if (!account) return
  const member = createMember(account, 'member', now)
  if (!isLiveRecordOfType(vault.getRecord(member.id), 'member')) await vault.commit(() => [member])
}
