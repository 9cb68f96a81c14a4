import { OWNER_CONTACT_ID } from '@/domain/contacts/owner_contact'
import { getMembers } from '@/domain/family/membership'
import { getPets, getVets } from '@/domain/vault/household'
import { buildCat, buildPet, buildVet, buildWeight } from '../../../test/support/builders'
import { flushPromises, relaunchServices } from '../../../test/support/launch_services'
import {
  acceptInvitation,
  advanceClock,
  launchConnected,
  launchInvitee,
  listServerIds,
  syncDevices,
} from '../../../test/support/sync_devices'

const PHOTO_PATH = 'files/moss.jpg'

let owner
let member

function getPetNames({ vault }) {
  return getPets(vault.index).map(({ name }) => name)
}

function readMossPhoto({ vault, ports }) {
  return ports.documentFiles.readText(vault.getRecord('moss').photoPath)
}

function listFamilyKeys({ ports }) {
  return [...ports.storage.values.keys()].filter((key) => key.startsWith('vaults/family-'))
}

async function erasePet({ records, deletedPets, vault }, petId) {
  await records.deleteRecord(petId)
  await deletedPets.purgePet(vault.getRecord(petId))
}

async function leaveFamily(options) {
  await member.sync.leaveFamily(options)
  await flushPromises()
}

beforeEach(async () => {
  owner = await launchConnected()
  await owner.ports.documentFiles.write('files/biscuit.jpg', 'photo of Biscuit')
  await owner.records.saveRecord(buildPet({ photoPath: 'files/biscuit.jpg' }))
  member = await launchInvitee(owner, {
    records: [
      buildCat({ photoPath: PHOTO_PATH, emergencyVetId: 'vet' }),
      buildVet({ id: 'vet' }),
      buildWeight({ id: 'weight', petId: 'moss' }),
      { id: OWNER_CONTACT_ID, type: 'ownerContact', name: 'Sam', updatedAt: 1, revisionId: 'a' },
    ],
  })
  await member.ports.documentFiles.write(PHOTO_PATH, 'photo of Moss')
})

describe('joining without own pets', () => {
  beforeEach(() => acceptInvitation(member))

  it("shows only the family's pets after a restart", async () => {
    expect(getPetNames(await relaunchServices(member))).toEqual(['Biscuit'])
  })

  it('uploads only the member record', () => {
    expect(listServerIds(owner).sort()).toEqual(['biscuit', 'family-owner', 'member:sam'])
  })
})

describe('joining with own pets', () => {
  beforeEach(async () => {
    await acceptInvitation(member, { bringsOwnPets: true })
    await syncDevices(owner)
  })

  it('adds them to the family', () => {
    expect(getPetNames(owner)).toEqual(['Biscuit', 'Moss'])
  })

  it('brings their files', async () => {
    expect(await readMossPhoto(owner)).toBe('photo of Moss')
  })

  it('brings their vets', () => {
    expect(getVets(owner.vault.index)).toHaveLength(1)
  })

  it("leaves the member's owner contact behind", () => {
    expect(owner.vault.getRecord(OWNER_CONTACT_ID)).toBeUndefined()
  })

  it('returns their new records on leaving', async () => {
    await member.records.saveRecord(buildWeight({ id: 'new-weight', petId: 'moss' }))

    await leaveFamily()

    expect(member.vault.getRecord('new-weight')).toBeDefined()
  })

  it('does not revive their deleted records on leaving', async () => {
    await member.records.deleteRecord('weight')

    await leaveFamily()

    expect(member.vault.getRecord('weight').deletedAt).toBeDefined()
  })

  it('keeps the personal copy of a pet that the family erases', async () => {
    await erasePet(owner, 'moss')
    await syncDevices(owner, member)

    await leaveFamily()

    expect(await readMossPhoto(member)).toBe('photo of Moss')
  })
})

describe('joining again with a pet that the family has erased', () => {
  beforeEach(async () => {
    await acceptInvitation(member, { bringsOwnPets: true })
    await leaveFamily()
    await syncDevices(owner)
    await erasePet(owner, 'moss')
    await owner.sync.inviteMember('sam@example.com')
    await syncDevices(owner)
    await acceptInvitation(member, { bringsOwnPets: true })
    await syncDevices(owner)
  })

  it('restores the pet', () => {
    expect(getPetNames(owner)).toEqual(['Biscuit', 'Moss'])
  })

  it('restores its records', () => {
    expect(owner.vault.getRecord('weight')).toMatchObject({ petId: 'moss' })
  })
})

describe('a member who is removed and invited again between two syncs', () => {
  beforeEach(async () => {
    await acceptInvitation(member)
    await syncDevices(owner)
    await owner.sync.removeMember('member:sam')
    await owner.sync.inviteMember('sam@example.com')
    await syncDevices(owner, member, owner)
  })

  it("returns to the owner's member list", () => {
    expect(getMembers(owner.vault.index)).toHaveLength(2)
  })

  it('gives up the new share on leaving', async () => {
    await leaveFamily()

    expect(await owner.sync.loadShares()).toEqual([])
  })
})

describe('joining with a pet whose photo is not downloaded yet', () => {
  it("brings the photo from the member's own cloud", async () => {
    await member.records.saveRecord(member.vault.getRecord('moss'))
    await syncDevices(member)
    await member.ports.documentFiles.removeFile(PHOTO_PATH)

    await acceptInvitation(member, { bringsOwnPets: true })
    await syncDevices(owner)

    expect(await readMossPhoto(owner)).toBe('photo of Moss')
  })
})

describe('a failed join', () => {
  it('leaves the personal vault open', async () => {
    member.ports.cloud.refusal = 'unreachable'
    member.ports.cloud.isRefused = ({ operation }) => operation === 'listDirectory'

    await expect(acceptInvitation(member)).rejects.toThrow()

    expect(getPetNames(member)).toEqual(['Moss'])
  })

  it('does not bring pets into a later join without them', async () => {
    jest.spyOn(member.settings, 'update').mockRejectedValueOnce(new Error('Simulated failure'))
    await expect(acceptInvitation(member, { bringsOwnPets: true })).rejects.toThrow()

    await acceptInvitation(member, { bringsOwnPets: false })

    expect(listServerIds(owner)).not.toContain('moss')
  })
})

describe('leaving', () => {
  beforeEach(() => acceptInvitation(member))

  it('reopens the personal vault', async () => {
    await leaveFamily()

    expect(getPetNames(member)).toEqual(['Moss'])
  })

  it('works without a connection', async () => {
    member.ports.cloud.isOffline = true

    await leaveFamily()

    expect(getPetNames(member)).toEqual(['Moss'])
  })

  it("erases the family's records from the device", async () => {
    await leaveFamily()

    expect(listFamilyKeys(member)).toEqual([])
  })

  it("erases the family's files from the device", async () => {
    await leaveFamily()

    expect(member.ports.documentFiles.listPaths()).toEqual([PHOTO_PATH])
  })

  it('gives up the share', async () => {
    await leaveFamily()

    expect(await owner.sync.loadShares()).toEqual([])
  })

  it('first sends the changes that are still queued', async () => {
    await member.records.saveRecord(buildWeight({ id: 'queued' }))

    await leaveFamily()

    expect(listServerIds(owner)).toContain('queued')
  })

  it('keeps a pet that the member added to the family', async () => {
    await member.records.saveRecord(buildPet({ id: 'pip', name: 'Pip' }))
    await syncDevices(member)
    member = await relaunchServices(member)

    await leaveFamily()

    expect(getPetNames(member)).toContain('Pip')
  })

  it('keeps no pet that the owner added meanwhile', async () => {
    await owner.records.saveRecord(buildPet({ id: 'pip', name: 'Pip' }))
    await syncDevices(owner, member)
    await member.records.saveRecord(buildPet({ id: 'pip', name: 'Pippin' }))

    await leaveFamily()

    expect(getPetNames(member)).toEqual(['Moss'])
  })

  it("erases the family's records at the next launch after an interruption", async () => {
    jest.spyOn(member.vault, 'open').mockRejectedValueOnce(new Error('Simulated termination'))
    await expect(leaveFamily()).rejects.toThrow()

    expect(listFamilyKeys(await relaunchServices(member))).toEqual([])
  })

  describe('with a change that cannot be sent', () => {
    beforeEach(async () => {
      await member.records.saveRecord(buildWeight({ id: 'unsent' }))
      member.ports.cloud.isOffline = true
    })

    it('is refused, so that the change is kept', async () => {
      await expect(leaveFamily()).rejects.toMatchObject({ problem: 'unreachable' })

      expect(member.vault.getRecord('unsent')).toBeDefined()
    })

    it('succeeds once the user agrees to discard the change', async () => {
      await leaveFamily({ discardsUnsentChanges: true })

      expect(getPetNames(member)).toEqual(['Moss'])
    })
  })

  it.each([0, 1, 2])('keeps a pull out of the personal vault after %i responses', async (count) => {
    await owner.records.saveRecord(buildWeight({ id: 'family-weight' }))
    await syncDevices(owner)
    member.ports.cloud.delayMs = 10
    void member.sync.syncNow()
    await flushPromises()
    for (let index = 0; index < count; index += 1) await advanceClock(member, 10)
    member.ports.cloud.delayMs = 0

    const departure = leaveFamily()
    await flushPromises()
    await advanceClock(member, 10)
    await departure

    expect(member.vault.getRecord('family-weight')).toBeUndefined()
  })
})
