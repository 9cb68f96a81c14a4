import type { Dismissal } from './dismissal'
import type { Insight, InsightsFailure } from './insight'
import type { InsightsEndpoint } from './insights_endpoint'
import type { Identifier } from './payload/identifiers'

/** The outcome of a pet's latest model request. A request that is running has none. */
export type RequestOutcome =
  | { status: 'queued' }
  | { status: 'failed'; payloadDigest: string; failure: InsightsFailure }
  | { status: 'succeeded'; payloadDigest: string; insights: Insight[] }

/** Stays on one device. It is never synced or exported. */
export interface InsightsState {
  isEnabled: boolean
  endpoint?: InsightsEndpoint
  /** The address that the user saw on the opt-in sheet and agreed to. */
  approvedAddress?: string
  /** The user opted in without the saved endpoint, so only Settings goes on offering it. */
  isEndpointDeclined: boolean
  outcomesByPetId: Record<string, RequestOutcome | undefined>
  dismissals: Dismissal[]
  /** Every identifier seen since opting in. Old text can still name a renamed or erased pet. */
  pastIdentifiers: Identifier[]
}

/** Has no `endpoint`, so opting out keeps the saved one. */
export const OPTED_OUT_STATE: InsightsState = {
  isEnabled: false,
  approvedAddress: undefined,
  isEndpointDeclined: false,
  outcomesByPetId: {},
  dismissals: [],
  pastIdentifiers: [],
}

/** Returns the endpoint when requests to it are allowed. */
export function findApprovedEndpoint({
  isEnabled,
  endpoint,
  approvedAddress,
}: InsightsState): InsightsEndpoint | undefined {
  return isEnabled && endpoint?.address === approvedAddress ? endpoint : undefined
}

export function needsApproval(state: InsightsState): boolean {
  return state.isEnabled && state.endpoint !== undefined && !findApprovedEndpoint(state)
}

export function filterOutcomes(
  { outcomesByPetId }: InsightsState,
  predicate: (outcome: RequestOutcome, petId: string) => boolean,
): InsightsState['outcomesByPetId'] {
  return Object.fromEntries(
    Object.entries(outcomesByPetId).filter(
      ([petId, outcome]) => outcome && predicate(outcome, petId),
    ),
  )
}

/** A new address needs a new approval, and a failure may not recur with the new values. */
export function applyEndpoint(state: InsightsState, endpoint: InsightsEndpoint): InsightsState {
  const isSameAddress = endpoint.address === state.endpoint?.address
  const isSameModel = isSameAddress && endpoint.model === state.endpoint?.model
  return {
    ...state,
    endpoint,
    approvedAddress: isSameAddress ? state.approvedAddress : undefined,
    isEndpointDeclined: false,
    outcomesByPetId: filterOutcomes(state, ({ status }) => isSameModel && status !== 'failed'),
  }
}
