import { isWellFormedRecord } from '@/domain/vault/record_shape'
import { createFakePorts } from '../../../test/fakes/fake_ports'
import expectedRecords from '../../../test/fixtures/vault_version_1/expected_records.json'
import storedValues from '../../../test/fixtures/vault_version_1/storage.json'
import { launchServices } from '../../../test/support/launch_services'

// The fixture is what release 1.0.0 wrote. It must never be regenerated.
function launchWithFixture() {
  const ports = createFakePorts({ tier: 'paid' })
  ports.storage.values = new Map(Object.entries(storedValues))
  return launchServices({ ports })
}

it('opens every record', async () => {
  const { vault } = await launchWithFixture()

  expect(vault.getAllRecords()).toEqual(expectedRecords)
})

it('finds every record well formed', async () => {
  const { vault } = await launchWithFixture()

  expect(vault.getAllRecords().filter((record) => !isWellFormedRecord(record))).toEqual([])
})

it('keeps the device settings', async () => {
  const { settings } = await launchWithFixture()

  expect(settings.getState()).toMatchObject({ hasAcceptedDisclaimer: true, weightUnit: 'lb' })
})

it('keeps a snooze', async () => {
  const { reminders } = await launchWithFixture()

  expect(reminders.store.getState().reminders[0]).toMatchObject({
    title: 'Methimazole refill',
    state: 'snoozed',
  })
})
