import { Platform } from 'react-native'
import type { DevicePorts } from '@/ports/device/device_ports'
import type { WalletPorts } from '@/ports/wallet/wallet_ports'
import { requirePassKitModule } from '../../../modules/pass_kit'
import type { BuildConfig } from '../build_config'
import { createAndroidPassLibrary } from './android_pass_library'
import { createRemotePassSigner } from './remote_pass_signer'
import { rasterizeSvg } from './skia_rasterizer'

export function createWalletAdapters(
  { clock, cryptography, shareSheet }: DevicePorts,
  { passSignerUrl }: BuildConfig,
): WalletPorts {
  return {
    passSigner: passSignerUrl
      ? createRemotePassSigner(passSignerUrl, { clock, cryptography, rasterizeSvg })
      : undefined,
    passLibrary:
      Platform.OS === 'ios'
        ? { addPass: (uri) => requirePassKitModule().addPass(uri) }
        : createAndroidPassLibrary(shareSheet),
  }
}
