import { formatMonthDay } from '@/domain/calendar/date_format'
import { groupBy } from '@/domain/common/collections'
import { buildWeightChart, type WeightChartData } from '@/domain/weight/weight_chart'
import type { WeightEntry } from '@/domain/weight/weight_entry'
import { formatWeight } from '@/domain/weight/weight_units'
import { renderSection, renderStrongText, renderTable } from './elements'
import { html, type Markup } from './markup'
import type { Report } from './report'

const VIEW_BOX = '0 0 720 160'
const PLOT = { left: 62, right: 680, top: 10, bottom: 134 }
const MAX_MARKER_COUNT = 70

export function renderWeights({ history: { weights }, context }: Report): Markup {
  const { weightUnit, locale } = context
  const chart = weights.length > 1 && buildWeightChart(weights, weightUnit, locale)
  const years = [...groupBy(weights, ({ date }) => date.slice(0, 4))].reverse()

  function renderEntry({ date, grams }: WeightEntry): Markup {
    return html`<span class="weight-entry">
      <span class="muted">${formatMonthDay(date, locale)}</span>
      ${formatWeight(grams, weightUnit, locale)}
    </span>`
  }

  return renderSection('Weight', 'weight', [
    chart ? renderChart(chart) : undefined,
    renderTable(years, [
      { heading: 'Year', widthPercent: 9, renderCell: ([year]) => renderStrongText(year) },
      { heading: 'Entries', renderCell: ([, entries]) => entries.map(renderEntry) },
    ]),
  ])
}

function renderChart({ points, unit, valueTicks, dateTicks }: WeightChartData): Markup {
  const gridLines = valueTicks.map(
    ({ position, label }) =>
      html`<g transform="translate(0 ${scaleY(position)})">
        <line x1="${PLOT.left}" x2="${PLOT.right}" />
        <text x="${PLOT.left - 8}" y="4" text-anchor="end">${label} ${unit}</text>
      </g>`,
  )
  const dateLabels = dateTicks.map(
    ({ position, label }) =>
      html`<text x="${scaleX(position)}" y="${PLOT.bottom + 18}" text-anchor="middle"
        >${label}</text
      >`,
  )
  const coordinates = points.map(({ x, y }) => `${scaleX(x)},${scaleY(y)}`).join(' ')
  const markers =
    points.length <= MAX_MARKER_COUNT &&
    points.map(({ x, y }) => html`<circle cx="${scaleX(x)}" cy="${scaleY(y)}" r="3" />`)
  return html`<svg class="chart" role="img" aria-label="Weight chart" viewBox="${VIEW_BOX}">
    ${gridLines} ${dateLabels}
    <polyline points="${coordinates}" />
    ${markers}
  </svg>`
}

function scaleX(position: number): string {
  return (PLOT.left + position * (PLOT.right - PLOT.left)).toFixed(1)
}

function scaleY(position: number): string {
  return (PLOT.bottom - position * (PLOT.bottom - PLOT.top)).toFixed(1)
}
