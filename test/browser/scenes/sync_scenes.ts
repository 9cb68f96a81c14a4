import {
  connectCloud,
  fillLogin,
  inviteByEmail,
  joinRobinsFamily,
  openFamily,
  returnToPets,
} from '../support/cloud_steps'

async function syncWithSwitch(app, label, expectedText) {
  await connectCloud(app)
  await app.setDevSwitch(label)
  await app.pressButton('Sync now')
  await app.waitForText(expectedText)
}

async function submitLogin(app, login) {
  await app.openSetting('Your own cloud')
  await fillLogin(app, login)
  await app.pressButton('Connect cloud')
}

async function emptyCloud(app) {
  await connectCloud(app)
  await app.runDevAction('Empty the cloud')
  await app.pressButton('Sync now')
  await app.waitForText('folder is missing')
}

async function addPetWithSwitch(app, label, expectedText) {
  await connectCloud(app)
  await app.setDevSwitch(label)
  await returnToPets(app)
  await app.addPet('Pip')
  await app.pressButton('Back')
  await app.waitForText(expectedText)
}

async function openFamilyWithMembers(app) {
  await openFamily(app)
  await inviteByEmail(app, 'sam@example.com')
  await app.waitForText("Hasn't joined yet")
  await app.runDevAction('Sam accepts your invite')
  await app.setDevSwitch('Offline', false)
  await app.waitForText('Joined Jan 9')
  await inviteByEmail(app, 'max@example.com')
  await app.waitForText('Maximiliana')
}

async function openInvitation(app) {
  await connectCloud(app)
  await app.runDevAction('Robin invites you')
  await app.pressButton('Family')
  await app.waitForText('Robin Okafor invited you')
}

async function loseMembership(app) {
  await joinRobinsFamily(app)
  await app.runDevAction('Robin removes you')
  await app.pressButton('Sync now')
  await returnToPets(app)
  await app.waitForText('no longer in this family')
}

export const SCENES = {
  cloud_not_connected: (app) => app.openSetting('Your own cloud'),
  cloud_form_http: (app) => submitLogin(app, { address: 'http://cloud.example.com' }),
  cloud_form_wrong_password: async (app) => {
    await submitLogin(app, { password: 'wrong' })
    await app.waitForText("wasn't accepted")
  },
  cloud_synced: connectCloud,
  cloud_syncing: (app) => syncWithSwitch(app, 'Cloud slow', 'Syncing'),
  cloud_signed_out: (app) => syncWithSwitch(app, 'Cloud password revoked', 'Signed out'),
  cloud_unreachable: (app) => syncWithSwitch(app, 'Cloud unreachable', "Can't reach"),
  cloud_refused: (app) => syncWithSwitch(app, 'Cloud refuses', 'refused the sync'),
  cloud_needs_update: (app) => syncWithSwitch(app, 'Cloud has a newer format', 'Update Tailkeep'),
  cloud_vault_missing: emptyCloud,
  cloud_different_vault: async (app) => {
    await connectCloud(app)
    await app.runDevAction('Reset to a fresh install')
    await submitLogin(app)
    await app.waitForText('already has records')
  },
  cloud_sign_out: async (app) => {
    await connectCloud(app)
    await app.pressButton('Sign out')
  },
  cloud_warning_offline: (app) => addPetWithSwitch(app, 'Offline', "You're offline"),
  cloud_warning_storage_full: (app) =>
    addPetWithSwitch(app, 'Cloud storage full', 'storage is full'),
  family_not_connected: (app) => app.openSetting('Family Share'),
  family_locked: async (app) => {
    await app.launchEmpty()
    await app.pressTab('Settings')
    await app.pressButton('Family Share')
  },
  family_empty: openFamily,
  family_unsupported: async (app) => {
    await submitLogin(app, { address: 'dav.example.com' })
    await app.pressButton('Family')
    await app.waitForText("can't send invites")
  },
  family_invite_unknown: async (app) => {
    await openFamily(app)
    await inviteByEmail(app, 'nobody@example.com')
    await app.waitForText('Nobody on your cloud')
  },
  family_members: openFamilyWithMembers,
  family_remove_member: async (app) => {
    await openFamilyWithMembers(app)
    await app.pressButton('Remove Sam Avery')
  },
  family_invitation: openInvitation,
  family_bring_pets: async (app) => {
    await openInvitation(app)
    await app.pressButton('Join family')
  },
  family_as_member: async (app) => {
    await joinRobinsFamily(app)
    await app.pressButton('Family')
  },
  family_removed_warning: loseMembership,
  family_removed: async (app) => {
    await loseMembership(app)
    await app.pressButton('See options')
  },
}
