import { screen } from '@testing-library/react-native'
import { buildOcrPage } from '../../../../test/fakes/scan_fakes'
import { buildDocument } from '../../../../test/support/builders'
import { addPhotoDocument, openDocs, POLICY } from '../../../../test/support/document_steps'
import { fillField, pressButton, selectOption } from '../../../../test/support/render_app'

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
