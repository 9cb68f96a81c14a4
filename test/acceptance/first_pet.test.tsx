import { screen } from '@testing-library/react-native'
import { createFakePorts } from '../fakes/fake_ports'
import { fillField, pressButton, pressTab, renderApp } from '../support/render_app'

describe('check 1: the first pet on a fresh install', () => {
  beforeEach(async () => {
    await renderApp({ ports: createFakePorts() })
    await pressButton('Accept and continue')
    await pressButton('Add pet')
    await fillField('Name', 'Biscuit')
    await pressButton('Save pet')
    await pressButton('Back')
  })

  it('has one card in the Pets list', () => {
    expect(screen.getAllByRole('button', { name: 'Biscuit' })).toHaveLength(1)
  })

  it('has no reminders', async () => {
    await pressTab('Reminders')

    expect(screen.getByText('No reminders')).toBeVisible()
  })
})
