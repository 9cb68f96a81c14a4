import { formatDate } from '@/domain/calendar/date_format'
import { formatCost } from '@/domain/visits/cost'
import type { Visit } from '@/domain/visits/visit'
import {
  renderCaption,
  renderSection,
  renderStrongText,
  renderTable,
  renderText,
  type TableColumn,
} from './elements'
import { html, type Markup } from './markup'
import type { Report } from './report'

const RECENT_VISIT_COUNT = 2

export function renderAllVisits(report: Report): Markup {
  return renderVisits('Vet visits', report.history.visits, report)
}

export function renderRecentVisits(report: Report): Markup {
  const visits = report.history.visits.slice(0, RECENT_VISIT_COUNT)
  return renderVisits('Latest vet visits', visits, report)
}

function renderVisits(
  title: string,
  visits: readonly Visit[],
  { history: { vetsById }, request, context: { locale } }: Report,
): Markup {
  const columns: TableColumn<Visit>[] = [
    { heading: 'Date', widthPercent: 16, renderCell: ({ date }) => formatDate(date, locale) },
    {
      heading: 'Reason and notes',
      renderCell: ({ reason, notes }) => [
        renderStrongText(reason),
        notes && html`<div>${renderText(notes)}</div>`,
      ],
    },
    {
      heading: 'Vet',
      widthPercent: 19,
      renderCell: ({ vetId }) => [
        renderText(vetsById.get(vetId)?.name),
        renderCaption(vetsById.get(vetId)?.clinic),
      ],
    },
  ]
  if (request.sections.includes('costs')) {
    columns.push({
      heading: 'Cost',
      widthPercent: 14,
      renderCell: ({ costCents, currency }) =>
        renderText(costCents === undefined ? undefined : formatCost(costCents, currency, locale)),
    })
  }
  return renderSection(title, 'visit', renderTable(visits, columns))
}
