import type { DevicePorts } from '@/ports/device/device_ports'
import type { WalletPorts } from '@/ports/wallet/wallet_ports'
import type { StandIns } from '../panel/dev_controls'

export const createWalletPhoneStandIns: (device: DevicePorts) => StandIns<WalletPorts> = () => ({
  ports: {},
})
