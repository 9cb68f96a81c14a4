import { fireEvent, screen } from '@testing-library/react-native'
import { listFiles } from '../../../../test/fakes/document_fakes'
import { buildVaccine } from '../../../../test/support/builders'
import { readStoredRecords } from '../../../../test/support/launch_services'
import {
  fillField,
  pressButton,
  runAndSettle,
  selectOption,
  toggleSwitch,
} from '../../../../test/support/render_app'
import { buildCertificatePage } from '../../../../test/support/scan_builders'
import { scanPhoto } from '../../../../test/support/scan_steps'

function buildPageWithUnclearLot() {
  const page = buildCertificatePage()
  page.lines.find(({ text }) => text === '47236').confidence = 0.5
  return page
}

async function confirmAndReadVaccines(ports) {
  await pressButton('Confirm and save')
  return readStoredRecords(ports, 'vaccine')
}

describe('an unclear value', () => {
  let ports

  beforeEach(async () => {
    ports = await scanPhoto(buildPageWithUnclearLot())
  })

  it('is shown with its part of the photo', () => {
    expect(screen.getByRole('button', { name: 'Show Lot number in the photo' })).toBeOnTheScreen()
  })

  it('blocks saving', async () => {
    expect(await confirmAndReadVaccines(ports)).toEqual([])
  })

  it('is saved after the user accepts it', async () => {
    await pressButton('Looks right: Lot number')

    expect(await confirmAndReadVaccines(ports)).toMatchObject([{ lotNo: '47236' }])
  })

  it('is saved as the user corrects it', async () => {
    await fillField('Lot number', '47286')

    expect(await confirmAndReadVaccines(ports)).toMatchObject([{ lotNo: '47286' }])
  })
})

it('saves the reading of an ambiguous date that the user picks', async () => {
  const ports = await scanPhoto(
    buildCertificatePage({ 'Date vaccinated:': '05/01/2026', 'Valid until:': '2027-05-01' }),
  )

  await selectOption('Jan 5, 2026')

  expect(await confirmAndReadVaccines(ports)).toMatchObject([{ givenOn: '2026-01-05' }])
})

it('saves the expiry that the user supplies when none is printed', async () => {
  const ports = await scanPhoto(buildCertificatePage({ 'Valid until:': null }))

  await selectOption('3 years')

  expect(await confirmAndReadVaccines(ports)).toMatchObject([{ expiresOn: '2029-12-14' }])
})

it('asks for the pet when none matches', async () => {
  await scanPhoto(buildCertificatePage({ 'Patient:': 'Pickles' }))

  await pressButton('Confirm and save')

  expect(screen.getByText('Choose a pet first.')).toBeOnTheScreen()
})

it('saves under the pet that the user changes to', async () => {
  const ports = await scanPhoto(buildCertificatePage())

  await selectOption('Biscuit')

  expect(await confirmAndReadVaccines(ports)).toMatchObject([{ petId: 'biscuit' }])
})

it('does not save a record that is left out', async () => {
  const ports = await scanPhoto(buildCertificatePage())

  await toggleSwitch('Rabies')
  await pressButton('Save to Docs only')

  expect(await readStoredRecords(ports, 'vaccine')).toEqual([])
})

it('marks a record that is already in the vault', async () => {
  const storedDose = buildVaccine({ petId: 'moss', givenOn: '2026-12-14', expiresOn: '2027-12-14' })

  await scanPhoto(buildCertificatePage(), { records: [storedDose] })

  expect(screen.getByText('Already in your records')).toBeOnTheScreen()
})

it('saves once on a double tap', async () => {
  const ports = await scanPhoto(buildCertificatePage())
  const button = screen.getByRole('button', { name: 'Confirm and save' })

  await runAndSettle(() => {
    fireEvent.press(button)
    fireEvent.press(button)
  })

  expect(ports.haptics.playFeedback.mock.calls).toEqual([['success']])
})

it("keeps the user's edits for another attempt after a failed save", async () => {
  const ports = await scanPhoto(buildCertificatePage())
  await fillField('Lot number', 'A1')
  ports.storage.failsWrites = true
  await pressButton('Confirm and save')
  await screen.findByText(/Couldn't save/)
  ports.storage.failsWrites = false

  expect(await confirmAndReadVaccines(ports)).toMatchObject([{ lotNo: 'A1' }])
})

it('leaves no file when the user discards the scan', async () => {
  const ports = await scanPhoto(buildCertificatePage())

  await pressButton('Close')
  await pressButton('Discard')

  expect(listFiles(ports)).toEqual([])
})
