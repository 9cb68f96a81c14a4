import { setImmediate } from 'node:timers/promises'
import { createServices } from '@/services/services'
import { createStorageServices } from '@/services/storage_services'
import { createFakePorts } from '../fakes/fake_ports'

/** Resolves once background work has run as far as it can without a timer or real I/O. */
export function flushPromises() {
  return setImmediate()
}

/** Opens the vault that `ports.storage` holds, without starting any background service. */
export async function openStoredVault(ports) {
  const { settings, vault } = createStorageServices(ports)
  await settings.load()
  await vault.open(settings.getState().openVault.name)
  return vault
}

export async function readStoredRecords(ports, type) {
  const vault = await openStoredVault(ports)
  return vault
    .getAllRecords()
    .filter((record) => record.type === type && record.deletedAt === undefined)
}

/** Returns fake ports of a device that has finished onboarding and holds `records`. */
export async function createSeededPorts({
  records = [],
  tier = 'paid',
  settings = {},
  ...portOptions
} = {}) {
  const ports = createFakePorts({ tier, ...portOptions })
  const entitlement = { tier, verifiedAt: ports.clock.now() }
  await createStorageServices(ports).settings.update({
    hasAcceptedDisclaimer: true,
    entitlement,
    ...settings,
  })
  const vault = await openStoredVault(ports)
  await vault.merge(records, { isPendingSync: true })
  return ports
}

/** Starts the app's services without its screens, on `options.ports` or on newly seeded ports. */
export async function launchServices(options = {}) {
  const ports = options.ports ?? (await createSeededPorts(options))
  const services = createServices(ports)
  await services.launcher.launch()
  await flushPromises()
  return { ...services, ports }
}

export function relaunchServices({ launcher, ports }) {
  launcher.stop()
  return launchServices({ ports })
}
