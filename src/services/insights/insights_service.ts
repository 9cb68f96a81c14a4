import { toDismissal } from '@/domain/insights/dismissal'
import type { Insight } from '@/domain/insights/insight'
import {
  normalizeKey,
  toEndpoint,
  type EndpointFormValues,
} from '@/domain/insights/insights_endpoint'
import {
  applyEndpoint,
  OPTED_OUT_STATE,
  type InsightsState,
} from '@/domain/insights/insights_state'
import type { Ports } from '@/ports/ports'
import { combineSubscriptions, type BackgroundService } from '../common/background_service'
import { createDeviceStore } from '../common/device_store'
import type { ReadonlyStore } from '../common/readonly_store'
import type { CoreServices } from '../core_services'
import { readEndpointKey, removeEndpointKey, writeEndpointKey } from './endpoint_key'
import { trackHousehold } from './household_tracking'
import { createModelRequests, type ModelRequests } from './model_requests'

export interface InsightsService extends BackgroundService, Omit<ModelRequests, 'start'> {
  store: ReadonlyStore<InsightsState>
  /** `approvedAddress` is the address that the user was shown. No other one is ever called. */
  optIn(approvedAddress: string | undefined): Promise<void>
  /** Cancels queued and running calls and removes the insights. The endpoint stays saved. */
  optOut(): Promise<void>
  /** An empty `values.key` keeps the stored key, unless the address has changed. */
  saveEndpoint(values: EndpointFormValues): Promise<void>
  removeEndpoint(): Promise<void>
  hasStoredKey(): Promise<boolean>
  dismissInsight(insight: Insight): Promise<void>
  restoreInsight(insight: Insight): Promise<void>
}

export function createInsightsService(ports: Ports, core: CoreServices): InsightsService {
  const { secureStorage, storage } = ports
  const store = createDeviceStore(storage, 'insights', OPTED_OUT_STATE)
  const requests = createModelRequests(ports, core, store)

  return {
    ...requests,
    store,
    load: store.load,
    start: () => combineSubscriptions(trackHousehold(core, store), requests.start()),
    optIn: (approvedAddress) =>
      store.update({ isEnabled: true, approvedAddress, isEndpointDeclined: !approvedAddress }),
    optOut: () => store.update(OPTED_OUT_STATE),
    async saveEndpoint(values) {
      const endpoint = toEndpoint(values)
      const key = normalizeKey(values.key)
      await writeEndpointKey(secureStorage, { address: endpoint.address, key })
      await store.update((state) => applyEndpoint(state, endpoint))
    },
    async removeEndpoint() {
      await removeEndpointKey(secureStorage)
      await store.update({ endpoint: undefined, approvedAddress: undefined, outcomesByPetId: {} })
    },
    async hasStoredKey() {
      const { endpoint } = store.getState()
      return Boolean(endpoint && (await readEndpointKey(secureStorage, endpoint.address)))
    },
    dismissInsight: (insight) =>
      store.update(({ dismissals }) => ({
        dismissals: [...dismissals.filter(({ id }) => id !== insight.id), toDismissal(insight)],
      })),
    restoreInsight: (insight) =>
      store.update(({ dismissals }) => ({
        dismissals: dismissals.filter(({ id }) => id !== insight.id),
      })),
  }
}
