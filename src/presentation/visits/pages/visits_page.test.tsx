import { screen } from '@testing-library/react-native'
import { buildPet, buildVisit } from '../../../../test/support/builders'
import {
  fillField,
  openPetTab,
  pressButton,
  renderApp,
  selectOption,
} from '../../../../test/support/render_app'

async function openVisitForm() {
  const visits = [
    buildVisit({ date: '2027-01-02', costCents: 5000 }),
    buildVisit({ date: '2026-12-31', costCents: 9900 }),
  ]
  await renderApp({ records: [buildPet(), ...visits] })
  await openPetTab('Visits')
  await pressButton('Add visit')
  await selectOption('Dental')
}

it("adds a new visit to this year's cost", async () => {
  await openVisitForm()
  await fillField('Cost (optional)', '$1,200.50')

  await pressButton('Save visit')

  expect(screen.getByText('$1,250.50')).toBeVisible()
})

it('says what to type in place of an unreadable cost', async () => {
  await openVisitForm()
  await fillField('Cost (optional)', '80-90')

  await pressButton('Save visit')

  expect(screen.getByText('Enter one amount, such as 85 or 1,249.95.')).toBeVisible()
})

it('totals the latest year that has a visit', async () => {
  await renderApp({ records: [buildPet(), buildVisit({ date: '2026-12-31', costCents: 9900 })] })

  await openPetTab('Visits')

  expect(screen.getByText('Spent in 2026 · 1 visit')).toBeVisible()
})
