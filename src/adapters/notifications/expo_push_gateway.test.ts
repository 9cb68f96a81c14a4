import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'
import { createExpoPushGateway } from './expo_push_gateway'

jest.mock('expo-notifications', () =>
  jest.requireActual('../../../test/fakes/native/expo_notifications'),
)

const id = 'vaccine:rabies:2027-06-15'
const dueNotification = { slot: 'due', triggerAt: { date: '2027-06-15', hour: 9 } }
const reminder = {
  id,
  title: 'Rabies',
  petName: 'Biscuit',
  dueOn: '2027-06-15',
  notifications: [{ slot: 'lead', triggerAt: { date: '2027-05-16', hour: 9 } }, dueNotification],
}
const { system } = Notifications
const gateway = createExpoPushGateway('en-US')

function buildExpectedTrigger(month, day) {
  return Platform.OS === 'ios'
    ? { type: 'calendar', year: 2027, month, day, hour: 9, minute: 0, repeats: false }
    : { type: 'date', date: new Date(2027, month - 1, day, 9).getTime(), channelId: 'reminders' }
}

beforeEach(() => system.reset())

it('schedules two notifications with stable identifiers', async () => {
  await gateway.schedule(reminder)
  await gateway.schedule(reminder)

  expect([...system.requests.keys()]).toEqual([`${id}:lead`, `${id}:due`])
})

it("uses the platform's trigger type", async () => {
  await gateway.schedule(reminder)

  expect(system.requests.get(`${id}:lead`).trigger).toEqual(buildExpectedTrigger(5, 16))
})

it('removes a notification that the reminder no longer has', async () => {
  await gateway.schedule(reminder)

  await gateway.schedule({ ...reminder, notifications: [dueNotification] })

  expect([...system.requests.keys()]).toEqual([`${id}:due`])
})

it('moves the lead notification with its text', async () => {
  await gateway.schedule(reminder)

  await gateway.reschedule(id, { date: '2027-06-01', hour: 9 })

  expect(system.requests.get(`${id}:lead`)).toMatchObject({
    trigger: buildExpectedTrigger(6, 1),
    content: { title: 'Rabies for Biscuit', body: 'Due Jun 15, 2027.' },
  })
})

it('cancels both notifications', async () => {
  await gateway.schedule(reminder)

  await gateway.cancel(id)

  expect(system.requests.size).toBe(0)
})

it('lists a scheduled reminder once', async () => {
  await gateway.schedule(reminder)

  expect(await gateway.listScheduledIds()).toEqual([id])
})

it('refuses to schedule without permission', async () => {
  system.permission = { status: 'denied', granted: false, canAskAgain: false }

  expect(await gateway.schedule(reminder)).toBe('refused')
})

it('treats a denial that can still be asked for as undetermined', async () => {
  system.permission = { status: 'denied', granted: false, canAskAgain: true }

  expect(await gateway.getPermission()).toBe('undetermined')
})

it('delivers the response that launched the app exactly once', async () => {
  await gateway.schedule(reminder)
  system.lastResponse = {
    actionIdentifier: 'done',
    notification: { request: system.requests.get(`${id}:due`) },
  }
  const listener = jest.fn()

  gateway.onResponse(listener)
  gateway.onResponse(listener)

  expect(listener.mock.calls).toEqual([[{ reminderId: id, action: 'done' }]])
})
