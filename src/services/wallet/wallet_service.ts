import type { Ports } from '@/ports/ports'
import type { BackgroundService } from '../common/background_service'
import type { CoreServices } from '../core_services'

export type WalletService = BackgroundService

export const createWalletService: (ports: Ports, core: CoreServices) => WalletService = () => ({})
