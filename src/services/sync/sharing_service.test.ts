import { getTier } from '@/domain/access/access'
import { getMembers } from '@/domain/family/membership'
import { getPets } from '@/domain/vault/household'
import { buildPet, buildVaccine, buildWeight } from '../../../test/support/builders'
import { flushPromises, relaunchServices } from '../../../test/support/launch_services'
import {
  acceptInvitation,
  connectDevice,
  getProblem,
  launchConnected,
  launchMember,
  launchPeer,
  listServerIds,
  syncDevices,
} from '../../../test/support/sync_devices'

let owner
let member

function getRole({ settings }) {
  return settings.getState().openVault.role
}

function getMemberNames({ vault }) {
  return getMembers(vault.index).map(({ displayLabel }) => displayLabel)
}

function getEffectiveTier({ vault, settings }) {
  return getTier(vault.index, settings.getState())
}

beforeEach(async () => {
  owner = await launchConnected({ records: [buildPet(), buildVaccine()] })
  member = await launchMember(owner)
})

describe('a family', () => {
  it('lists the owner before the members', () => {
    expect(getMemberNames(owner)).toEqual(['Jordan Avery', 'Sam Avery'])
  })

  it("gives a member the owner's notifications", () => {
    expect(member.ports.pushGateway.getPending()).toMatchObject([{ slot: 'lead' }, { slot: 'due' }])
  })

  it("clears the owner's notifications when a member marks the reminder done", async () => {
    await member.reminders.markDone(member.reminders.store.getState().reminders[0])

    await syncDevices(member, owner)

    expect(owner.ports.pushGateway.getPending()).toEqual([])
  })

  it('follows a shared directory that the member has renamed', async () => {
    owner.ports.cloud.server.shares[0].mountPath = 'Our pets'

    await member.records.saveRecord(buildWeight({ id: 'weight' }))
    await syncDevices(member)

    expect(listServerIds(owner)).toContain('weight')
  })

  it('does not take an emptied directory for a removal', async () => {
    owner.ports.cloud.server.eraseFiles()

    await syncDevices(member)

    expect(getProblem(member)).toBe('vaultMissing')
  })

  it("drops a member whose share was removed on the cloud's website", async () => {
    owner.ports.cloud.server.shares = []

    await owner.sync.loadShares()

    expect(getMemberNames(owner)).toEqual(['Jordan Avery'])
  })

  it("keeps its members while the owner is signed in to another vault's account", async () => {
    await connectDevice(owner, { username: 'sam' })

    await owner.sync.loadShares()

    expect(getMemberNames(owner)).toContain('Sam Avery')
  })

  it('keeps a member while the server answers 404 to every request', async () => {
    owner.ports.cloud.server.eraseFiles()
    member.ports.cloud.refusal = 'vaultMissing'
    member.ports.cloud.isRefused = ({ operation }) => operation === 'callShareApi'

    await syncDevices(member)

    expect(getRole(member)).toBe('member')
  })
})

describe("the owner's tier", () => {
  it('is needed to invite', async () => {
    const { sync } = await launchConnected({ tier: 'free' })

    await expect(sync.inviteMember('sam@example.com')).rejects.toMatchObject({
      denial: 'paidFeature',
    })
  })

  it('covers a member on the free tier', () => {
    expect(getEffectiveTier(member)).toBe('paid')
  })

  it('stops covering the member when it lapses', async () => {
    owner.ports.billing.setTier('free')
    await flushPromises()

    await syncDevices(member)

    expect(getEffectiveTier(member)).toBe('free')
  })

  it('is not ended by a second device without the purchase', async () => {
    await launchPeer(owner, { tier: 'free' })

    await syncDevices(member)

    expect(getEffectiveTier(member)).toBe('paid')
  })
})

describe('a removed member', () => {
  beforeEach(async () => {
    await member.records.saveRecord(buildWeight({ id: 'unsent' }))
    await owner.sync.removeMember('member:sam')
    await syncDevices(owner, member)
  })

  it("leaves the owner's member list", () => {
    expect(getMemberNames(owner)).toEqual(['Jordan Avery'])
  })

  it('learns of the removal at the next sync', () => {
    expect(getRole(member)).toBe('removedMember')
  })

  it('keeps a copy of the pets', () => {
    expect(getPets(member.vault.index)).toHaveLength(1)
  })

  it('stops syncing', async () => {
    member.ports.cloud.requests = []

    await syncDevices(await relaunchServices(member))

    expect(member.ports.cloud.requests).toEqual([])
  })

  it('delivers unsent changes after joining again', async () => {
    await owner.sync.inviteMember('sam@example.com')

    await acceptInvitation(member)

    expect(listServerIds(owner)).toContain('unsent')
  })
})
