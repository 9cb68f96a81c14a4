import { screen } from '@testing-library/react-native'
import { listFiles } from '../fakes/document_fakes'
import { buildOcrPage } from '../fakes/scan_fakes'
import { openStoredVault, readStoredRecords } from '../support/launch_services'
import { pressButton, pressTab, selectOption } from '../support/render_app'
import { buildCertificatePage } from '../support/scan_builders'
import { scanPhoto } from '../support/scan_steps'

async function readStoredTypes(ports) {
  return (await openStoredVault(ports)).getAllRecords().map(({ type }) => type)
}

describe('check 5: scanning a certificate that names Moss', () => {
  let ports

  beforeEach(async () => {
    ports = await scanPhoto(buildCertificatePage())
  })

  it('preselects Moss', () => {
    expect(screen.getByRole('radio', { name: 'Moss' })).toBeChecked()
  })

  it.each([
    ['Name', 'Rabies'],
    ['Lot number', '47236'],
  ])('fills in the field %s', (label, expectedValue) => {
    expect(screen.getByLabelText(label)).toHaveDisplayValue(expectedValue)
  })

  it.each(['Given: Dec 14, 2026', 'Expires: Dec 14, 2027'])('fills in the date %s', (name) => {
    expect(screen.getByRole('button', { name })).toBeOnTheScreen()
  })

  it('saves nothing before the user confirms', async () => {
    expect(await readStoredTypes(ports)).toEqual(['pet', 'pet'])
  })

  it('stores the vaccine under Moss after confirming', async () => {
    await pressButton('Confirm and save')

    expect(await readStoredRecords(ports, 'vaccine')).toMatchObject([
      { petId: 'moss', name: 'Rabies', givenOn: '2026-12-14', expiresOn: '2027-12-14' },
    ])
  })

  it('shows the vaccine with its certificate after confirming', async () => {
    await pressButton('Confirm and save')

    expect(screen.getByRole('button', { name: 'Rabies' })).toHaveTextContent(/Certificate attached/)
  })

  it('lists the reminder under Moss after confirming', async () => {
    await pressButton('Confirm and save')
    await pressButton('Back')
    await pressTab('Reminders')

    expect(screen.getByText('Moss · Dec 14')).toBeOnTheScreen()
  })
})

describe('check 6: scanning an image without readable text', () => {
  let ports

  beforeEach(async () => {
    ports = await scanPhoto(buildOcrPage([]))
  })

  it('says that it could not be read', () => {
    expect(screen.getByText("Couldn't read this document")).toBeOnTheScreen()
  })

  it('offers manual entry', async () => {
    await pressButton('Enter it manually')
    await selectOption('Moss')
    await pressButton('Vaccine')

    expect(screen.getByText('For Moss')).toBeOnTheScreen()
  })

  it('saves no record', async () => {
    expect(await readStoredTypes(ports)).toEqual(['pet', 'pet'])
  })

  it('leaves no file', async () => {
    await pressButton('Close')

    expect(listFiles(ports)).toEqual([])
  })
})
