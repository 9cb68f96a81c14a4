import type { DevicePorts } from '@/ports/device/device_ports'
import type { WalletPorts } from '@/ports/wallet/wallet_ports'
import type { StandIns } from '../panel/dev_controls'
import { createWalletStandIns } from './wallet_stand_ins'

/** With `?no-pass-signer` in the address, the app behaves as a build without `PASS_SIGNER_URL`. */
export function createWalletBrowserStandIns(device: DevicePorts): StandIns<WalletPorts> {
  const standIns = createWalletStandIns(device)
  if (!new URLSearchParams(location.search).has('no-pass-signer')) return standIns
  return { ports: { ...standIns.ports, passSigner: undefined } }
}
