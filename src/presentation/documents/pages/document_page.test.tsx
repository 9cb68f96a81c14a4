import { screen } from '@testing-library/react-native'
import { MemoryFileStore } from '../../../../dev/fakes/memory_file_store'
import { addPhotoDocument, openDocs, POLICY } from '../../../../test/support/document_steps'
import { readStoredRecords } from '../../../../test/support/launch_services'
import {
  fillField,
  openPetTab,
  pressButton,
  restartApp,
  selectOption,
} from '../../../../test/support/render_app'

async function moveDocumentsDirectory({ documentFiles }, rootUri) {
  const movedFiles = new MemoryFileStore(documentFiles.disk, rootUri)
  for (const path of documentFiles.listPaths())
    await movedFiles.importFile(documentFiles.getUri(path), path)
  return movedFiles
}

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

  it('is not passed to the PDF view when it is locked', async () => {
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
