import { TEST_PASSWORD } from '../../../dev/sync/test_logins'

export async function fillLogin(
  app,
  { address = 'cloud.example.com', password = TEST_PASSWORD } = {},
) {
  await app.pressButton('Use an app password')
  await app.fillField('Server address', address)
  await app.fillField('Username', 'jordan')
  await app.fillField('App password', password)
}

/** Launches with the sample household, and ends on the cloud screen after the first sync. */
export async function connectCloud(app) {
  await app.openSetting('Your own cloud')
  await app.pressButton('Sign in to')
  await app.waitForText('Up to date')
}

export async function returnToPets(app) {
  await app.pressButton('Back')
  await app.pressTab('Pets')
}

export async function openFamily(app) {
  await connectCloud(app)
  await app.pressButton('Family')
}

export async function inviteByEmail(app, email) {
  await app.pressButton('Invite someone')
  await app.fillField('Email address', email)
  await app.pressButton('Send invite')
}

export async function joinRobinsFamily(app) {
  await connectCloud(app)
  await app.runDevAction('Robin invites you')
  await app.pressButton('Sync now')
  await app.pressButton('Join family')
  await app.pressDialogButton('Keep them private')
  await app.waitForText('2 people')
}
