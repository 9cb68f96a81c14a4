import type { Entitlement } from '../access/entitlement'
import type { DeviceLocale } from '../common/locale'
import type { WeightUnit } from '../weight/weight_units'

export interface OpenVault {
  /** Names the vault's storage key prefix and its snapshot file. */
  name: string
  role: 'owner' | 'member' | 'removedMember'
}

/** Preferences and state that stay on one device. They are never synced or exported. */
export interface DeviceSettings {
  hasAcceptedDisclaimer: boolean
  hasSeenHibernationGuide: boolean
  isCrashLogEnabled: boolean
  /** Undefined until the user overrides the locale's unit. */
  weightUnit?: WeightUnit
  entitlement: Entitlement
  /** The pet that stays editable on the free tier. */
  editablePetId?: string
  openVault: OpenVault
}

export const PERSONAL_VAULT: OpenVault = { name: 'personal', role: 'owner' }

export const DEFAULT_DEVICE_SETTINGS: DeviceSettings = {
  hasAcceptedDisclaimer: false,
  hasSeenHibernationGuide: false,
  isCrashLogEnabled: false,
  entitlement: { tier: 'free', verifiedAt: 0 },
  openVault: PERSONAL_VAULT,
}

export function getWeightUnit(settings: DeviceSettings, locale: DeviceLocale): WeightUnit {
  return settings.weightUnit ?? (locale.usesMetricSystem ? 'kg' : 'lb')
}
