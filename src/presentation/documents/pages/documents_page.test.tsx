import { screen } from '@testing-library/react-native'
import { MemoryFileStore } from '../../../../dev/fakes/memory_file_store'
import {
  listFiles,
  queuePickedFile,
  queuePickedPhotos,
} from '../../../../test/fakes/document_fakes'
import { buildOcrPage } from '../../../../test/fakes/scan_fakes'
import { buildDocument, buildPet } from '../../../../test/support/builders'
import { createSeededPorts, readStoredRecords } from '../../../../test/support/launch_services'
import {
  fillField,
  openPetTab,
  pressButton,
  renderApp,
  restartApp,
  selectOption,
} from '../../../../test/support/render_app'

const POLICY = buildDocument({
  title: 'Policy',
  tag: 'insurance',
  filePath: 'files/policy.pdf',
  mime: 'application/pdf',
})

async function openDocs({ documents = [], content = 'PDF with 2 pages', tier } = {}) {
  const ports = await createSeededPorts({ tier, records: [buildPet(), ...documents] })
  for (const { filePath } of content ? documents : [])
    await ports.documentFiles.write(filePath, content)
  await renderApp({ ports })
  await openPetTab('Docs')
  return ports
}

async function addPhotoDocument(ports, photoCount = 1) {
  await queuePickedPhotos(ports, photoCount)
  await pressButton('Add document')
  await pressButton('Choose photos')
  await fillField('Title', 'Blood panel')
  await pressButton('Save document')
}

async function moveDocumentsDirectory({ documentFiles }, rootUri) {
  const movedFiles = new MemoryFileStore(documentFiles.disk, rootUri)
  for (const path of documentFiles.listPaths())
    await movedFiles.importFile(documentFiles.getUri(path), path)
  return movedFiles
}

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

describe('the list', () => {
  it('finds a photo by the text in it', async () => {
    const ports = await openDocs({ documents: [POLICY] })
    ports.ocrReader.read.mockResolvedValue(buildOcrPage([['Creatinine 1.3 mg/dL']]))
    await addPhotoDocument(ports)

    await fillField('Search titles and text', 'creatinine')

    expect(screen.getByText('“Creatinine 1.3 mg/dL”')).toBeOnTheScreen()
  })

  it('filters by tag', async () => {
    await openDocs({ documents: [POLICY, buildDocument()] })

    await selectOption('Insurance · 1')

    expect(screen.queryByText('Blood panel')).not.toBeOnTheScreen()
  })
})

describe('an open document', () => {
  it('turns to its next photo', async () => {
    await addPhotoDocument(await openDocs(), 2)
    await pressButton('Blood panel')

    await pressButton('Next page')

    expect(screen.getByText('Page 2 of 2')).toBeOnTheScreen()
  })

  it('is found after the documents directory has moved (F15)', async () => {
    const ports = await openDocs()
    await addPhotoDocument(ports, 2)
    await restartApp({
      ...ports,
      documentFiles: await moveDocumentsDirectory(ports, 'file:///moved/'),
    })
    await openPetTab('Docs')

    await pressButton('Blood panel')

    expect(screen.getByLabelText('Page 1 of 2').props.source).toEqual([
      { uri: expect.stringMatching('^file:///moved/files/') },
    ])
  })

  it('says when its file is not downloaded yet', async () => {
    await openDocs({ documents: [POLICY], content: null })

    await pressButton('Policy')

    expect(screen.getByRole('heading', { name: 'Not downloaded yet' })).toBeOnTheScreen()
  })

  it('is not handed to the PDF view when it is locked', async () => {
    await openDocs({ documents: [POLICY], content: 'Locked PDF' })

    await pressButton('Policy')

    expect(screen.getByText("Couldn't show this PDF")).toBeOnTheScreen()
  })

  it('stores edited details', async () => {
    const ports = await openDocs({ documents: [POLICY] })
    await pressButton('Policy')
    await pressButton('Edit')

    await fillField('Title', ' Chip card ')
    await selectOption('Microchip')
    await pressButton('Save document')

    expect(await readStoredRecords(ports, 'document')).toMatchObject([
      { title: 'Chip card', tag: 'microchip', filePath: POLICY.filePath },
    ])
  })

  it('returns to the list when it is deleted', async () => {
    await openDocs({ documents: [POLICY] })
    await pressButton('Policy')
    await pressButton('Edit')

    await pressButton('Delete document')
    await pressButton('Delete')

    expect(screen.getByText('No documents yet')).toBeOnTheScreen()
  })
})

describe('on the free tier', () => {
  it('is locked without documents', async () => {
    await openDocs({ tier: 'free' })

    expect(screen.getByRole('button', { name: 'Unlock with Plus' })).toBeOnTheScreen()
  })

  it('offers no way to add to stored documents', async () => {
    await openDocs({ tier: 'free', documents: [POLICY] })

    expect(screen.queryByRole('button', { name: 'Add document' })).not.toBeOnTheScreen()
  })

  it('still shows a stored document', async () => {
    await openDocs({ tier: 'free', documents: [POLICY] })

    await pressButton('Policy')

    expect(screen.getByTestId('pdf-view')).toHaveProp('uri', 'file:///documents/files/policy.pdf')
  })

  it('still shares a stored document', async () => {
    const ports = await openDocs({ tier: 'free', documents: [POLICY] })
    await pressButton('Policy')

    await pressButton('Share')

    expect(ports.shareSheet.shareFile).toHaveBeenCalledWith(
      expect.stringMatching(/Policy\.pdf$/),
      'application/pdf',
    )
  })
})
