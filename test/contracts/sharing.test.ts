import { buildPet } from '../support/builders'
import { startNextcloudStub } from '../support/cloud_servers/nextcloud_stub'
import { startWebDavServer } from '../support/cloud_servers/webdav_server'
import { signIn, startFakeTarget, startProductionTarget } from '../support/cloud_sessions'

let target
let ownerStore

async function createOwnerVault() {
  ownerStore = (await signIn(target)).openStore('Tailkeep')
  await ownerStore.createVault('vault-1')
}

afterEach(() => target.stop())

describe.each([
  ['the fake', startFakeTarget],
  ['the Nextcloud stub', () => startProductionTarget(startNextcloudStub)],
])('sharing on %s', (_, startTarget) => {
  let member

  async function openReceivedStore() {
    const [share] = await member.listReceivedShares()
    return member.openStore(share.path)
  }

  beforeEach(async () => {
    target = await startTarget()
    await createOwnerVault()
    member = await signIn(target, 'sam')
  })

  it('resolves an email address to its user', async () => {
    const share = await ownerStore.invite('sam@example.com')

    expect(share).toMatchObject({ userId: 'sam', displayName: 'Sam Avery' })
  })

  it('keeps one share when an invite is repeated', async () => {
    const share = await ownerStore.invite('sam@example.com')

    await ownerStore.invite('sam@example.com')

    expect(await ownerStore.listShares()).toEqual([share])
  })

  it.each([
    ['nobody@example.com', 'unknownInvitee'],
    ['x&search=sam@example.com', 'unknownInvitee'],
    ['jordan@example.com', 'selfInvite'],
  ])('rejects an invite to %s with %s', async (email, problem) => {
    await expect(ownerStore.invite(email)).rejects.toMatchObject({ problem })
  })

  it('tells the member who shared the vault', async () => {
    await ownerStore.invite('sam@example.com')

    expect(await member.listReceivedShares()).toMatchObject([{ ownerName: 'Jordan Avery' }])
  })

  it('finds a share that a name collision renamed', async () => {
    await member.openStore('Tailkeep').createVault('vault-2')

    await ownerStore.invite('sam@example.com')

    expect(await (await openReceivedStore()).readVaultId()).toBe('vault-1')
  })

  it("delivers the member's push to the owner", async () => {
    const pet = buildPet()
    await ownerStore.invite('sam@example.com')

    await (await openReceivedStore()).push([pet])

    expect((await ownerStore.pull()).records).toEqual([pet])
  })

  it('lists no shares to a member', async () => {
    await ownerStore.invite('sam@example.com')

    expect(await (await openReceivedStore()).listShares()).toEqual([])
  })

  it("rejects a removed member's push", async () => {
    const { shareId } = await ownerStore.invite('sam@example.com')
    const memberStore = await openReceivedStore()

    await ownerStore.removeShare(shareId)

    await expect(memberStore.push([buildPet()])).rejects.toMatchObject({ problem: 'vaultMissing' })
  })

  it('ignores a repeated removal', async () => {
    const { shareId } = await ownerStore.invite('sam@example.com')
    await ownerStore.removeShare(shareId)

    await ownerStore.removeShare(shareId)

    expect(await ownerStore.listShares()).toEqual([])
  })
})

describe('sharing on plain WebDAV', () => {
  it('is reported as unsupported', async () => {
    target = await startProductionTarget(startWebDavServer)
    await createOwnerVault()

    await expect(ownerStore.invite('sam@example.com')).rejects.toMatchObject({
      problem: 'sharingUnsupported',
    })
  })
})
