import { strFromU8, strToU8, unzipSync } from 'fflate'
import { createHash } from 'node:crypto'
import { createRemotePassSigner } from '@/adapters/wallet/remote_pass_signer'
import { SignerUnreachableError } from '@/domain/wallet/card_status'
import { buildVaccineCard } from '@/services/wallet/card_builder'
import {
  createThrowawayPems,
  startLocalSigner,
} from '../../scripts/export_samples/throwaway_signer'
import { createDeviceFakes } from '../fakes/device_fakes'
import { buildVaccine } from '../support/builders'
import { buildHistory, CONTEXT } from '../support/export_helpers'

// The app's signer adapter against pass_signer/, over HTTP.

const PEMS = createThrowawayPems()
let device
let server

beforeEach(async () => {
  device = createDeviceFakes()
  server = await startLocalSigner(PEMS)
})

afterEach(() => {
  server.close()
  jest.restoreAllMocks()
})

async function createPassFiles() {
  const history = buildHistory([buildVaccine()], { name: 'Пушок' })
  const card = await buildVaccineCard(device.documentFiles, history, CONTEXT)
  const rasterizeSvg = async (source, size) => strToU8(`${size} ${source}`)
  return unzipSync(await createRemotePassSigner(server.url, { ...device, rasterizeSvg }).sign(card))
}

async function createPassJson(fileName) {
  return JSON.parse(strFromU8((await createPassFiles())[fileName]))
}

describe('the pass', () => {
  it('has the keys that Wallet requires', async () => {
    expect(await createPassJson('pass.json')).toMatchObject({
      formatVersion: 1,
      passTypeIdentifier: 'pass.app.tailkeep.sample',
      teamIdentifier: 'SAMPLETEAM',
      organizationName: 'Tailkeep',
      serialNumber: 'biscuit',
      description: 'Vaccine card for Пушок',
    })
  })

  it('repeats no field key', async () => {
    const { generic } = await createPassJson('pass.json')

    const keys = Object.values(generic).flatMap((fields) => fields.map(({ key }) => key))
    expect([...new Set(keys)]).toEqual(keys)
  })

  it("lists every file's SHA-1 in its manifest", async () => {
    const { 'manifest.json': manifest, signature, ...files } = await createPassFiles()

    const digests = Object.entries(files).map(([name, bytes]) => [
      name,
      createHash('sha1').update(bytes).digest('hex'),
    ])
    expect(JSON.parse(strFromU8(manifest))).toEqual(Object.fromEntries(digests))
  })
})

describe('the requests to the signer', () => {
  it('hold only fixed file names with their hashes', async () => {
    const fetchSpy = jest.spyOn(globalThis, 'fetch')

    await createPassFiles()

    const options = { credentials: 'omit', redirect: 'manual', signal: expect.any(AbortSignal) }
    const headers = { 'Cache-Control': 'no-cache, no-store' }
    const jsonHeaders = { ...headers, 'Content-Type': 'application/json' }
    const body = expect.stringMatching(
      /^\{("(pass\.json|(icon|logo|thumbnail)(@\dx)?\.png)":"[0-9a-f]{40}",?)+\}$/,
    )
    expect(fetchSpy.mock.calls).toEqual([
      [server.url, { ...options, method: 'GET', headers }],
      [server.url, { ...options, method: 'POST', headers: jsonHeaders, body }],
    ])
  })

  it.each(['pass.json', 'thumbnail.png', 'thumbnail@2x.png', 'thumbnail@3x.png'])(
    'cannot be linked by the hash of %s',
    async (fileName) => {
      const firstManifest = await createPassJson('manifest.json')
      const secondManifest = await createPassJson('manifest.json')

      expect(secondManifest[fileName]).not.toBe(firstManifest[fileName])
    },
  )
})

describe('a failure', () => {
  it('counts as unreachable when the connection fails', async () => {
    jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('fetch failed'))

    await expect(createPassFiles()).rejects.toBeInstanceOf(SignerUnreachableError)
  })

  it('counts as unreachable after the 20-second timeout', async () => {
    const realFetch = fetch
    jest.spyOn(globalThis, 'fetch').mockImplementation((url, init) => {
      device.clock.advanceBy(20_000)
      return realFetch(url, init)
    })

    await expect(createPassFiles()).rejects.toBeInstanceOf(SignerUnreachableError)
  })

  it('names the status of a refusal', async () => {
    server.close()
    server = await startLocalSigner(PEMS, { getTime: () => Date.UTC(9999) })

    await expect(createPassFiles()).rejects.toThrow('returned 503')
  })
})
