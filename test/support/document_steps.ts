import { queuePickedPhotos } from '../fakes/document_fakes'
import { buildDocument, buildPet } from './builders'
import { createSeededPorts } from './launch_services'
import { fillField, openPetTab, pressButton, renderApp } from './render_app'

export const POLICY = buildDocument({
  title: 'Policy',
  tag: 'insurance',
  filePath: 'files/policy.pdf',
  mime: 'application/pdf',
})

export async function openDocs({ documents = [], content = 'PDF with 2 pages', tier } = {}) {
  const ports = await createSeededPorts({ tier, records: [buildPet(), ...documents] })
  for (const { filePath } of content ? documents : [])
    await ports.documentFiles.write(filePath, content)
  await renderApp({ ports })
  await openPetTab('Docs')
  return ports
}

export async function addPhotoDocument(ports, photoCount = 1) {
  await queuePickedPhotos(ports, photoCount)
  await pressButton('Add document')
  await pressButton('Choose photos')
  await fillField('Title', 'Blood panel')
  await pressButton('Save document')
}
