import type { DevicePorts } from '@/ports/device/device_ports'
import type { WalletPorts } from '@/ports/wallet/wallet_ports'
import { logActivity } from '../panel/activity_log'
import type { StandIns } from '../panel/dev_controls'
import { FakePassSigner } from './fake_pass_signer'

export function createWalletStandIns({ network }: DevicePorts): StandIns<WalletPorts> {
  const passSigner = new FakePassSigner(network)
  return {
    ports: {
      passSigner,
      passLibrary: {
        async addPass() {
          logActivity('Added a pass to the wallet')
          return 'added'
        },
      },
    },
    switches: (['unreachable', 'refusing'] as const).map((availability) => ({
      label: `Pass signer ${availability}`,
      onChange(isOn: boolean) {
        passSigner.availability = isOn ? availability : 'available'
      },
    })),
  }
}
