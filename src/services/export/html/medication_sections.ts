import type { DisplayContext } from '@/domain/common/display_context'
import { describePeriod, FREQUENCY_LABELS, type Medication } from '@/domain/medications/medication'
import { renderCaption, renderSection, renderStrongText, renderTable, renderText } from './elements'
import type { Content, Markup } from './markup'
import type { Report } from './report'

export function renderActiveMedications({ history, context }: Report): Markup {
  const table = renderMedicationTable('Medication', history.activeMedications, context)
  return renderSection('Active medications', 'medication', table)
}

export function renderPastMedications({ history: { pastMedications }, context }: Report): Content {
  if (pastMedications.length === 0) return undefined
  // The column heading repeats on later pages, where the rows could be read as active.
  const table = renderMedicationTable('Past medication', pastMedications, context)
  return renderSection('Past medications', 'medication', table)
}

function renderMedicationTable(
  nameHeading: string,
  medications: readonly Medication[],
  { today, locale }: DisplayContext,
): Markup {
  return renderTable(medications, [
    {
      heading: nameHeading,
      widthPercent: 26,
      renderCell: (medication) => [
        renderStrongText(medication.name),
        renderCaption(describePeriod(medication, today, locale)),
      ],
    },
    { heading: 'Dose', widthPercent: 15, renderCell: ({ dose }) => renderText(dose) },
    {
      heading: 'How often',
      widthPercent: 13,
      renderCell: ({ frequency }) => FREQUENCY_LABELS[frequency],
    },
    { heading: 'Instructions', renderCell: ({ instructions }) => renderText(instructions) },
  ])
}
