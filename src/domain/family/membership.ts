import type { Tier } from '../access/entitlement'
import { DAY_MS, type Timestamp } from '../calendar/calendar_date'
import { memoizeByReference } from '../common/memoize'
import type { CloudAccount } from '../sync/cloud_account'
import { getHouseholdRecords, type VaultIndex } from '../vault/vault_index'
import type { Member } from './member'

const OWNER_MEMBER_ID = 'family-owner'
const TIER_RENEWAL_INTERVAL_MS = 7 * DAY_MS
const TIER_EXPIRY_MS = 30 * DAY_MS

const sortMembers = memoizeByReference((members: readonly Member[]) =>
  [...members].sort(
    (left, right) =>
      Number(right.role === 'owner') - Number(left.role === 'owner') ||
      left.joinedAt - right.joinedAt,
  ),
)

/** Returns the owner, then the members in the order of joining. */
export function getMembers(index: VaultIndex): readonly Member[] {
  return sortMembers(getHouseholdRecords(index, 'member'))
}

export function findOwner(index: VaultIndex): Member | undefined {
  return getMembers(index).find(({ role }) => role === 'owner')
}

/** The id is derived, so that all devices of one person write the same record. */
export function getMemberId(role: Member['role'], userId: string): string {
  return role === 'owner' ? OWNER_MEMBER_ID : `member:${userId}`
}

export function createMember(
  { userId, displayName }: CloudAccount,
  role: Member['role'],
  joinedAt: Timestamp,
): Omit<Member, 'updatedAt' | 'revisionId'> {
  const id = getMemberId(role, userId)
  return { id, type: 'member', displayLabel: displayName, role, joinedAt }
}

interface DeviceTier {
  tier: Tier
  /** This device's tier at its previous sync. */
  previousTier?: Tier
}

/**
 * Returns whether one of the owner's devices should write its tier to `owner`. The devices can
 * disagree, since a purchase belongs to one store. A paid device therefore renews the record, and a
 * free one downgrades it only after its own downgrade, or when no device has renewed it.
 */
export function shouldPublishTier(
  owner: Member,
  { tier, previousTier }: DeviceTier,
  now: Timestamp,
): boolean {
  const ageMs = now - owner.updatedAt
  if (tier === 'paid') return owner.tier !== 'paid' || ageMs > TIER_RENEWAL_INTERVAL_MS
  return owner.tier === 'paid' && (previousTier === 'paid' || ageMs > TIER_EXPIRY_MS)
}
