import type { DevicePorts } from '@/ports/device/device_ports'
import type { WalletPorts } from '@/ports/wallet/wallet_ports'
import type { BuildConfig } from '../build_config'

export const createWalletAdapters: (
  device: DevicePorts,
  config: BuildConfig,
) => WalletPorts = () => ({})
