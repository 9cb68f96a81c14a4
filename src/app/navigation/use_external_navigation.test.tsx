import { screen } from '@testing-library/react-native'
import { formatDeepLink } from '@/domain/links/deep_link'
import {
  buildCustomReminder,
  buildMedication,
  buildPet,
  buildVaccine,
  buildVet,
  buildVisit,
} from '../../../test/support/builders'
import { createSeededPorts } from '../../../test/support/launch_services'
import {
  fillField,
  pressButton,
  pressTab,
  renderApp,
  runAndSettle,
} from '../../../test/support/render_app'

const RECORDS = [
  buildPet(),
  buildVet(),
  buildVaccine({ id: 'rabies' }),
  buildMedication({ id: 'apoquel', refillOn: '2027-02-01' }),
  buildCustomReminder({ id: 'flea' }),
  buildVisit(),
]

const getReminderUrl = (reminderId) =>
  formatDeepLink('tailkeep', { target: 'reminder', reminderId })

const VACCINE_URL = getReminderUrl('vaccine:rabies:2027-06-15')
const DELETED_ITEM_URL = getReminderUrl('refill:deleted:2027-02-01')

function openUrl({ linker }, url) {
  return runAndSettle(() => linker.incomingUrls.emit(url))
}

async function openFromColdStart(url) {
  const ports = await createSeededPorts({ records: RECORDS })
  ports.linker.incomingUrls.emitOrQueue(url)
  return renderApp({ ports })
}

async function openWhileRunning(url) {
  const ports = await renderApp({ records: RECORDS })
  await pressButton('Biscuit')
  await openUrl(ports, url)
  return ports
}

describe.each([
  ['on a cold start', openFromColdStart],
  ['while the app is running', openWhileRunning],
])('a link %s', (_name, openLink) => {
  it.each([
    ['vaccine:rabies:2027-06-15', 'Rabies'],
    ['refill:apoquel:2027-02-01', 'Apoquel'],
    ['custom:flea:2027-01-15', 'Flea and tick'],
  ])('opens the record of %s', async (reminderId, expectedName) => {
    await openLink(getReminderUrl(reminderId))

    expect(screen.getByDisplayValue(expectedName)).toBeVisible()
  })

  it("opens the pet's visits for an exam", async () => {
    await openLink(getReminderUrl('exam:biscuit:2027-12-14'))

    expect(screen.getByRole('tab', { name: 'Visits' })).toBeSelected()
  })

  it.each([
    ['tailkeep://pets', 'Pets'],
    ['tailkeep://reminders', 'Reminders'],
    [DELETED_ITEM_URL, 'Reminders'],
  ])('lands %s on the %s tab', async (url, expectedTab) => {
    await openLink(url)

    expect(screen.getByRole('tab', { name: expectedTab })).toBeSelected()
  })

  it('explains that a deleted item is gone', async () => {
    await openLink(DELETED_ITEM_URL)

    expect(
      await screen.findByText('That reminder was completed, changed or deleted.'),
    ).toBeOnTheScreen()
  })

  it('opens Emergency', async () => {
    await openLink('tailkeep://emergency')

    expect(screen.getByRole('heading', { name: 'Emergency' })).toBeVisible()
  })

  it('does not dial the only emergency vet', async () => {
    const { linker } = await openLink('tailkeep://emergency')

    expect(linker.openedUrls).toEqual([])
  })

  it('does not mark a reminder done when it asks to', async () => {
    const { widgetStore } = await openLink(`${VACCINE_URL}&action=done`)

    expect(widgetStore.getTitles()).toContain('Rabies')
  })
})

it('returns to Pets from an item opened on a cold start', async () => {
  await openFromColdStart(VACCINE_URL)

  await pressButton('Close')

  expect(screen.getByRole('tab', { name: 'Pets' })).toBeSelected()
})

it('does not skip onboarding', async () => {
  const ports = await createSeededPorts({ settings: { hasAcceptedDisclaimer: false } })
  ports.linker.incomingUrls.emitOrQueue('tailkeep://reminders')

  await renderApp({ ports })

  expect(screen.getByRole('button', { name: 'Accept and continue' })).toBeVisible()
})

it('follows the same link to a tab a second time', async () => {
  const ports = await openFromColdStart('tailkeep://reminders')
  await pressTab('Settings')

  await openUrl(ports, 'tailkeep://reminders')

  expect(screen.getByRole('tab', { name: 'Reminders' })).toBeSelected()
})

it('stays on the current screen for an unknown link', async () => {
  await openWhileRunning('tailkeep://unknown')

  expect(screen.getByRole('tab', { name: 'Timeline' })).toBeSelected()
})

describe('over a form with unsaved edits', () => {
  async function editVaccine() {
    const ports = await openFromColdStart(VACCINE_URL)
    await fillField('Vaccine', 'Rabies 3 yr')
    return ports
  }

  it('keeps that form for a link to the same item', async () => {
    await openUrl(await editVaccine(), VACCINE_URL)

    expect(screen.getByDisplayValue('Rabies 3 yr')).toBeVisible()
  })

  it('keeps the edits behind another item', async () => {
    await openUrl(await editVaccine(), getReminderUrl('refill:apoquel:2027-02-01'))

    await pressButton('Close')

    expect(screen.getByDisplayValue('Rabies 3 yr')).toBeVisible()
  })

  it('asks before a link to a tab discards them', async () => {
    await openUrl(await editVaccine(), 'tailkeep://reminders')

    expect(screen.getByText('Discard changes?')).toBeVisible()
  })
})
