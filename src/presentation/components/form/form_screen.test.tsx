import { fireEvent, screen } from '@testing-library/react-native'
import { buildPet, buildVet } from '../../../../test/support/builders'
import { readStoredRecords } from '../../../../test/support/launch_services'
import {
  fillField,
  openPetTab,
  pressButton,
  renderApp,
  runAndSettle,
} from '../../../../test/support/render_app'

let ports

beforeEach(async () => {
  ports = await renderApp({ records: [buildPet(), buildVet()] })
  await openPetTab('Vaccines')
  await pressButton('Add vaccine')
  await fillField('Vaccine', 'Giardia')
})

describe('after a failed write', () => {
  beforeEach(async () => {
    ports.storage.failsWrites = true
    await pressButton('Save vaccine')
  })

  it('says so', () => {
    expect(screen.getByText(/Couldn't save/)).toBeVisible()
  })

  it('keeps the typed values', () => {
    expect(screen.getByLabelText('Vaccine')).toHaveDisplayValue('Giardia')
  })

  it('saves on the next attempt', async () => {
    ports.storage.failsWrites = false

    await pressButton('Save vaccine')

    expect(await readStoredRecords(ports, 'vaccine')).toMatchObject([{ name: 'Giardia' }])
  })
})

it('saves once on a double tap', async () => {
  const saveButton = screen.getByRole('button', { name: 'Save vaccine' })

  await runAndSettle(() => {
    fireEvent.press(saveButton)
    fireEvent.press(saveButton)
  })

  expect(await readStoredRecords(ports, 'vaccine')).toHaveLength(1)
})

it('gives haptic feedback on save', async () => {
  await pressButton('Save vaccine')

  expect(ports.haptics.playFeedback).toHaveBeenCalledWith('success')
})

it('stays open when the user declines to discard', async () => {
  await pressButton('Close')

  await pressButton('Keep editing')

  expect(screen.getByLabelText('Vaccine')).toHaveDisplayValue('Giardia')
})

it('closes without saving when the user discards', async () => {
  await pressButton('Close')

  await pressButton('Discard')

  expect(screen.getByText('No vaccines yet')).toBeVisible()
})

it('keeps its values behind the Emergency screen', async () => {
  await pressButton('SOS')

  await pressButton('Close')

  expect(screen.getByLabelText('Vaccine')).toHaveDisplayValue('Giardia')
})

it('selects a vet that is added from within the form', async () => {
  await pressButton('Choose a vet')
  await pressButton('Add a vet')
  await fillField('Vet or hospital name', 'Dr. Okafor')
  await fillField('Phone', '202 555 0118')

  await pressButton('Save vet')

  expect(screen.getByRole('button', { name: 'Vet (optional): Dr. Okafor' })).toBeVisible()
})
