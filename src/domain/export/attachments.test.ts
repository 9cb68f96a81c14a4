import { buildDocument, buildVaccine } from '../../../test/support/builders'
import { buildHistory } from '../../../test/support/export_helpers'
import { getCertificates, planAttachments } from './attachments'

const buildCertificate = (fields) => buildDocument({ tag: 'vaccineCert', ...fields })

function getOmissions(documents, findFileSize) {
  const request = { sections: ['certificates'] }
  const attachments = planAttachments(buildHistory(documents), request, findFileSize)
  return attachments.map(({ omission }) => omission)
}

it('counts the source of a latest dose as a certificate, whatever its tag', () => {
  const document = buildDocument({ tag: 'vetRecord' })
  const history = buildHistory([document, buildVaccine({ sourceDocId: document.id })])

  expect(getCertificates(history)).toEqual([document])
})

it('skips the certificate of a superseded dose', () => {
  const certificate = buildCertificate()
  const earlierDose = buildVaccine({ givenOn: '2023-06-15', sourceDocId: certificate.id })

  expect(getCertificates(buildHistory([certificate, earlierDose, buildVaccine()]))).toEqual([])
})

it('reports a document with one missing page as not downloaded', () => {
  const certificate = buildCertificate({ extraPagePaths: ['files/missing.jpg'] })
  const findFileSize = (path) => (path === certificate.filePath ? 1 : undefined)

  expect(getOmissions([certificate], findFileSize)).toEqual(['notDownloaded'])
})

it('reports a PDF certificate as not a photo', () => {
  expect(getOmissions([buildCertificate({ mime: 'application/pdf' })], () => 1)).toEqual([
    'notPhoto',
  ])
})

it('reports the certificates beyond 8 MB as over the limit', () => {
  const certificates = [buildCertificate(), buildCertificate(), buildCertificate()]

  expect(getOmissions(certificates, () => 4_000_000)).toEqual([undefined, undefined, 'overLimit'])
})
