import { readBuildConfig } from '@/adapters/build_config'
import { createWalletAdapters } from '@/adapters/wallet/wallet_adapters'
import type { DevicePorts } from '@/ports/device/device_ports'
import type { WalletPorts } from '@/ports/wallet/wallet_ports'
import type { StandIns } from '../panel/dev_controls'
import { createWalletStandIns } from './wallet_stand_ins'

/** Keeps the real signer and wallet when `PASS_SIGNER_URL` is set. */
export function createWalletPhoneStandIns(device: DevicePorts): StandIns<WalletPorts> {
  const config = readBuildConfig()
  if (config.passSignerUrl) return { ports: createWalletAdapters(device, config) }
  return createWalletStandIns(device)
}
