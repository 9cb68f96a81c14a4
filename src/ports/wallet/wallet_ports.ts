import type { AddPassResult } from '@/domain/wallet/card_status'
import type { VaccineCard } from '@/domain/wallet/vaccine_card'

export interface PassSigner {
  /** Returns a `.pkpass` file. Without a connection it rejects with `SignerUnreachableError`. */
  sign(vaccineCard: VaccineCard): Promise<Uint8Array>
}

export interface PassLibrary {
  /** Offers the `.pkpass` file at `uri` to the system's wallet, and resolves when that closes. */
  addPass(uri: string): Promise<AddPassResult>
}

export interface WalletPorts {
  /** Undefined in a build without `PASS_SIGNER_URL`. */
  passSigner: PassSigner | undefined
  passLibrary: PassLibrary
}
