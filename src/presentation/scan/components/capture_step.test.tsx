import { fireEvent, screen } from '@testing-library/react-native'
import { listFiles, queuePickedPhotos } from '../../../../test/fakes/document_fakes'
import { buildCat, buildPet } from '../../../../test/support/builders'
import {
  pressButton,
  renderApp,
  runAndSettle,
  toggleSwitch,
} from '../../../../test/support/render_app'
import { buildCertificatePage } from '../../../../test/support/scan_builders'
import { openScanTab } from '../../../../test/support/scan_steps'

async function openCamera({ isGranted = true } = {}) {
  const ports = await openScanTab()
  ports.cameraPermission.isGranted.mockResolvedValue(isGranted)
  ports.ocrReader.read.mockResolvedValue(buildCertificatePage())
  await pressButton('Scan a document')
  return ports
}

it('is locked on the free tier', async () => {
  await openScanTab({ tier: 'free' })

  expect(screen.getByRole('button', { name: 'Unlock with Plus' })).toBeOnTheScreen()
})

it('turns on the torch', async () => {
  await openCamera()

  await toggleSwitch('Flashlight')

  expect(screen.getByTestId('camera-preview')).toHaveProp('isTorchOn', true)
})

it("opens the named pet after a scan that began on another pet's timeline", async () => {
  const ports = await renderApp({ records: [buildPet(), buildCat()] })
  ports.ocrReader.read.mockResolvedValue(buildCertificatePage())
  await pressButton('Biscuit')
  await pressButton('Add record')
  await pressButton('Scan a document')
  await pressButton('Take photo')
  await pressButton('Read 1 page')

  await pressButton('Confirm and save')

  expect(screen.getByText('Certificate attached')).toBeOnTheScreen()
})

describe('with two pages taken', () => {
  let ports

  beforeEach(async () => {
    ports = await openCamera()
    await pressButton('Take photo')
    await pressButton('Take photo')
  })

  it('reads both', async () => {
    await pressButton('Read 2 pages')

    expect(ports.ocrReader.read).toHaveBeenCalledTimes(2)
  })

  it('lets the user remove one', async () => {
    await pressButton('Remove page 1')

    expect(screen.getByRole('button', { name: 'Read 1 page' })).toBeOnTheScreen()
  })

  it('keeps them when reading is cancelled', async () => {
    ports.ocrReader.read.mockReturnValue(new Promise(() => undefined))
    await pressButton('Read 2 pages')

    await pressButton('Cancel')

    expect(screen.getByRole('button', { name: 'Read 2 pages' })).toBeOnTheScreen()
  })

  it('keeps them when reading fails', async () => {
    ports.ocrReader.read.mockRejectedValue(new Error('OCR failed'))
    await pressButton('Read 2 pages')

    await pressButton('Try again')

    expect(screen.getByRole('button', { name: 'Read 2 pages' })).toBeOnTheScreen()
  })

  it('erases them when the user leaves', async () => {
    await pressButton('Close')
    await pressButton('Discard')

    expect(listFiles(ports)).toEqual([])
  })

  it('names the limit when 49 more are picked', async () => {
    await queuePickedPhotos(ports, 49)

    await pressButton('Choose photos')

    expect(screen.getByText(/up to 50 photos/)).toBeOnTheScreen()
  })
})

describe('without the camera', () => {
  it('scans a picked photo when access is denied', async () => {
    await queuePickedPhotos(await openCamera({ isGranted: false }))

    await pressButton('Choose photos')
    await pressButton('Read 1 page')

    expect(screen.getByText('1 vaccine found')).toBeOnTheScreen()
  })

  it('starts the camera when the user returns from allowing it', async () => {
    const ports = await openCamera({ isGranted: false })
    ports.cameraPermission.isGranted.mockResolvedValue(true)

    await runAndSettle(ports.lifecycle.enterForeground)

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled()
  })

  it('explains a camera that does not start', async () => {
    await openCamera()

    fireEvent(screen.getByTestId('camera-preview'), 'error')

    expect(screen.getByText("Couldn't start the camera")).toBeOnTheScreen()
  })
})
