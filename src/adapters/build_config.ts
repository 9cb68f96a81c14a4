import Constants from 'expo-constants'
import type { Tier } from '@/domain/access/entitlement'

/** What app.config.ts takes from the build's environment. */
export interface BuildConfig {
  /** The URL scheme of this build variant. */
  scheme: string
  includedTier: Tier
  passSignerUrl?: string
  oauthIssuer?: string
  oauthClientId?: string
  /** The WebDAV server that accepts the issuer's tokens. Defaults to the issuer's origin. */
  oauthServerUrl?: string
}

export function readBuildConfig(): BuildConfig {
  return Constants.expoConfig?.extra as BuildConfig
}
