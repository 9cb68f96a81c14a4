import { screen } from '@testing-library/react-native'
import { MemoryFileStore } from '../../../../dev/fakes/memory_file_store'
import { readStoredRecords } from '../../../../test/support/launch_services'
import {
  fillField,
  pickDate,
  pressButton,
  renderApp,
  restartApp,
  selectOption,
} from '../../../../test/support/render_app'

let ports

beforeEach(async () => {
  ports = await renderApp({ tier: 'free' })
  await pressButton('Add pet')
  await fillField('Name', ' Moss ')
})

it('stores what was typed in its normal form', async () => {
  await selectOption('Cat')
  await pickDate('Birth date', '2014-08-02')
  await fillField('Microchip number', '985 112 004 567 890')

  await pressButton('Save pet')

  expect(await readStoredRecords(ports, 'pet')).toMatchObject([
    { name: 'Moss', species: 'cat', birthDate: '2014-08-02', microchipNo: '985112004567890' },
  ])
})

it('shows the photo after the documents directory has moved (F15)', async () => {
  ports.imagePicker.pickImages.mockResolvedValue([{ uri: 'file:///cache/picked.heic' }])
  await pressButton('Add photo')
  await pressButton('Choose a photo')
  await pressButton('Save pet')
  const [path] = ports.documentFiles.listPaths()
  const documentFiles = new MemoryFileStore(ports.documentFiles.disk, 'file:///new-container/')
  await documentFiles.importFile(ports.documentFiles.getUri(path), path)

  await restartApp({ ...ports, documentFiles })

  expect(screen.getByTestId('pet-photo', { hidden: true })).toHaveProp('source', [
    { uri: `file:///new-container/${path}` },
  ])
})

it('explains a denied camera', async () => {
  ports.imagePicker.pickImages.mockResolvedValue('denied')

  await pressButton('Add photo')
  await pressButton('Take a photo')

  expect(screen.getByText(/Camera access is off/)).toBeOnTheScreen()
})
