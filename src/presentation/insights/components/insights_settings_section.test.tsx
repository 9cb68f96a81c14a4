import { screen } from '@testing-library/react-native'
import {
  fillField,
  pressButton,
  pressTab,
  renderApp,
  toggleSwitch,
} from '../../../../test/support/render_app'

beforeEach(async () => {
  await renderApp()
  await pressTab('Settings')
})

const getPatternsSwitch = () => screen.getByRole('switch', { name: 'Patterns' })

async function optIn() {
  await toggleSwitch('Patterns')
  await pressButton('Turn on Patterns')
}

async function saveService(address = 'ai.example.com/v1/') {
  await pressButton(/^AI service/)
  await fillField('Address', address)
  await fillField('Model', 'small')
  await fillField('API key', 'secret')
  await pressButton('Save service')
}

describe('the Patterns switch', () => {
  it('stays off when the sheet is declined', async () => {
    await toggleSwitch('Patterns')

    await pressButton('Not now')

    expect(getPatternsSwitch()).not.toBeChecked()
  })

  it('turns on when the sheet is accepted', async () => {
    await optIn()

    expect(getPatternsSwitch()).toBeChecked()
  })

  it('turns off with one tap', async () => {
    await optIn()

    await toggleSwitch('Patterns')

    expect(getPatternsSwitch()).not.toBeChecked()
  })
})

describe('the AI service form', () => {
  it('leads a user who has opted in to approve the new service', async () => {
    await optIn()
    await saveService()

    await pressButton('See what would be sent')

    expect(screen.getByText('Sends to ai.example.com')).toBeVisible()
  })

  it('lets a user who has saved a service opt in without it', async () => {
    await saveService()
    await toggleSwitch('Patterns')

    await pressButton('Turn on without AI')

    expect(screen.getByText('On this phone only')).toBeVisible()
  })

  it('refuses an unencrypted address', async () => {
    await saveService('http://ai.example.com')

    expect(screen.getByText(/starts with https:/)).toBeVisible()
  })

  it('says that the saved key does not go to a changed address', async () => {
    await saveService()
    await pressButton(/^AI service/)

    await fillField('Address', 'other.example.com')

    expect(screen.getByText(/never sent to a different address/)).toBeVisible()
  })

  it('deletes the service', async () => {
    await saveService()
    await pressButton(/^AI service/)

    await pressButton('Delete AI service')
    await pressButton('Delete')

    expect(screen.getByText('Not set up. Optional.')).toBeVisible()
  })
})
