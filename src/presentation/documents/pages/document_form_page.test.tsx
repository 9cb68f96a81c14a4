import { screen } from '@testing-library/react-native'
import {
  listFiles,
  queuePickedFile,
  queuePickedPhotos,
} from '../../../../test/fakes/document_fakes'
import { openDocs } from '../../../../test/support/document_steps'
import { readStoredRecords } from '../../../../test/support/launch_services'
import { fillField, pressButton } from '../../../../test/support/render_app'

describe('adding', () => {
  let ports

  beforeEach(async () => {
    ports = await openDocs()
    await pressButton('Add document')
  })

  it('titles a PDF after its file', async () => {
    await queuePickedFile(ports, 'Lab_results 2026.pdf', 'PDF with 4 pages')

    await pressButton('Choose a file')
    await pressButton('Save document')

    expect(await readStoredRecords(ports, 'document')).toMatchObject([
      { title: 'Lab results 2026' },
    ])
  })

  it('explains why a locked PDF is refused', async () => {
    await queuePickedFile(ports, 'policy.pdf', 'Locked PDF')

    await pressButton('Choose a file')

    expect(screen.getByText(/That PDF needs a password/)).toBeOnTheScreen()
  })

  it('asks for a file before saving', async () => {
    await fillField('Title', 'Policy')

    await pressButton('Save document')

    expect(screen.getByText('Add a photo or a file first.')).toBeOnTheScreen()
  })

  it('leaves no file when the form is discarded', async () => {
    await queuePickedPhotos(ports)
    await pressButton('Take a photo')

    await pressButton('Close')
    await pressButton('Discard')

    expect(listFiles(ports)).toEqual([])
  })
})
