import type { Tone } from '@/theme/colors'
import { html, type Content, type Markup } from './markup'

/** A longer row may split across pages, because moving it whole could leave a page half empty. */
const MAX_UNBROKEN_ROW_LENGTH = 1200

export const NOT_RECORDED = html`<span class="muted">Not recorded</span>`

export interface TableColumn<Row> {
  heading: string
  /** Columns without a width share the remainder. */
  widthPercent?: number
  renderCell(row: Row): Content
}

/** Renders the user's text with its line breaks and writing direction. */
export function renderText(text: string | undefined): Markup {
  return text ? html`<bdi>${text}</bdi>` : NOT_RECORDED
}

export function renderStrongText(text: string | undefined): Markup {
  return text ? html`<strong>${renderText(text)}</strong>` : NOT_RECORDED
}

/** Renders a smaller line below a value, or nothing when `text` is blank. */
export function renderCaption(text: string | false | undefined): Content {
  return text && html`<div class="caption">${renderText(text)}</div>`
}

export function renderSection(title: string, tone: Tone, content: Content): Markup {
  return html`<section class="${tone}">
    <h2>${title}</h2>
    ${content}
  </section>`
}

/** Renders one item of a `dl`. */
export function renderField(label: string, value: Content): Markup {
  return html`<div>
    <dt>${label}</dt>
    <dd>${value}</dd>
  </div>`
}

export function renderLabelledRow(label: string, value: Content): Markup {
  return renderRow(
    html`<th scope="row">${label}</th>
      <td>${value}</td>`,
  )
}

export function renderTable<Row>(
  rows: readonly Row[],
  columns: readonly TableColumn<Row>[],
): Markup {
  if (rows.length === 0) return html`<p class="empty">${NOT_RECORDED}</p>`
  const headings = columns.map(({ heading, widthPercent }) => {
    const width = widthPercent ? `${widthPercent}%` : 'auto'
    return html`<th scope="col" style="width: ${width}">${heading}</th>`
  })
  const bodyRows = rows.map((row) =>
    renderRow(html`${columns.map((column) => html`<td>${column.renderCell(row)}</td>`)}`),
  )
  return html`<table>
    <thead>
      <tr>
        ${headings}
      </tr>
    </thead>
    <tbody>
      ${bodyRows}
    </tbody>
  </table>`
}

function renderRow(cells: Markup): Markup {
  const className = cells.source.length > MAX_UNBROKEN_ROW_LENGTH ? 'breakable' : ''
  return html`<tr class="${className}">
    ${cells}
  </tr>`
}
