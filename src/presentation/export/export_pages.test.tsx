import { fireEvent, screen } from '@testing-library/react-native'
import { Platform } from 'react-native'
import { buildCat, buildDocument, buildPet, buildVaccine } from '../../../test/support/builders'
import { extractBodyText, readSharedPdfText } from '../../../test/support/export_helpers'
import { createSeededPorts } from '../../../test/support/launch_services'
import {
  fillField,
  pressButton,
  renderApp,
  runAndSettle,
  selectOption,
  toggleSwitch,
} from '../../../test/support/render_app'

const RECORDS = [buildPet(), buildVaccine()]

async function openExport(optionName, { petName = 'Biscuit', ...options } = {}) {
  const ports = await renderApp({ records: RECORDS, ...options })
  await pressButton(petName)
  await pressButton('Export')
  await pressButton(optionName)
  return ports
}

function getPreviewText(label) {
  return extractBodyText(screen.getByLabelText(label).props.html)
}

describe('the boarding kit page', () => {
  async function setPickUpDate(date) {
    await pressButton('Pick-up date')
    await runAndSettle(() => fireEvent(screen.getByLabelText('Choose a date'), 'change', date))
    if (Platform.OS === 'ios') await pressButton('Set date')
  }

  it('warns of a vaccine that expires before the pick-up date', async () => {
    await openExport('Boarding kit PDF')

    await setPickUpDate('2027-07-01')

    expect(screen.getByText('Rabies expires on Jun 15, before pick-up')).toBeVisible()
  })

  it('refuses a past pick-up date', async () => {
    await openExport('Boarding kit PDF')

    await setPickUpDate('2027-01-08')

    expect(screen.getByText("The pick-up date can't be in the past.")).toBeOnTheScreen()
  })

  it('previews a gap that was filled through its link', async () => {
    await openExport('Boarding kit PDF')
    await pressButton('Add allergies')
    await fillField('Allergies', 'Chicken')
    await pressButton('Save pet')

    await pressButton('Full preview')

    expect(getPreviewText('Boarding kit preview')).toContain('Allergies Chicken')
  })

  it('reports a failed export', async () => {
    const { pdfPrinter } = await openExport('Boarding kit PDF')
    pdfPrinter.printToFile.mockRejectedValueOnce(new Error('Simulated print failure'))

    await pressButton('Share PDF')

    expect(screen.getByText(/Couldn't create the file/)).toBeOnTheScreen()
  })
})

describe("a read-only pet's boarding kit", () => {
  const options = {
    petName: 'Moss',
    tier: 'free',
    records: [buildPet(), buildCat()],
    settings: { editablePetId: 'biscuit' },
  }

  it('can be shared', async () => {
    const ports = await openExport('Boarding kit PDF', options)

    await pressButton('Share PDF')

    expect(readSharedPdfText(ports)).toContain('Moss Boarding kit')
  })

  it('offers no link to fill a gap', async () => {
    await openExport('Boarding kit PDF', options)

    expect(screen.queryByRole('button', { name: 'Add allergies' })).toBeNull()
  })
})

describe('the share pack page', () => {
  it('leaves out a section that is switched off', async () => {
    const ports = await openExport('Share pack')
    await toggleSwitch('Vaccines')

    await pressButton('Share PDF')

    expect(readSharedPdfText(ports)).not.toContain('Rabies')
  })

  it('names a document that is not downloaded', async () => {
    await openExport('Share pack', { records: [buildPet(), buildDocument()] })

    await selectOption('For a clinic')

    expect(screen.getByText('Blood panel: Not downloaded yet')).toBeVisible()
  })
})

describe('the wallet card page', () => {
  it('is locked on the free tier', async () => {
    await openExport('Wallet card', { tier: 'free' })

    expect(screen.getByRole('button', { name: 'Unlock with Plus' })).toBeVisible()
  })

  it('asks for a vaccine when the pet has none', async () => {
    await openExport('Wallet card', { records: [buildPet()] })

    expect(screen.getByRole('button', { name: 'Add vaccine' })).toBeVisible()
  })

  it.each(['free', 'paid'])('is unavailable on the %s tier without a signer', async (tier) => {
    const ports = await createSeededPorts({ tier, records: RECORDS })

    await openExport('Wallet card', { ports: { ...ports, passSigner: undefined } })

    expect(screen.getByText('Wallet cards are unavailable')).toBeVisible()
  })
})
