import { screen } from '@testing-library/react-native'
import { buildPet, buildVaccine } from '../../../../test/support/builders'
import { readStoredRecords } from '../../../../test/support/launch_services'
import {
  openPetTab,
  pickDate,
  pressButton,
  pressTab,
  renderApp,
  selectOption,
} from '../../../../test/support/render_app'

it('schedules a suggested vaccine in six taps from the Pets list', async () => {
  const { pushGateway } = await renderApp({ records: [buildPet()] })

  await pressButton('Biscuit')
  await pressButton('Add record')
  await pressButton('Vaccine')
  await selectOption('Rabies')
  await selectOption('1 year')
  await pressButton('Save vaccine')

  expect(pushGateway.getPending()[0]).toMatchObject({
    title: 'Rabies for Biscuit',
    triggerAt: { date: '2027-12-10' },
  })
})

it('keeps the earlier dose when a booster is recorded from its reminder', async () => {
  const ports = await renderApp({
    records: [buildPet(), buildVaccine({ givenOn: '2026-12-19', expiresOn: '2027-01-09' })],
  })
  await pressTab('Reminders')
  await pressButton('Rabies')

  await pressButton('Record new dose')
  await pressButton('Save vaccine')

  expect(await readStoredRecords(ports, 'vaccine')).toMatchObject([
    { name: 'Rabies', givenOn: '2026-12-19' },
    { name: 'Rabies', givenOn: '2027-01-09' },
  ])
})

describe('with a stored dose', () => {
  let ports

  beforeEach(async () => {
    ports = await renderApp({ records: [buildPet(), buildVaccine({ givenOn: '2026-06-15' })] })
    await openPetTab('Vaccines')
  })

  it('preselects no duration', async () => {
    await pressButton('Add vaccine')

    await selectOption('Rabies')

    expect(screen.getByRole('button', { name: 'Expires: Choose' })).toBeVisible()
  })

  it('moves the expiry of a chosen duration with the given date', async () => {
    await pressButton('Add vaccine')
    await selectOption('1 year')

    await pickDate('Given', '2026-11-02')

    expect(screen.getByRole('button', { name: 'Expires: Nov 2, 2027' })).toBeVisible()
  })

  it('keeps a picked expiry when the given date changes', async () => {
    await pressButton('Add vaccine')
    await selectOption('1 year')
    await pickDate('Expires', '2027-12-01')

    await pickDate('Given', '2026-11-02')

    expect(screen.getByRole('button', { name: 'Expires: Dec 1, 2027' })).toBeVisible()
  })

  it('keeps a stored expiry when the given date changes', async () => {
    await pressButton('Rabies')

    await pickDate('Given', '2026-06-10')

    expect(screen.getByRole('button', { name: 'Expires: Jun 15, 2027' })).toBeVisible()
  })

  it('says that a reminder needs an expiry', async () => {
    await pressButton('Add vaccine')

    expect(screen.getByText(/^For a reminder, set Expires/)).toBeVisible()
  })

  it('says when the reminder will arrive', async () => {
    await pressButton('Add vaccine')

    await selectOption('3 years')

    expect(screen.getByText("We'll remind you on Dec 10, 2029")).toBeVisible()
  })

  it('promises no reminder for a dose that is already superseded', async () => {
    await pressButton('Add vaccine')
    await selectOption('Rabies')
    await pickDate('Given', '2025-06-15')

    await selectOption('1 year')

    expect(screen.getByText(/kept as history/)).toBeVisible()
  })

  it('shows an error for an expiry before the given date', async () => {
    await pressButton('Rabies')

    await pickDate('Expires', '2026-06-14')

    expect(screen.getByText('The expiry must be later than the date given.')).toBeVisible()
  })

  it('deletes the dose after confirmation', async () => {
    await pressButton('Rabies')
    await pressButton('Delete vaccine')

    await pressButton('Delete')

    expect(screen.getByText('No vaccines yet')).toBeVisible()
  })

  it('keeps the dose when the confirmation is cancelled', async () => {
    await pressButton('Rabies')
    await pressButton('Delete vaccine')

    await pressButton('Cancel')

    expect(await readStoredRecords(ports, 'vaccine')).toHaveLength(1)
  })
})
