import { randomBytes, randomUUID } from 'node:crypto'
import { buildPet, buildVisit, buildWeight } from '../support/builders'
import { startNextcloudStub } from '../support/cloud_servers/nextcloud_stub'
import { startWebDavServer } from '../support/cloud_servers/webdav_server'
import { signIn, startFakeTarget, startProductionTarget } from '../support/cloud_sessions'

/** Set by .ci/run, which starts the server. */
const APACHE_URL = process.env.APACHE_WEBDAV_URL

const TARGETS = {
  'the fake': startFakeTarget,
  'webdav-server': () => startProductionTarget(startWebDavServer),
  'the Nextcloud stub': () => startProductionTarget(startNextcloudStub),
  ...(APACHE_URL && {
    'Apache mod_dav': () =>
      startProductionTarget(() => ({ url: APACHE_URL, stop: () => undefined })),
  }),
}

describe.each(Object.entries(TARGETS))('SyncStore on %s', (_, startTarget) => {
  let target
  let session
  let store

  beforeAll(async () => {
    target = await startTarget()
    session = await signIn(target)
  })

  beforeEach(async () => {
    store = session.openStore(`Tailkeep (2) ${randomUUID()}`)
    await store.createVault('vault-1')
  })

  afterAll(() => target.stop())

  it('rejects a wrong password as signed out', async () => {
    await expect(signIn(target, 'jordan', 'wrong')).rejects.toMatchObject({ problem: 'signedOut' })
  })

  describe('the vault root', () => {
    it('has the id that it was created with', async () => {
      expect(await store.readVaultId()).toBe('vault-1')
    })

    it('has no id before it is created', async () => {
      expect(await session.openStore('absent').readVaultId()).toBeUndefined()
    })

    it('keeps its records when it is created again', async () => {
      await store.push([buildPet()])

      await store.createVault('vault-1')

      expect((await store.pull()).records).toHaveLength(1)
    })

    it.each([
      ['pull', (absentStore) => absentStore.pull()],
      ['push', (absentStore) => absentStore.push([buildPet()])],
    ])('is never created by %s', async (_, callStore) => {
      await expect(callStore(session.openStore('absent'))).rejects.toMatchObject({
        problem: 'vaultMissing',
      })
    })
  })

  describe('records', () => {
    it('starts empty', async () => {
      expect(await store.pull()).toMatchObject({ records: [], isComplete: true })
    })

    it.each([
      ['any text', buildPet({ name: 'Пушок もち <2 kg & "thin"> 🐕' })],
      ['an unknown field', buildPet({ bloodType: 'DEA 1.1' })],
      ['an unknown type', { id: 'a', type: 'allergyTest', updatedAt: 1, revisionId: 'b' }],
      ['a tombstone', { id: 'a', type: 'visit', updatedAt: 2, revisionId: 'b', deletedAt: 2 }],
    ])('returns a record with %s unchanged', async (_, record) => {
      await store.push([record])

      expect((await store.pull()).records).toEqual([record])
    })

    it('returns only what was pushed after the cursor', async () => {
      const weight = buildWeight()
      await store.push([buildPet()])
      const { cursor } = await store.pull()

      await store.push([weight])

      expect(await store.pull(cursor)).toMatchObject({ records: [weight], isComplete: false })
    })

    it("does not return a device's own push", async () => {
      const cursor = await store.push([buildPet({ name: 'もち' })])

      expect((await store.pull(cursor)).records).toEqual([])
    })

    it('stores a push that spans several batches', async () => {
      const visits = Array.from({ length: 120 }, () => buildVisit({ notes: 'x'.repeat(10_000) }))

      await store.push(visits)

      expect((await store.pull()).records).toHaveLength(120)
    })
  })

  describe('compaction', () => {
    const oldPet = buildPet({ updatedAt: 1 })
    const newPet = buildPet({ updatedAt: 2 })

    it('keeps only the winning revision', async () => {
      const cursor = await store.push([oldPet], await store.push([newPet]))

      await store.compact(cursor)

      expect((await store.pull()).records).toEqual([newPet])
    })

    it('leaves a batch that the cursor does not cover to the next pull', async () => {
      const cursor = await store.push([oldPet])
      await store.push([newPet])

      const compactedCursor = await store.compact(cursor)

      expect((await store.pull(compactedCursor)).records).toEqual([newPet])
    })

    it("makes another device's next pull complete", async () => {
      const cursor = await store.push([oldPet])

      await store.compact(cursor)

      expect(await store.pull(cursor)).toMatchObject({ records: [oldPet], isComplete: true })
    })

    it('does nothing after another device has compacted', async () => {
      const cursor = await store.push([oldPet])
      await store.compact(cursor)

      await store.compact(cursor)

      expect((await store.pull()).records).toEqual([oldPet])
    })
  })

  describe('files', () => {
    const content = randomBytes(300_000)
    let file

    beforeEach(async () => {
      await store.uploadFile('files/photo-1.jpg', content)
      file = (await store.listFiles())[0]
    })

    it('lists an uploaded file', () => {
      expect(file).toMatchObject({ path: 'files/photo-1.jpg', size: content.length })
    })

    it('downloads the same bytes', async () => {
      expect(content.equals(await store.downloadFile(file))).toBe(true)
    })

    it('returns nothing for a deleted file', async () => {
      await store.deleteFile(file)

      expect(await store.downloadFile(file)).toBeUndefined()
    })

    it('ignores a repeated deletion', async () => {
      await store.deleteFile(file)

      await store.deleteFile(file)

      expect(await store.listFiles()).toEqual([])
    })
  })
})
