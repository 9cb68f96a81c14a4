import { screen } from '@testing-library/react-native'
import { buildPet, buildWeight } from '../../../../test/support/builders'
import { readStoredRecords } from '../../../../test/support/launch_services'
import {
  fillField,
  openPetTab,
  pickDate,
  pressButton,
  renderApp,
  selectOption,
} from '../../../../test/support/render_app'

async function logWeight(text, options = {}) {
  const ports = await renderApp({ records: [buildPet()], ...options })
  await pressButton('Biscuit')
  await pressButton('Add record')
  await pressButton('Weight')
  await fillField('Weight', text)
  await pressButton('Save weight')
  return (await readStoredRecords(ports, 'weight')).at(-1)
}

it('logs a weight in four taps from the Pets list', async () => {
  expect(await logWeight('4,02')).toMatchObject({ grams: 4020, date: '2027-01-09' })
})

it('takes grams for a pet that weighed under 1 kg last time', async () => {
  const records = [buildPet(), buildWeight({ grams: 34 })]

  expect(await logWeight('30', { records })).toMatchObject({ grams: 30 })
})

describe('a small bird on a phone set to lb', () => {
  const bird = buildPet({ species: 'bird' })
  const settings = { weightUnit: 'lb' }

  it.each([
    ['first', [bird]],
    ['next', [bird, buildWeight({ grams: 35 })]],
  ])('has its %s weight read as grams', async (_name, records) => {
    expect(await logWeight('34', { records, settings })).toMatchObject({ grams: 34 })
  })

  it('can have its chart switched to grams', async () => {
    await renderApp({ records: [bird, buildWeight({ grams: 34 })], settings })
    await openPetTab('Weight')

    await selectOption('g')

    expect(screen.getByRole('img', { name: /Latest 34 g/ })).toBeVisible()
  })
})

it('says what to type in place of an unreadable weight', async () => {
  await logWeight('4..5')

  expect(screen.getByText('Enter a weight such as 4.5 kg, 9 lb 4 oz or 34 g.')).toBeVisible()
})

it.each([4350, 4351])('keeps %i g when only the date is edited in lb (F12)', async (grams) => {
  const ports = await renderApp({
    settings: { weightUnit: 'lb' },
    records: [buildPet(), buildWeight({ grams })],
  })
  await pressButton('Biscuit')
  await pressButton('First weight')

  await pickDate('Date', '2027-01-02')
  await pressButton('Save weight')

  expect(await readStoredRecords(ports, 'weight')).toMatchObject([{ grams, date: '2027-01-02' }])
})
