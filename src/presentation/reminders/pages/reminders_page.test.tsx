import { fireEvent, screen } from '@testing-library/react-native'
import { Platform } from 'react-native'
import {
  buildCat,
  buildMedication,
  buildPet,
  buildVaccine,
  buildVisit,
} from '../../../../test/support/builders'
import { readStoredRecords } from '../../../../test/support/launch_services'
import {
  fillField,
  pressButton,
  pressCheckbox,
  pressTab,
  renderApp,
  runAndSettle,
  selectOption,
} from '../../../../test/support/render_app'

const RECORDS = [
  buildPet(),
  buildVaccine({ expiresOn: '2027-01-06' }),
  buildMedication({ refillOn: '2027-01-13' }),
  buildVisit(),
]

async function openReminders(options) {
  const ports = await renderApp(options)
  await pressTab('Reminders')
  return ports
}

describe('with reminders', () => {
  let ports

  beforeEach(async () => {
    ports = await openReminders({ records: RECORDS })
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

  describe('done', () => {
    it('moves the reminder to History', async () => {
      await pressCheckbox(/Rabies/)

      await pressButton('History')

      expect(screen.getByText(/Due Jan 6\sDone Jan 9/)).toBeVisible()
    })

    it('can be undone', async () => {
      await pressCheckbox(/Rabies/)

      await pressButton('Undo')

      expect(await screen.findByRole('checkbox', { name: /Rabies/, checked: false })).toBeVisible()
    })

    it('ignores the second tap of a double tap', async () => {
      const pressFirstCheckbox = () => fireEvent.press(screen.getAllByRole('checkbox')[0])

      await runAndSettle(pressFirstCheckbox)
      await runAndSettle(pressFirstCheckbox)

      expect(await readStoredRecords(ports, 'reminderCompletion')).toHaveLength(1)
    })

    it('removes the card within a second', async () => {
      await pressCheckbox(/Rabies/)

      await runAndSettle(() => jest.advanceTimersByTime(1000))

      expect(screen.queryByRole('checkbox', { name: /Rabies/ })).toBeNull()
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

      expect(await screen.findByText('Biscuit · Feb 8')).toBeVisible()
    })
  })
})

it('offers no form after Done for a read-only pet', async () => {
  await openReminders({
    tier: 'free',
    records: [buildPet(), buildCat(), buildVaccine({ petId: 'moss' })],
  })

  await pressCheckbox(/Rabies/)

  expect(screen.getByRole('button', { name: /^(Undo|Record new dose)$/ })).toHaveTextContent('Undo')
})

it('leads to the pet form when there is no pet', async () => {
  await openReminders()

  await pressButton('Add a pet')

  expect(screen.getByRole('button', { name: 'Save pet' })).toBeVisible()
})
