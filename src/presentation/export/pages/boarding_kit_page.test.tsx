import { fireEvent, screen } from '@testing-library/react-native'
import { Platform } from 'react-native'
import { buildCat, buildPet } from '../../../../test/support/builders'
import { readSharedPdfText } from '../../../../test/support/export_helpers'
import { getPreviewText, openExport } from '../../../../test/support/export_steps'
import { fillField, pressButton, runAndSettle } from '../../../../test/support/render_app'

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

it("focuses a gap's field in the pet form", async () => {
  await openExport('Boarding kit PDF')

  await pressButton('Add care notes')

  expect(screen.getByLabelText('Care notes')).toHaveProp('autoFocus', true)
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
