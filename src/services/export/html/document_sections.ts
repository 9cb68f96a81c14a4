import { toCalendarDate } from '@/domain/calendar/calendar_date'
import { formatDate } from '@/domain/calendar/date_format'
import { groupBy } from '@/domain/common/collections'
import { joinDetails } from '@/domain/common/text'
import { describeDocument } from '@/domain/documents/document'
import { OMISSION_LABELS, type Attachment } from '@/domain/export/attachments'
import { nameAttachmentFiles } from '@/domain/export/file_names'
import { renderCaption, renderSection, renderStrongText, renderTable, renderText } from './elements'
import { html, type Content, type Markup } from './markup'
import type { Report } from './report'

export function renderDocumentIndex(report: Report): Markup {
  const filesByDocumentId = groupBy(
    nameAttachmentFiles(report.attachments),
    ({ documentId }) => documentId,
  )
  return renderAttachments('Documents', report, ({ document }) => {
    const files = filesByDocumentId.get(document.id) ?? []
    return files.map(({ fileName }) => fileName).join('\n')
  })
}

export function renderCertificateIndex(report: Report): Markup {
  return renderAttachments('Certificates', report, () => 'On the following pages')
}

export function renderCertificatePages({ request, attachments, dataUrisByPath }: Report): Content {
  if (!request.sections.includes('certificates')) return undefined
  return attachments
    .filter(({ omission }) => !omission)
    .map(({ document, filePaths }) =>
      filePaths.map((path, index) => {
        const pageLabel = filePaths.length > 1 && `Page ${index + 1} of ${filePaths.length}`
        const title = joinDetails([document.title, pageLabel])
        const image = html`<img alt="${title}" src="${dataUrisByPath.get(path)}" />`
        return html`<div class="certificate">${renderSection(title, 'document', image)}</div>`
      }),
    )
}

function renderAttachments(
  title: string,
  { attachments, context }: Report,
  describeLocation: (attachment: Attachment) => string,
): Markup {
  const table = renderTable(attachments, [
    {
      heading: 'Added',
      widthPercent: 16,
      renderCell: ({ document }) => formatDate(toCalendarDate(document.createdAt), context.locale),
    },
    {
      heading: 'Document',
      widthPercent: 34,
      renderCell: ({ document }) => [
        renderStrongText(document.title),
        renderCaption(describeDocument(document)),
      ],
    },
    {
      heading: 'File',
      renderCell: (attachment) =>
        attachment.omission
          ? [
              renderStrongText('Not included. Ask the owner for it.'),
              renderCaption(OMISSION_LABELS[attachment.omission]),
            ]
          : renderText(describeLocation(attachment)),
    },
  ])
  return renderSection(title, 'document', table)
}
