import fc from 'fast-check'
import { Vault } from '@/services/vault/vault'
import { createDeviceFakes } from '../fakes/device_fakes'
import { MemoryStorage } from '../fakes/memory_storage'
import { buildWeight } from '../support/builders'
import { assertProperty } from '../support/property'

/** Models a killed process: each write or removal has a stopping point before and after it. */
class InterruptibleStorage extends MemoryStorage {
  remainingSteps = Infinity

  async setItem(key, value) {
    this.takeStep()
    await super.setItem(key, value)
    this.takeStep()
  }

  async multiRemove(keys) {
    // Newest first is the worse order: it leaves superseded revisions behind.
    for (const key of [...keys].reverse()) {
      this.takeStep()
      await this.removeItem(key)
    }
  }

  takeStep() {
    this.remainingSteps -= 1
    if (this.remainingSteps < 0) throw new Error('Simulated kill')
  }
}

const RECORD_IDS = ['a', 'b', 'c', 'd', 'e']
const operationArbitrary = fc.record({
  name: fc.constantFrom('save', 'save', 'delete', 'compact', 'markSynced'),
  ids: fc.subarray(RECORD_IDS, { minLength: 1 }),
  grams: fc.integer({ min: 10, max: 150_000 }),
})
const launchArbitrary = fc.record({
  stepCount: fc.nat(16),
  operations: fc.array(operationArbitrary, { minLength: 6, maxLength: 10 }),
})

function runOperation(vault, { name, ids, grams }) {
  if (name === 'compact') return vault.compact()
  if (name === 'markSynced') return vault.merge(vault.getPendingRecords(), { isPendingSync: false })
  return vault.commit(() =>
    ids.map((id) =>
      name === 'save' ? buildWeight({ id, grams }) : { id, type: 'weight', deletedAt: 1 },
    ),
  )
}

function applyToModel(model, { name, ids, grams }) {
  if (name !== 'save' && name !== 'delete') return model
  return {
    ...model,
    ...Object.fromEntries(ids.map((id) => [id, name === 'save' ? grams : 'deleted'])),
  }
}

/** Returns the states that storage may hold: the acknowledged one, with or without the last save. */
async function runUntilKilled(vault, operations) {
  let acknowledged = readModel(vault)
  for (const operation of operations) {
    const attempted = applyToModel(acknowledged, operation)
    try {
      await runOperation(vault, operation)
    } catch {
      return [acknowledged, attempted]
    }
    acknowledged = attempted
  }
  return [acknowledged]
}

function readModel(vault) {
  return Object.fromEntries(vault.getAllRecords().map(({ id, grams }) => [id, grams ?? 'deleted']))
}

async function openVault(ports) {
  const vault = new Vault(ports, ports.diagnostics.logError)
  await vault.open('personal')
  expect(vault.isReady).toBe(true)
  return vault
}

it('holds exactly the acknowledged saves, plus at most one whole save, after any interruption', () =>
  assertProperty(
    fc.asyncProperty(
      fc.array(launchArbitrary, { minLength: 2, maxLength: 5 }),
      async (launches) => {
        const ports = { ...createDeviceFakes(), storage: new InterruptibleStorage() }
        for (const { stepCount, operations } of launches) {
          ports.storage.remainingSteps = stepCount
          const allowedStates = await runUntilKilled(await openVault(ports), operations)

          expect(allowedStates).toContainEqual(readModel(await openVault(ports)))
        }
      },
    ),
    1000,
  ))
