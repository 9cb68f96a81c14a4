import { expect, test } from '@playwright/test'
import { unzipSync } from 'fflate'
import { X509Certificate } from 'node:crypto'
import { Certificate, ContentInfo, SignedData } from 'pkijs'
import { buildVaccineCard } from '@/services/wallet/card_builder'
import {
  createChromiumPassSigner,
  createChromiumPorts,
} from '../../scripts/export_samples/chromium_ports'
import {
  createSampleContext,
  createSampleHistory,
} from '../../scripts/export_samples/sample_exports'
import {
  createThrowawayPems,
  startLocalSigner,
} from '../../scripts/export_samples/throwaway_signer'
import { TODAY } from './support/app_driver'

// node-forge signs the pass; PKI.js, which uses Web Crypto, verifies it.

const SIGNING_TIME_OID = '1.2.840.113549.1.9.5'

let pems
let files

test.beforeEach(async ({ page }) => {
  const { documentFiles } = createChromiumPorts(page)
  const card = await buildVaccineCard(
    documentFiles,
    createSampleHistory(TODAY),
    createSampleContext(TODAY),
  )
  pems = createThrowawayPems()
  const server = await startLocalSigner(pems)
  files = unzipSync(
    await createChromiumPassSigner(page, server.url).sign(card).finally(server.close),
  )
})

function parseSignature() {
  return new SignedData({ schema: ContentInfo.fromBER(files.signature).content })
}

function verifySignature(manifest) {
  return parseSignature().verify({
    signer: 0,
    data: manifest.slice().buffer,
    checkChain: true,
    trustedCerts: [Certificate.fromBER(new X509Certificate(pems.wwdrCertificate).raw)],
  })
}

test("the pass's signature verifies up to its certificate authority", async () => {
  expect(await verifySignature(files['manifest.json'])).toBe(true)
})

test("the pass's signature does not verify for another manifest", async () => {
  await expect(verifySignature(files['manifest.json'].slice(1))).rejects.toThrow(/digest/)
})

test("the pass's signature is detached", () => {
  expect(parseSignature().encapContentInfo.eContent).toBeUndefined()
})

test("the pass's signature carries the intermediate certificate", () => {
  const intermediate = new X509Certificate(pems.wwdrCertificate).raw

  expect(Buffer.from(files.signature).includes(intermediate)).toBe(true)
})

test("the pass's signature has a signing time", () => {
  const { attributes } = parseSignature().signerInfos[0].signedAttrs

  expect(attributes.map(({ type }) => type)).toContain(SIGNING_TIME_OID)
})

test("the pass's salted thumbnail decodes", async ({ page }) => {
  const base64 = Buffer.from(files['thumbnail@3x.png']).toString('base64')

  await page.setContent(`<img src="data:image/png;base64,${base64}">`)

  await expect(page.locator('img')).toHaveJSProperty('naturalWidth', 270)
})
