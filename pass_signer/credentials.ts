import { createPrivateKey, X509Certificate } from 'node:crypto'
import forge from 'node-forge'

/** The subject attribute (UID) in which Apple stores the pass type identifier. */
export const USER_ID_OID = '0.9.2342.19200300.100.1.1'

export type CredentialPems = Record<'certificate' | 'privateKey' | 'wwdrCertificate', string>

export interface Credentials {
  identity: { passTypeIdentifier: string; teamIdentifier: string }
  certificate: forge.pki.Certificate
  privateKey: forge.pki.rsa.PrivateKey
  wwdrCertificate: forge.pki.Certificate
}

/** Throws for credentials whose signatures Wallet would reject without an explanation. */
export function parseCredentials(pems: CredentialPems): Credentials {
  const x509Certificate = new X509Certificate(pems.certificate)
  if (!x509Certificate.checkPrivateKey(createPrivateKey(pems.privateKey))) {
    throw new Error('privateKey does not belong to certificate')
  }
  if (!x509Certificate.verify(new X509Certificate(pems.wwdrCertificate).publicKey)) {
    throw new Error('certificate was not issued by wwdrCertificate')
  }

  const certificate = forge.pki.certificateFromPem(pems.certificate)
  const passTypeIdentifier = certificate.subject.getField({ type: USER_ID_OID })?.value
  const teamIdentifier = certificate.subject.getField('OU')?.value
  if (!passTypeIdentifier || !teamIdentifier) {
    throw new Error('certificate has no UID or OU; expected a Pass Type ID certificate')
  }

  return {
    identity: { passTypeIdentifier, teamIdentifier },
    certificate,
    privateKey: forge.pki.privateKeyFromPem(pems.privateKey),
    wwdrCertificate: forge.pki.certificateFromPem(pems.wwdrCertificate),
  }
}
