import { screen } from '@testing-library/react-native'
import { PLAIN_SERVER_URL } from '../../../dev/sync/test_logins'
import { buildCat, buildPet } from '../../../test/support/builders'
import { fillField, pressButton, pressTab, renderApp } from '../../../test/support/render_app'
import {
  launchConnected,
  launchInvitee,
  launchMember,
  listServerIds,
} from '../../../test/support/sync_devices'

let owner

async function openFamily({ launcher, ports }) {
  launcher.stop()
  await renderApp({ ports })
  await pressTab('Settings')
  await pressButton('Family')
}

async function inviteByEmail(email) {
  await pressButton('Invite someone')
  await fillField('Email address', email)
  await pressButton('Send invite')
}

beforeEach(async () => {
  owner = await launchConnected({ records: [buildPet()] })
})

describe('the owner', () => {
  it('needs Plus to invite', async () => {
    await openFamily(await launchConnected({ tier: 'free' }))

    expect(screen.getByRole('button', { name: 'Unlock with Plus' })).toBeVisible()
  })

  it('is told when the server cannot share', async () => {
    await openFamily(await launchConnected({ login: { address: PLAIN_SERVER_URL } }))

    expect(screen.getByText("This cloud can't send invites")).toBeVisible()
  })

  it('sees a new invite as pending', async () => {
    await openFamily(owner)

    await inviteByEmail(' Sam <Sam@example.com> ')

    expect(screen.getByText("Hasn't joined yet")).toBeVisible()
  })

  it('is told when an address has no account', async () => {
    await openFamily(owner)

    await inviteByEmail('nobody@example.com')

    expect(screen.getByText(/Nobody on your cloud has that email address/)).toBeVisible()
  })

  it('is asked before a member is removed', async () => {
    await launchMember(owner)
    await openFamily(owner)

    await pressButton('Remove Sam Avery')

    expect(screen.getByText('Remove Sam Avery?')).toBeVisible()
  })

  it('no longer sees a removed member', async () => {
    await launchMember(owner)
    await openFamily(owner)

    await pressButton('Remove Sam Avery')
    await pressButton('Remove member')

    expect(screen.queryByText('Sam Avery')).toBeNull()
  })
})

describe('an invited person on the free tier', () => {
  it('joins with one tap when they have no pets', async () => {
    await openFamily(await launchInvitee(owner))

    await pressButton('Join family')

    expect(screen.getByText('You · Joined Jan 9')).toBeVisible()
  })

  it.each([
    ['Bring my pets', true],
    ['Keep them private', false],
  ])('decides with "%s" whether their pets are uploaded', async (choice, isUploaded) => {
    await openFamily(await launchInvitee(owner, { records: [buildCat()] }))

    await pressButton('Join family')
    await pressButton(choice)

    expect(listServerIds(owner).includes('moss')).toBe(isUploaded)
  })
})

it('lets a member with unsent changes leave an unreachable cloud', async () => {
  const member = await launchMember(owner)
  member.ports.cloud.refusal = 'unreachable'
  await member.records.saveRecord(buildPet({ breed: 'Basset' }))
  await openFamily(member)

  await pressButton('Leave family')
  await pressButton('Leave')

  expect(screen.queryByText('You share these pets')).toBeNull()
})

describe('a removed member', () => {
  beforeEach(async () => {
    const member = await launchMember(owner, { records: [buildCat()] })
    await owner.sync.removeMember('member:sam')
    member.launcher.stop()
    await renderApp({ ports: member.ports })
  })

  it('is told on the Pets list', () => {
    expect(screen.getByText("You're no longer in this family")).toBeVisible()
  })

  it('gets their own pets back by deleting the copy', async () => {
    await pressButton('See options')

    await pressButton('Delete this copy')
    await pressButton('Delete')
    await pressButton('Back')

    expect(screen.getByText('Moss')).toBeVisible()
  })
})
