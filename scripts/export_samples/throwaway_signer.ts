import { generateKeyPairSync } from 'node:crypto'
import { once } from 'node:events'
import type { AddressInfo } from 'node:net'
import forge from 'node-forge'
import { DAY_MS } from '@/domain/calendar/calendar_date'
import { parseCredentials, USER_ID_OID, type CredentialPems } from '../../pass_signer/credentials'
import { createSignerServer, type ServerOptions } from '../../pass_signer/server'

interface KeyHolder {
  name: forge.pki.CertificateField[]
  privateKey: forge.pki.rsa.PrivateKey
}

/** Returns a pass certificate under a new certificate authority, which no wallet trusts. */
export function createThrowawayPems(): CredentialPems {
  const authority = createKeyHolder([{ shortName: 'CN', value: 'Throwaway authority' }])
  const signer = createKeyHolder([
    { type: USER_ID_OID, value: 'pass.app.tailkeep.sample' },
    { shortName: 'CN', value: 'Pass Type ID: pass.app.tailkeep.sample' },
    { shortName: 'OU', value: 'SAMPLETEAM' },
  ])
  return {
    certificate: issueCertificate(signer, authority),
    privateKey: forge.pki.privateKeyToPem(signer.privateKey),
    wwdrCertificate: issueCertificate(authority, authority),
  }
}

/** Runs `pass_signer/` on a free loopback port. */
export async function startLocalSigner(
  pems: CredentialPems,
  options: Omit<ServerOptions, 'credentials'> = {},
): Promise<{ url: string; close(): void }> {
  const server = createSignerServer({ ...options, credentials: parseCredentials(pems) })
  await once(server.listen(0, '127.0.0.1'), 'listening')
  const { port } = server.address() as AddressInfo
  return { url: `http://127.0.0.1:${port}/`, close: () => server.close() }
}

function createKeyHolder(name: KeyHolder['name']): KeyHolder {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 })
  const pem = privateKey.export({ type: 'pkcs1', format: 'pem' }).toString()
  return { name, privateKey: forge.pki.privateKeyFromPem(pem) }
}

function issueCertificate(subject: KeyHolder, issuer: KeyHolder): string {
  const isAuthority = subject === issuer
  const certificate = forge.pki.createCertificate()
  certificate.publicKey = forge.pki.setRsaPublicKey(subject.privateKey.n, subject.privateKey.e)
  certificate.serialNumber = isAuthority ? '01' : '02'
  certificate.validity.notBefore = new Date(Date.now() - DAY_MS)
  certificate.validity.notAfter = new Date(Date.now() + 30 * DAY_MS)
  certificate.setSubject(subject.name)
  certificate.setIssuer(issuer.name)
  certificate.setExtensions([
    { name: 'basicConstraints', cA: isAuthority },
    { name: 'keyUsage', keyCertSign: isAuthority, digitalSignature: true },
  ])
  certificate.sign(issuer.privateKey, forge.md.sha256.create())
  return forge.pki.certificateToPem(certificate)
}
