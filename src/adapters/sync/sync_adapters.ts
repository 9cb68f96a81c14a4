import { applicationId } from 'expo-application'
import type { DevicePorts } from '@/ports/device/device_ports'
import type { SyncPorts } from '@/ports/sync/sync_ports'
import type { BuildConfig } from '../build_config'
import { createOAuthAuthorizer } from './oauth_authorizer'
import { createWebDavCloud } from './webdav_cloud'

export function createSyncAdapters(device: DevicePorts, config: BuildConfig): SyncPorts {
  const { oauthIssuer: issuer, oauthClientId: clientId, oauthServerUrl } = config
  const cloud = createWebDavCloud(device)
  if (!issuer || !clientId) return { cloud }

  const authorizer = createOAuthAuthorizer(device.clock, {
    issuer,
    clientId,
    // Issuers that follow RFC 8252 accept only a scheme in reverse domain form.
    redirectUri: `${applicationId}:/oauth`,
    serverUrl: oauthServerUrl ?? new URL(issuer).origin,
  })
  return { cloud, authorizer }
}
