import {
  openConsentSheet,
  openPatterns,
  requestInsights,
  saveService,
} from '../support/insights_steps'

async function openLocalSheet(app) {
  await app.openPet('Moss')
  await app.pressButton('Try Patterns')
}

async function saveServiceAfterOptingIn(app) {
  await openPatterns(app, 'Moss')
  await app.waitForText('Discuss with your vet')
  await app.pressButton(/^Back$/)
  await saveService(app)
}

export const SCENES = {
  patterns_sheet: openLocalSheet,
  patterns_sheet_endpoint: openConsentSheet,
  patterns_sheet_endpoint_end: async (app) => {
    await openConsentSheet(app)
    await app.waitUntilStable()
    await app.getButton('Not now').evaluate((button) => button.scrollIntoView({ block: 'nearest' }))
  },
  patterns_weight: (app) => openPatterns(app, 'Moss'),
  patterns_season: (app) => openPatterns(app, 'Biscuit'),
  patterns_too_few: (app) => openPatterns(app, 'Clover'),
  patterns_nothing: (app) => openPatterns(app, 'Kiwi'),
  patterns_dismissed: async (app) => {
    await openPatterns(app, 'Moss')
    await app.pressButton('Dismiss pattern')
  },
  patterns_records: async (app) => {
    await openPatterns(app, 'Moss')
    await app.pressButton('See 5 records')
  },
  patterns_records_gone: async (app) => {
    await openPatterns(app, 'Biscuit')
    await app.pressButton('See 2 records')
    await app.pressButton('Ear infection')
    await app.pressButton('Delete visit')
    await app.pressDialogButton('Delete')
  },
  patterns_ai: async (app) => {
    await requestInsights(app)
    await app.pressButton('Next pattern')
  },
  patterns_loading: (app) => requestInsights(app, 'AI unresponsive'),
  patterns_offline: (app) => requestInsights(app, 'Offline'),
  patterns_refused: (app) => requestInsights(app, 'AI rejects the key'),
  patterns_needs_approval: async (app) => {
    await saveServiceAfterOptingIn(app)
    await app.pressButton('Moss')
  },
  patterns_settings: async (app) => {
    await saveServiceAfterOptingIn(app)
    await app.pressTab('Settings')
    await app.scrollToText('AI service')
  },
  patterns_form: (app) => app.openSetting('AI service'),
  patterns_form_invalid: async (app) => {
    await app.launchWithSample()
    await saveService(app)
    await app.pressTab('Settings')
    await app.pressButton('AI service')
    await app.fillField('Address', 'http://other.example.com')
    await app.pressButton('Save service')
  },
}
