import { screen } from '@testing-library/react-native'
import { fillField, pressButton, renderApp } from '../support/render_app'

describe('check 7: the emergency button without an emergency vet', () => {
  it('prompts to add a vet', async () => {
    await renderApp({ tier: 'free' })

    await pressButton('SOS')

    expect(screen.getByRole('button', { name: 'Add emergency vet' })).toBeVisible()
  })

  it('opens the dialer with the number of the added vet', async () => {
    const { linker } = await renderApp({ tier: 'free' })
    await pressButton('SOS')
    await pressButton('Add emergency vet')
    await fillField('Vet or hospital name', 'Harbor Animal Hospital')
    await fillField('Phone', '(202) 555-0143')
    await pressButton('Save vet')

    await pressButton('Call')

    expect(linker.openedUrls).toEqual(['tel:+12025550143'])
  })
})
