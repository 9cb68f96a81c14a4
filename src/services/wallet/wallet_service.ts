import { createStore } from 'zustand/vanilla'
import { AccessError, getTier } from '@/domain/access/access'
import { getPetHistory } from '@/domain/export/pet_history'
import { findPet } from '@/domain/vault/household'
import { SignerUnreachableError, type CardStatus } from '@/domain/wallet/card_status'
import type { Ports } from '@/ports/ports'
import type { Unsubscribe } from '@/ports/unsubscribe'
import { combineSubscriptions, type BackgroundService } from '../common/background_service'
import { createDeviceStore } from '../common/device_store'
import type { ReadonlyStore } from '../common/readonly_store'
import { coalesceRuns } from '../common/task_queue'
import type { CoreServices } from '../core_services'
import { EXPORT_DIRECTORY } from '../export/export_files'
import { buildVaccineCard } from './card_builder'

const PASS_PATH = `${EXPORT_DIRECTORY}/Vaccine card.pkpass`
const RETRY_DELAY_MS = 30_000

export interface WalletService extends BackgroundService {
  /** The status of each pet's latest request, by pet id. */
  store: ReadonlyStore<Record<string, CardStatus>>
  /** Stores the request, then attempts it. Rejects with `AccessError` on the free tier. */
  requestCard(petId: string): Promise<void>
  cancelRequest(petId: string): Promise<void>
}

export function createWalletService(
  ports: Ports,
  { calendar, reportError, settings, vault }: CoreServices,
): WalletService {
  const { cacheFiles, clock, documentFiles, lifecycle, locale, network } = ports
  const { passLibrary, passSigner } = ports
  // Only ids are stored, so that a card which had to wait shows the latest records.
  const requests = createDeviceStore(ports.storage, 'wallet-requests', { petIds: [] as string[] })
  const store = createStore<Record<string, CardStatus>>(() => ({}))
  let isInForeground = true
  let cancelRetry: Unsubscribe | undefined

  function isPaidTier(): boolean {
    return getTier(vault.index, settings.getState()) === 'paid'
  }

  /** The system shows no sheet for an app that is in the background. */
  function canProceed(petId: string): boolean {
    return isInForeground && vault.isReady && requests.getState().petIds.includes(petId)
  }

  async function removeRequest(petId: string, status: CardStatus): Promise<void> {
    store.setState({ [petId]: status })
    await requests.update(({ petIds }) => ({ petIds: petIds.filter((id) => id !== petId) }))
  }

  async function deliverCard(petId: string): Promise<void> {
    const pet = findPet(vault.index, petId)
    if (!pet || !passSigner || !isPaidTier()) return removeRequest(petId, 'cancelled')
    if (!(await network.isOnline())) return store.setState({ [petId]: 'needsConnection' })

    const today = calendar.store.getState()
    const history = getPetHistory(vault.index, pet, today)
    const context = { today, locale: locale.languageTag, regionCode: locale.regionCode }
    const card = await buildVaccineCard(documentFiles, history, context)
    await cacheFiles.write(PASS_PATH, await passSigner.sign(card))
    if (!canProceed(petId)) return

    // Removed first, because Android can terminate this app while the wallet app is open.
    await removeRequest(petId, 'creating')
    store.setState({ [petId]: await passLibrary.addPass(cacheFiles.getUri(PASS_PATH)) })
  }

  async function handleFailure(petId: string, error: unknown): Promise<void> {
    if (!(error instanceof SignerUnreachableError)) {
      reportError(error)
      return removeRequest(petId, 'failed')
    }
    // A network without internet access reports no change when access returns.
    cancelRetry?.()
    cancelRetry = clock.setTimeout(resumeRequests, RETRY_DELAY_MS)
    if (requests.getState().petIds.includes(petId)) store.setState({ [petId]: 'needsConnection' })
  }

  const processRequests = coalesceRuns(async () => {
    for (const petId of requests.getState().petIds) {
      if (canProceed(petId)) await deliverCard(petId).catch((error) => handleFailure(petId, error))
    }
  })

  function resumeRequests(): void {
    processRequests().catch(reportError)
  }

  function setInForeground(nextValue: boolean): void {
    isInForeground = nextValue
    resumeRequests()
  }

  return {
    store,
    load: requests.load,
    start() {
      resumeRequests()
      return combineSubscriptions(
        network.onChange(resumeRequests),
        lifecycle.onForeground(() => setInForeground(true)),
        lifecycle.onBackground(() => setInForeground(false)),
        () => cancelRetry?.(),
      )
    },
    async requestCard(petId) {
      if (!isPaidTier()) throw new AccessError('paidFeature')
      if (!passSigner) throw new Error('This build has no PASS_SIGNER_URL')
      await requests.update(({ petIds }) => ({ petIds: [...new Set([...petIds, petId])] }))
      store.setState({ [petId]: 'creating' })
      await processRequests()
    },
    cancelRequest: (petId) => removeRequest(petId, 'cancelled'),
  }
}
