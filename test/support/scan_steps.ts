import { queuePickedPhotos } from '../fakes/document_fakes'
import { buildCat, buildPet } from './builders'
import { pressButton, pressTab, renderApp } from './render_app'

/** Renders the app with Biscuit, Moss and `records`, opens the Scan tab, and returns the ports. */
export async function openScanTab({ records = [], ...options } = {}) {
  const ports = await renderApp({ records: [buildPet(), buildCat(), ...records], ...options })
  await pressTab('Scan')
  return ports
}

/** Scans one picked photo, in which the reader finds `ocrPage`. */
export async function scanPhoto(ocrPage, options) {
  const ports = await openScanTab(options)
  ports.ocrReader.read.mockResolvedValue(ocrPage)
  await queuePickedPhotos(ports)
  await pressButton('Choose photos')
  return ports
}
