/** 'unconfirmed' means that the system showed the pass and does not report the user's choice. */
export type AddPassResult = 'added' | 'cancelled' | 'unconfirmed'

/** The state of a pet's latest request for a wallet card. */
export type CardStatus = 'creating' | 'needsConnection' | 'failed' | AddPassResult

/** The signer gave no response, so the same request can succeed later. */
export class SignerUnreachableError extends Error {}
