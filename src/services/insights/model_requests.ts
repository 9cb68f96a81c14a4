import { memoizeByKey } from '@/domain/common/memoize'
import { repeatsDismissal } from '@/domain/insights/dismissal'
import { InsightsError, type Insight } from '@/domain/insights/insight'
import type { InsightsEndpoint } from '@/domain/insights/insights_endpoint'
import {
  filterOutcomes,
  findApprovedEndpoint,
  type InsightsState,
  type RequestOutcome,
} from '@/domain/insights/insights_state'
import {
  buildInsightsPayload,
  type IndexedPayload,
} from '@/domain/insights/payload/insights_payload'
import { getPatternInput, hasEnoughRecords } from '@/domain/insights/pattern_input'
import { validateReply } from '@/domain/insights/reply_validation'
import { findPet } from '@/domain/vault/household'
import type { Ports } from '@/ports/ports'
import type { Unsubscribe } from '@/ports/unsubscribe'
import { combineSubscriptions } from '../common/background_service'
import type { DeviceStore } from '../common/device_store'
import { coalesceRuns } from '../common/task_queue'
import type { CoreServices } from '../core_services'
import { readEndpointKey } from './endpoint_key'

export interface ModelRequests {
  start(): Unsubscribe
  /** Calls the approved endpoint if the pet's payload has changed. Offline, it queues the call. */
  refreshInsights(petId: string): Promise<void>
  retryRequest(petId: string): Promise<void>
}

interface ModelRequest extends IndexedPayload {
  petId: string
  endpoint: InsightsEndpoint
  payloadDigest: string
}

export function createModelRequests(
  { clock, cryptography, lifecycle, network, secureStorage, createInsightsClient }: Ports,
  { vault, calendar, reportError }: CoreServices,
  store: DeviceStore<InsightsState>,
): ModelRequests {
  /** Aborted and replaced whenever the approved endpoint changes, as it does on opting out. */
  let controller = new AbortController()
  const getPetTask = memoizeByKey((petId: string) => coalesceRuns(() => updateOutcome(petId)))

  function refreshInsights(petId: string): Promise<void> {
    const runTask = getPetTask(petId)
    return runTask()
  }

  async function updateOutcome(petId: string): Promise<void> {
    const { signal } = controller
    const endpoint = findApprovedEndpoint(store.getState())
    if (!endpoint || !vault.isReady) return

    const request = await buildRequest(petId, endpoint)
    const outcome = store.getState().outcomesByPetId[petId]
    if (!request) {
      if (outcome) await saveOutcome(petId, undefined, signal)
      return
    }
    if (outcome?.status !== 'queued' && outcome?.payloadDigest === request.payloadDigest) return

    if (!(await network.isOnline())) await saveOutcome(petId, { status: 'queued' }, signal)
    // Read again, because a reconnection during that write found nothing in the queue.
    if (!(await network.isOnline())) return
    await saveOutcome(petId, undefined, signal)
    await saveOutcome(petId, await sendRequest(request, signal), signal)
  }

  async function buildRequest(
    petId: string,
    endpoint: InsightsEndpoint,
  ): Promise<ModelRequest | undefined> {
    const pet = findPet(vault.index, petId)
    if (!pet || !hasEnoughRecords(getPatternInput(vault.index, pet))) return undefined
    const today = calendar.store.getState()
    const indexed = buildInsightsPayload(vault.index, pet, today, store.getState().pastIdentifiers)
    const bytes = new TextEncoder().encode(JSON.stringify(indexed.payload))
    const payloadDigest = await cryptography.computeDigest('SHA-256', bytes)
    return { ...indexed, petId, endpoint, payloadDigest }
  }

  async function sendRequest(
    request: ModelRequest,
    signal: AbortSignal,
  ): Promise<RequestOutcome | undefined> {
    const { petId, endpoint, payload, payloadDigest } = request
    try {
      const key = await readEndpointKey(secureStorage, endpoint.address)
      if (signal.aborted) return undefined
      const reply = await createInsightsClient({ ...endpoint, key }).generate(payload, signal)
      const insights = validateReply(reply, request).map((content) => toInsight(petId, content))
      return { status: 'succeeded', payloadDigest, insights }
    } catch (error) {
      if (!(error instanceof InsightsError)) reportError(error)
      if (!(await network.isOnline())) return { status: 'queued' }
      const failure = error instanceof InsightsError ? error.failure : 'refused'
      return { status: 'failed', payloadDigest, failure }
    }
  }

  function toInsight(petId: string, content: Pick<Insight, 'text' | 'basis'>): Insight {
    const insight = { ...content, id: cryptography.createUuid(), petId, source: 'model' as const }
    const { dismissals } = store.getState()
    const dismissed = dismissals.some((dismissal) => repeatsDismissal(insight, dismissal))
    return { ...insight, createdAt: clock.now(), dismissed }
  }

  function saveOutcome(
    petId: string,
    outcome: RequestOutcome | undefined,
    signal: AbortSignal,
  ): Promise<void> {
    return store.update(({ outcomesByPetId }) =>
      signal.aborted ? {} : { outcomesByPetId: { ...outcomesByPetId, [petId]: outcome } },
    )
  }

  async function retryRequest(petId: string): Promise<void> {
    await saveOutcome(petId, undefined, controller.signal)
    await refreshInsights(petId)
  }

  function sendQueuedRequests(): void {
    const queuedOutcomes = filterOutcomes(store.getState(), ({ status }) => status === 'queued')
    for (const petId of Object.keys(queuedOutcomes)) refreshInsights(petId).catch(reportError)
  }

  function cancelRequests(): void {
    controller.abort()
    controller = new AbortController()
  }

  return {
    retryRequest,
    refreshInsights,
    start() {
      sendQueuedRequests()
      return combineSubscriptions(
        store.subscribe((state, previousState) => {
          if (findApprovedEndpoint(state) !== findApprovedEndpoint(previousState)) cancelRequests()
        }),
        network.onChange((isOnline) => {
          if (isOnline) sendQueuedRequests()
        }),
        lifecycle.onForeground(sendQueuedRequests),
        cancelRequests,
      )
    },
  }
}
