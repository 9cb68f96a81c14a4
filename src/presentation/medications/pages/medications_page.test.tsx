import { screen } from '@testing-library/react-native'
import { buildMedication, buildPet } from '../../../../test/support/builders'
import {
  fillField,
  openPetTab,
  pressButton,
  renderApp,
  selectOption,
  toggleSwitch,
} from '../../../../test/support/render_app'

let ports

beforeEach(async () => {
  ports = await renderApp({ records: [buildPet(), buildMedication()] })
  await openPetTab('Meds')
})

async function enterInsulin() {
  await pressButton('Add medication')
  await fillField('Medication', 'Insulin')
  await fillField('Dose', '2 IU')
}

it('notifies seven days before the refill of a new medication', async () => {
  await enterInsulin()
  await selectOption('Twice daily')
  await selectOption('In 30 days')

  await pressButton('Save medication')

  expect(ports.pushGateway.getPending()[0].triggerAt).toEqual({ date: '2027-02-01', hour: 9 })
})

it('assumes no frequency', async () => {
  await enterInsulin()

  await pressButton('Save medication')

  expect(screen.getByText('Choose how often it is given.')).toBeVisible()
})

it('moves a stopped medication to Past', async () => {
  await pressButton('Apoquel')
  await toggleSwitch('Still taking it')

  await pressButton('Save medication')

  expect(screen.getByRole('heading', { name: /^(Active|Past)$/ })).toHaveTextContent('Past')
})
