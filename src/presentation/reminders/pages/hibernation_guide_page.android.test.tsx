import { screen } from '@testing-library/react-native'
import { buildPet, buildVaccine } from '../../../../test/support/builders'
import { pressButton, pressTab, renderApp } from '../../../../test/support/render_app'

let ports

beforeEach(async () => {
  ports = await renderApp({ records: [buildPet(), buildVaccine()] })
  await pressTab('Reminders')
  await pressButton('Show me how')
})

it("opens the app's system settings", async () => {
  await pressButton('Open settings')

  expect(ports.linker.openedUrls).toEqual(['app-settings:'])
})

it('removes the warning once the user has followed it', async () => {
  await pressButton("I've done this")

  expect(screen.queryByText(/Android pauses apps/)).toBeNull()
})
