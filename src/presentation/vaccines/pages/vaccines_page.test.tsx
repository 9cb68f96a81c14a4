import { screen } from '@testing-library/react-native'
import { DAY_MS } from '@/domain/calendar/calendar_date'
import { buildPet, buildVaccine } from '../../../../test/support/builders'
import {
  openPetTab,
  pressButton,
  renderApp,
  runAndSettle,
  selectOption,
} from '../../../../test/support/render_app'

async function openVaccines(vaccine) {
  const ports = await renderApp({ records: [buildPet(), vaccine] })
  await openPetTab('Vaccines')
  return ports
}

it('turns a status to Expired at midnight', async () => {
  const { clock } = await openVaccines(buildVaccine({ expiresOn: '2027-01-09' }))

  await runAndSettle(() => clock.advanceTo('2027-01-10', 0))

  expect(screen.getByText('Expired')).toBeVisible()
})

it('turns a status to Expired on return to the foreground', async () => {
  const { clock, lifecycle } = await openVaccines(buildVaccine({ expiresOn: '2027-01-09' }))
  // Timers do not run while the app is suspended.
  clock.timestamp += DAY_MS

  await runAndSettle(lifecycle.enterForeground)

  expect(screen.getByText('Expired')).toBeVisible()
})

it('drops the Expired alert once a new dose is recorded', async () => {
  await openVaccines(buildVaccine({ expiresOn: '2027-01-06' }))

  await pressButton('Record new dose')
  await selectOption('3 years')
  await pressButton('Save vaccine')

  expect(screen.getByText(/^(Current|Due soon|Expired)$/)).toHaveTextContent('Current')
})
