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
import {
  launchConnected,
  launchPeer,
  listServerFiles,
  syncDevices,
} from '../../../test/support/sync_devices'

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
  /** Returns a function that restores the blob. */
  function removeServerBlob(device) {
    const { files } = device.ports.cloud.server
    const [key] = listServerFiles(device, 'blobs')
    const content = files.get(key)
    files.delete(key)
    return () => files.set(key, content)
  }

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

  it('includes a document that is downloaded while the page is open', async () => {
    const document = buildDocument()
    const uploader = await launchConnected({ records: [buildPet()] })
    await uploader.ports.documentFiles.write(document.filePath, 'scan')
    await uploader.records.saveRecord(document)
    await syncDevices(uploader)
    const restoreBlob = removeServerBlob(uploader)
    const { launcher, ports } = await launchPeer(uploader)
    launcher.stop()
    await openExport('Share pack', { ports })
    await selectOption('For a clinic')
    await pressButton('Full preview')

    restoreBlob()
    await runAndSettle(ports.lifecycle.enterForeground)

    expect(getPreviewText('Medical history preview')).toContain('2026-12-14 Blood panel.jpg')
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
