import { toCalendarDate, type CalendarDate } from '@/domain/calendar/calendar_date'
import type { RecordDraft } from '@/domain/vault/vault_record'
import type { DevicePorts } from '@/ports/device/device_ports'
import { createStorageServices } from '@/services/storage_services'
import type { DevAction } from '../panel/dev_controls'
import { createSampleHousehold } from './sample_household'
import { corruptCurrencies, createDailyWeights, lengthenNames } from './sample_variants'

export function createSampleActions(ports: DevicePorts): DevAction[] {
  const { clock, documentFiles, storage } = ports

  async function loadSample(createDrafts: (today: CalendarDate) => RecordDraft[]): Promise<void> {
    const { settings, vault } = createStorageServices(ports)
    await settings.update({
      hasAcceptedDisclaimer: true,
      entitlement: { tier: 'paid', verifiedAt: clock.now() },
    })
    await ports.pushGateway.requestPermission()
    await vault.open(settings.getState().openVault.name)
    const drafts = createDrafts(toCalendarDate(clock.now()))
    const records = drafts.map((draft, index) =>
      vault.stampEdit({ id: `sample-${index}`, ...draft }),
    )
    await vault.merge(records, { isPendingSync: true })
    await vault.writeSnapshot()
  }

  async function eraseStorage(): Promise<void> {
    await storage.multiRemove(await storage.getAllKeys())
  }

  async function overwriteFirstBatch(content: string): Promise<void> {
    const key = (await storage.getAllKeys()).find((candidate) => candidate.includes('/batches/'))
    if (!key) throw new Error('No batch is stored; save a record first')
    await storage.setItem(key, content)
  }

  async function eraseAllData(): Promise<void> {
    await documentFiles.removeDirectory('files')
    await documentFiles.removeDirectory('snapshots')
    await eraseStorage()
  }

  const actions: DevAction[] = [
    { label: 'Load sample household', run: () => loadSample(createSampleHousehold) },
    {
      label: 'Load it with long names',
      run: () => loadSample((today) => lengthenNames(createSampleHousehold(today))),
    },
    {
      label: 'Load it with 3,000 weights',
      run: () =>
        loadSample((today) => [
          ...createSampleHousehold(today),
          ...createDailyWeights('biscuit', today, 3000),
        ]),
    },
    {
      label: 'Load it with a crashing Timeline',
      run: () => loadSample((today) => corruptCurrencies(createSampleHousehold(today))),
    },
    { label: 'Damage the database', run: () => overwriteFirstBatch('{') },
    { label: 'Store a newer format', run: () => overwriteFirstBatch('{"formatVersion":999}') },
    { label: 'Lose the database', run: eraseStorage },
    { label: 'Reset to a fresh install', run: eraseAllData },
  ]
  return actions.map((action) => ({ ...action, restartsApp: true }))
}
