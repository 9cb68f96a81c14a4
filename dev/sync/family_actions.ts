import { createMember } from '@/domain/family/membership'
import { getOwnVaultPath, type CloudAccount } from '@/domain/sync/cloud_account'
import type { RecordDraft, StoredRecord } from '@/domain/vault/vault_record'
import type { DevicePorts } from '@/ports/device/device_ports'
import type { Cloud, CloudSession } from '@/ports/sync/sync_ports'
import type { DevAction } from '../panel/dev_controls'
import { TEST_PASSWORD, TEST_SERVER_URL } from './test_logins'

/** What Sam and Robin would do on their own phones, for an app that is signed in as Jordan. */
export function createFamilyActions(
  { clock, cryptography }: DevicePorts,
  cloud: Cloud,
): DevAction[] {
  async function signIn(username: string): Promise<CloudSession & { account: CloudAccount }> {
    const credentials = { kind: 'password', username, password: TEST_PASSWORD } as const
    const account = await cloud.findAccount(TEST_SERVER_URL, credentials)
    return { ...cloud.openSession(account, { getCredentials: async () => credentials }), account }
  }

  function stampDraft(draft: RecordDraft & { id: string }): StoredRecord {
    return { ...draft, updatedAt: clock.now(), revisionId: cryptography.createUuid() }
  }

  function createRobinsPet(): StoredRecord {
    return stampDraft({
      id: 'juniper',
      type: 'pet',
      name: 'Juniper',
      species: 'cat',
      breed: 'Maine Coon',
      avatarColor: 'rose',
      createdAt: clock.now(),
    })
  }

  async function acceptInvite(): Promise<void> {
    const { account, listReceivedShares, openStore } = await signIn('sam')
    const [share] = await listReceivedShares()
    if (!share) throw new Error('sam@example.com has no invitation')
    await openStore(share.path).push([stampDraft(createMember(account, 'member', clock.now()))])
  }

  async function sendInvite(): Promise<void> {
    const { account, openStore } = await signIn('robin')
    const store = openStore(getOwnVaultPath(account))
    await store.createVault('robin-vault')
    await store.push([
      stampDraft({ ...createMember(account, 'owner', clock.now()), tier: 'paid' }),
      createRobinsPet(),
    ])
    await store.invite('jordan@example.com')
  }

  async function deletePet(): Promise<void> {
    const { account, openStore } = await signIn('robin')
    const tombstone = { ...createRobinsPet(), deletedAt: clock.now() }
    await openStore(getOwnVaultPath(account)).push([tombstone])
  }

  async function removeMembers(): Promise<void> {
    const { account, openStore } = await signIn('robin')
    const store = openStore(getOwnVaultPath(account))
    for (const { shareId } of await store.listShares()) await store.removeShare(shareId)
  }

  return [
    { label: 'Sam accepts your invite', run: acceptInvite },
    { label: 'Robin invites you', run: sendInvite },
    { label: 'Robin deletes Juniper', run: deletePet },
    { label: 'Robin removes you', run: removeMembers },
  ]
}
