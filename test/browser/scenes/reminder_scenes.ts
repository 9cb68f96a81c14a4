async function openReminders(app) {
  await app.launchWithSample()
  await app.pressTab('Reminders')
}

function createButtonScene(buttonName) {
  return async (app) => {
    await openReminders(app)
    await app.pressButton(buttonName)
  }
}

async function markDone(app, title) {
  await openReminders(app)
  await app.page.getByRole('checkbox', { name: title }).click()
  await app.waitForText('marked done')
}

export const SCENES = {
  reminders: openReminders,
  reminders_empty: async (app) => {
    await app.launchEmpty()
    await app.pressTab('Reminders')
  },
  reminders_month: createButtonScene('month view'),
  reminders_day: createButtonScene('Wed, Jan 13'),
  reminders_snooze: createButtonScene('Snooze Bordetella'),
  reminders_done: (app) => markDone(app, 'Bordetella'),
  reminders_refused: async (app) => {
    await openReminders(app)
    await app.setDevSwitch('Notifications refused')
  },
  reminder_form: async (app) => {
    await createButtonScene('Add reminder')(app)
    await app.selectOption('Moss')
    await app.selectOption('Worming')
    await app.selectOption('Monthly')
  },
  reminder_history: async (app) => {
    await markDone(app, 'Bordetella')
    await app.page.reload()
    await app.pressTab('Reminders')
    await app.pressButton('History')
  },
  reminder_history_empty: createButtonScene('History'),
  refill_form: async (app) => {
    await markDone(app, 'Methimazole')
    await app.pressButton('Set next refill')
    await app.selectOption('In 30 days')
  },
}
