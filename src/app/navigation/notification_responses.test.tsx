import { screen } from '@testing-library/react-native'
import { buildPet, buildVaccine } from '../../../test/support/builders'
import { createSeededPorts, readStoredRecords } from '../../../test/support/launch_services'
import { renderApp, runAndSettle } from '../../../test/support/render_app'

async function launchFromNotification(action, reminderId = 'vaccine:lyme:2027-01-20') {
  const ports = await createSeededPorts({
    records: [
      buildPet(),
      buildVaccine(),
      buildVaccine({ id: 'lyme', name: 'Lyme', expiresOn: '2027-01-20' }),
    ],
  })
  ports.pushGateway.responses.emitOrQueue({ reminderId, action })
  await renderApp({ ports })
  await runAndSettle()
  return ports
}

it('opens the record from a cold start', async () => {
  await launchFromNotification('open')

  expect(screen.getByLabelText('Vaccine')).toHaveDisplayValue('Lyme')
})

it('applies the Done action from a cold start', async () => {
  const ports = await launchFromNotification('done')

  expect(await readStoredRecords(ports, 'reminderCompletion')).toMatchObject([{ refId: 'lyme' }])
})

it('applies the Snooze action from a cold start', async () => {
  await launchFromNotification('snooze')

  expect(screen.getByText('Snoozed to Jan 10')).toBeVisible()
})

it('explains a notification whose reminder no longer exists', async () => {
  await launchFromNotification('done', 'vaccine:deleted:2027-01-20')

  expect(screen.getByText(/That reminder was/)).toBeOnTheScreen()
})
