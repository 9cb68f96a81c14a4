import { strToU8 } from 'fflate'
import { SignerUnreachableError } from '@/domain/wallet/card_status'
import type { VaccineCard } from '@/domain/wallet/vaccine_card'
import type { NetworkMonitor } from '@/ports/device/network_monitor'
import type { PassSigner } from '@/ports/wallet/wallet_ports'

/** Returns the card's JSON as a stub file, which no real wallet accepts. */
export class FakePassSigner implements PassSigner {
  availability: 'available' | 'unreachable' | 'refusing' = 'available'

  constructor(private readonly network: NetworkMonitor) {}

  async sign(vaccineCard: VaccineCard): Promise<Uint8Array> {
    if (this.availability === 'unreachable' || !(await this.network.isOnline())) {
      throw new SignerUnreachableError('Simulated connection failure')
    }
    if (this.availability === 'refusing') throw new Error('Simulated refusal')
    return strToU8(JSON.stringify(vaccineCard))
  }
}
