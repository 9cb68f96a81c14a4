import { screen } from '@testing-library/react-native'
import { Platform } from 'react-native'
import {
  buildMedication,
  buildPet,
  buildVaccine,
  buildVisit,
} from '../../../../test/support/builders'
import {
  fillField,
  pressButton,
  pressCheckbox,
  pressTab,
  renderApp,
  runAndSettle,
  selectOption,
} from '../../../../test/support/render_app'

let ports

beforeEach(async () => {
  ports = await renderApp({
    records: [
      buildPet(),
      buildVaccine({ expiresOn: '2027-01-06' }),
      buildMedication({ refillOn: '2027-01-13' }),
      buildVisit(),
    ],
  })
  await pressTab('Reminders')
})

it('groups reminders by urgency', () => {
  const texts = screen
    .getAllByText(/^(Overdue|Next 7 days|Later|Rabies|Apoquel refill|Annual exam)$/)
    .map(({ props }) => props.children)

  expect(texts).toEqual([
    'Overdue',
    'Rabies',
    'Next 7 days',
    'Apoquel refill',
    'Later',
    'Annual exam',
  ])
})

it('shows only the reminders of a selected day', async () => {
  await pressButton('Wed, Jan 13, 1 reminder')

  expect(screen.getByRole('checkbox')).toHaveAccessibleName(/Apoquel/)
})

it('expands the week to a month', async () => {
  await pressButton('January 2027')

  expect(screen.getByRole('button', { name: /Jan 31/ })).toBeVisible()
})

describe('done', () => {
  it('moves the reminder to History', async () => {
    await pressCheckbox(/Rabies/)

    await pressButton('History')

    expect(screen.getByText(/Due Jan 6\sDone Jan 9/)).toBeVisible()
  })

  it('can be undone', async () => {
    await pressCheckbox(/Rabies/)

    await pressButton('Undo')

    expect(screen.getByRole('checkbox', { name: /Rabies/ })).toBeVisible()
  })

  it.each([
    ['Rabies', 'Record new dose', 'Vaccine'],
    ['Annual exam', 'Add the visit', 'Reason'],
  ])('offers a prefilled form after %s', async (title, actionLabel, fieldLabel) => {
    await pressCheckbox(new RegExp(title))

    await pressButton(actionLabel)

    expect(screen.getByLabelText(fieldLabel)).toHaveDisplayValue(title)
  })

  it('offers to set the next refill', async () => {
    await pressCheckbox(/Apoquel/)

    await pressButton('Set next refill')
    await selectOption('In 30 days')
    await pressButton('Save refill date')

    expect(screen.getByRole('button', { name: 'Apoquel refill' })).toHaveTextContent(/Feb 8/)
  })
})

it('shows the date that a reminder is snoozed to', async () => {
  await pressButton(/^Snooze Rabies/)

  await pressButton('1 week')

  expect(screen.getByText('Snoozed to Jan 16')).toBeVisible()
})

it('adds a repeating reminder', async () => {
  await pressButton('Add reminder')
  await selectOption('Worming')
  await selectOption('Monthly')
  await fillField('Every how many months?', '3')

  await pressButton('Save reminder')

  expect(screen.getByText('Biscuit · Today · Every 3 months')).toBeVisible()
})

it('shows a banner when notifications are refused', async () => {
  ports.pushGateway.permission = 'refused'

  await runAndSettle(ports.lifecycle.enterForeground)

  expect(screen.getByText('Notifications are off')).toBeVisible()
})

it('warns about app hibernation on Android only', () => {
  expect(screen.queryByText(/Android pauses apps/) !== null).toBe(Platform.OS === 'android')
})
