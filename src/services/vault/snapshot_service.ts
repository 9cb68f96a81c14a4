import type { AppLifecycle } from '@/ports/device/app_lifecycle'
import type { VaultIndex } from '@/domain/vault/vault_index'
import type { BackgroundService } from '../common/background_service'
import type { Vault } from './vault'

/** Writes the recovery snapshot when the app goes to the background after a change. */
export function createSnapshotService(
  lifecycle: AppLifecycle,
  vault: Vault,
  reportError: (error: unknown) => void,
): BackgroundService {
  let snapshotIndex: VaultIndex | undefined

  async function writeSnapshotIfChanged(): Promise<void> {
    const { index } = vault
    if (!vault.isReady || index === snapshotIndex) return
    await vault.writeSnapshot()
    snapshotIndex = index
  }

  return {
    start() {
      snapshotIndex = vault.index
      return lifecycle.onBackground(() => writeSnapshotIfChanged().catch(reportError))
    },
  }
}
