import { buildPet, buildVaccine } from '../../../../test/support/builders'
import { readStoredRecords } from '../../../../test/support/launch_services'
import {
  fillField,
  pressButton,
  pressTab,
  renderApp,
  selectOption,
} from '../../../../test/support/render_app'

let ports

beforeEach(async () => {
  ports = await renderApp({ records: [buildPet(), buildVaccine({ expiresOn: '2027-06-15' })] })
  await pressTab('Settings')
})

it('reschedules a reminder when its lead time changes', async () => {
  await pressButton('Vaccines')

  await selectOption('14 days before')

  expect(ports.pushGateway.calls.at(-1)).toMatchObject({
    method: 'reschedule',
    notifyAt: { date: '2027-06-01', hour: 9 },
  })
})

it("stores the owner's phone as E.164", async () => {
  await pressButton('Owner contact')
  await fillField('Your phone', '202.555.0167')

  await pressButton('Save contact')

  expect(await readStoredRecords(ports, 'ownerContact')).toMatchObject([{ phone: '+12025550167' }])
})
