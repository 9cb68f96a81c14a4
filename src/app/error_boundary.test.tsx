import { screen } from '@testing-library/react-native'
import { buildPet, buildVet, buildVisit } from '../../test/support/builders'
import { pressButton, pressTab, renderApp, toggleSwitch } from '../../test/support/render_app'

/** An invalid currency makes the Timeline throw while it renders. */
async function crashTimeline(settings) {
  jest.spyOn(console, 'error').mockImplementation(() => undefined)
  const ports = await renderApp({
    settings,
    records: [buildPet(), buildVet(), buildVisit({ costCents: 1, currency: 'Biscuit' })],
  })
  await pressButton('Biscuit')
  return ports
}

afterEach(() => console.error.mockRestore())

it('still offers the emergency call', async () => {
  const { linker } = await crashTimeline()

  await pressButton('Call')

  expect(linker.openedUrls).toEqual(['tel:+12025550143'])
})

it('shares a report of the crash after the user has opted in', async () => {
  const { cacheFiles } = await crashTimeline({ isCrashLogEnabled: true })
  await pressButton('Back to Pets')
  await pressTab('Settings')
  await pressButton('Crash log')

  await pressButton('Share log')

  expect(await cacheFiles.readText('Tailkeep crash log.txt')).toContain('RangeError')
})

it('keeps no report of a crash before the opt-in', async () => {
  await crashTimeline()
  await pressButton('Back to Pets')
  await pressTab('Settings')

  await toggleSwitch('Crash reports')
  await pressButton('Crash log')

  expect(screen.getByText('No problems recorded')).toBeVisible()
})
