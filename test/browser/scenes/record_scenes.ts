function createFormScene(petName, tabName, buttonName) {
  return async (app) => {
    await app.openPet(petName, tabName)
    await app.pressButton(buttonName)
  }
}

const openVaccineForm = createFormScene('Biscuit', 'Vaccines', 'Add vaccine')

export const SCENES = {
  timeline: (app) => app.openPet('Moss'),
  timeline_no_matches: async (app) => {
    await app.openPet('Moss')
    await app.page.getByRole('searchbox').fill('fracture')
  },
  timeline_add: createFormScene('Moss', 'Timeline', 'Add record'),
  vaccines: (app) => app.openPet('Biscuit', 'Vaccines'),
  vaccine_form: async (app) => {
    await openVaccineForm(app)
    await app.selectOption('Rabies')
    await app.selectOption('3 years')
  },
  vaccine_form_no_expiry: async (app) => {
    await openVaccineForm(app)
    await app.scrollToText('For a reminder')
  },
  vaccine_form_due_dose: createFormScene('Biscuit', 'Vaccines', 'Bordetella'),
  vaccine_form_save_failed: async (app) => {
    await openVaccineForm(app)
    await app.selectOption('Rabies')
    await app.setDevSwitch('Storage writes fail')
    await app.pressButton('Save vaccine')
    await app.waitForText("Couldn't save")
  },
  vaccine_form_date: async (app) => {
    await openVaccineForm(app)
    await app.pressButton('Given:')
  },
  vaccine_form_vet: async (app) => {
    await openVaccineForm(app)
    await app.pressButton('Vet (optional)')
  },
  visits: (app) => app.openPet('Biscuit', 'Visits'),
  visit_form: createFormScene('Biscuit', 'Visits', 'Annual exam'),
  medications: (app) => app.openPet('Biscuit', 'Meds'),
  medications_refill_due: (app) => app.openPet('Moss', 'Meds'),
  medication_form: createFormScene('Moss', 'Meds', 'Methimazole'),
  weight: (app) => app.openPet('Moss', 'Weight'),
  weight_one_entry: (app) => app.openPet('Clover', 'Weight'),
  weight_grams: async (app) => {
    await app.openPet('Kiwi', 'Weight')
    await app.selectOption(/^g$/)
  },
  weight_3000_entries: async (app) => {
    await app.launchWithSample('Load it with 3,000 weights')
    await app.pressButton('Biscuit')
    await app.pressTab('Weight')
    await app.selectOption('All')
  },
  weight_form: createFormScene('Moss', 'Weight', 'Add weight'),
}
