import { formatDate } from '@/domain/calendar/date_format'
import { joinDetails } from '@/domain/common/text'
import {
  expiresBeforePickUp,
  type DoseSummary,
  type DoseValidity,
} from '@/domain/export/dose_summary'
import type { LatestDose } from '@/domain/vaccines/latest_doses'
import {
  renderCaption,
  renderSection,
  renderStrongText,
  renderTable,
  renderText,
  type TableColumn,
} from './elements'
import { html, type Content, type Markup } from './markup'
import type { Report } from './report'

const VALIDITY_LABELS: Record<DoseValidity, string> = {
  current: 'Current',
  expired: 'Expired',
  unknown: 'Expiry unknown',
}

export function renderLatestDoses(report: Report): Markup {
  const table = renderTable<DoseSummary>(report.history.latestDoses, [
    ...getDoseColumns('Vaccine', report),
    {
      heading: 'Status',
      widthPercent: 21,
      renderCell: (dose) => [
        html`<span class="status ${dose.validity}">${VALIDITY_LABELS[dose.validity]}</span>`,
        renderCaption(
          expiresBeforePickUp(dose, report.request.pickUpOn) && 'Expires before pick-up',
        ),
      ],
    },
  ])
  return renderSection('Vaccines', 'vaccine', table)
}

export function renderEarlierDoses(report: Report): Content {
  const { vaccines, latestDoses } = report.history
  const latestVaccines = new Set(latestDoses.map(({ vaccine }) => vaccine))
  const doses = vaccines
    .filter((vaccine) => !latestVaccines.has(vaccine))
    .map((vaccine) => ({ vaccine, title: vaccine.name }))
  if (doses.length === 0) return undefined
  const table = renderTable(doses, getDoseColumns('Earlier dose', report))
  return renderSection('Earlier doses', 'vaccine', table)
}

function getDoseColumns(
  nameHeading: string,
  { history: { vetsById }, context: { locale } }: Report,
): TableColumn<Pick<LatestDose, 'vaccine' | 'title'>>[] {
  return [
    { heading: nameHeading, widthPercent: 22, renderCell: ({ title }) => renderStrongText(title) },
    {
      heading: 'Given',
      widthPercent: 16,
      renderCell: ({ vaccine }) => formatDate(vaccine.givenOn, locale),
    },
    {
      heading: 'Expires',
      widthPercent: 16,
      renderCell: ({ vaccine: { expiresOn } }) =>
        renderText(expiresOn && formatDate(expiresOn, locale)),
    },
    {
      heading: 'Vet and lot',
      renderCell: ({ vaccine: { vetId, lotNo } }) =>
        renderText(joinDetails([vetsById.get(vetId)?.name, lotNo && `Lot ${lotNo}`])),
    },
  ]
}
