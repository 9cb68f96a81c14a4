import { screen } from '@testing-library/react-native'
import { buildDocument, buildPet } from '../../../../test/support/builders'
import { readSharedPdfText } from '../../../../test/support/export_helpers'
import { getPreviewText, openExport } from '../../../../test/support/export_steps'
import {
  pressButton,
  runAndSettle,
  selectOption,
  toggleSwitch,
} from '../../../../test/support/render_app'
import {
  launchConnected,
  launchPeer,
  listServerFiles,
  syncDevices,
} from '../../../../test/support/sync_devices'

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

it("points out that a sitter would not have the owner's number", async () => {
  await openExport('Share pack')

  expect(screen.getByRole('button', { name: 'Add your contact' })).toBeVisible()
})
