import { File } from 'expo-file-system'
import { startActivityAsync } from 'expo-intent-launcher'
import type { ShareSheet } from '@/ports/device/share_sheet'
import type { PassLibrary } from '@/ports/wallet/wallet_ports'

const PASS_MIME_TYPE = 'application/vnd.apple.pkpass'
const FLAG_GRANT_READ_URI_PERMISSION = 1

export function createAndroidPassLibrary(shareSheet: ShareSheet): PassLibrary {
  return {
    async addPass(uri) {
      try {
        await startActivityAsync('android.intent.action.VIEW', {
          data: new File(uri).contentUri,
          type: PASS_MIME_TYPE,
          flags: FLAG_GRANT_READ_URI_PERMISSION,
        })
      } catch {
        // No installed app opens passes.
        await shareSheet.shareFile(uri, PASS_MIME_TYPE)
      }
      return 'unconfirmed'
    },
  }
}
