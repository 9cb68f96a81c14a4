import { formatDate } from '@/domain/calendar/date_format'
import { joinDetails } from '@/domain/common/text'
import { EXPORT_TITLES, type ExportKind, type ExportSection } from '@/domain/export/export_request'
import { getPaperSize, getWidthInCssPixels } from '@/domain/export/paper_size'
import { DISCLAIMER } from '@/domain/settings/disclaimer'
import { LIGHT_THEME } from '@/theme/colors'
import { createLogoSvg } from '@/theme/logo'
import { renderContacts } from './contact_section'
import { CONTENT_STYLES } from './content_styles'
import {
  renderCertificateIndex,
  renderCertificatePages,
  renderDocumentIndex,
} from './document_sections'
import { renderCaption, renderText } from './elements'
import { html, trustMarkup, type Content, type Markup } from './markup'
import { renderActiveMedications, renderPastMedications } from './medication_sections'
import { createPageStyles } from './page_styles'
import { renderCareNotes, renderHealthAlerts, renderProfile } from './profile_sections'
import type { Report } from './report'
import { renderEarlierDoses, renderLatestDoses } from './vaccine_sections'
import { renderAllVisits, renderRecentVisits } from './visit_sections'
import { renderWeights } from './weight_section'

const CONTENT_SECURITY_POLICY =
  "default-src 'none'; img-src data:; font-src data:; style-src 'unsafe-inline'"

/** The blocks that follow the pet's profile, each with the section that switches it on. */
const LAYOUTS: Record<ExportKind, [ExportSection, (report: Report) => Content][]> = {
  boardingKit: [
    ['vaccines', renderLatestDoses],
    ['medications', renderActiveMedications],
    ['care', renderCareNotes],
    ['contacts', renderContacts],
    ['certificates', renderCertificateIndex],
  ],
  sitterPack: [
    ['care', renderCareNotes],
    ['medications', renderActiveMedications],
    ['contacts', renderContacts],
    ['vaccines', renderLatestDoses],
    ['visits', renderRecentVisits],
  ],
  clinicPack: [
    ['contacts', renderContacts],
    ['medications', renderActiveMedications],
    ['vaccines', renderLatestDoses],
    ['visits', renderAllVisits],
    ['weight', renderWeights],
    ['medications', renderPastMedications],
    ['vaccines', renderEarlierDoses],
    ['care', renderCareNotes],
    ['documents', renderDocumentIndex],
  ],
}

/** Returns a self-contained HTML document, which is both previewed and printed. */
export function renderReportPage(report: Report): string {
  const { request, history, context, fonts } = report
  const title = joinDetails([history.pet.name, EXPORT_TITLES[request.kind]])
  const paperSize = getPaperSize(context.regionCode)
  const styles = createPageStyles(paperSize, fonts, title) + CONTENT_STYLES
  const blocks = LAYOUTS[request.kind]
    .filter(([section]) => request.sections.includes(section))
    .map(([, renderBlock]) => renderBlock(report))
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=${getWidthInCssPixels(paperSize)}" />
        <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}" />
        <title>${title}</title>
        ${trustMarkup(`<style>${styles}</style>`)}
      </head>
      <body>
        ${renderHeader(report)} ${renderHealthAlerts(report)} ${renderProfile(report)} ${blocks}
        <footer class="caption">From the owner's own records. ${DISCLAIMER}</footer>
        ${renderCertificatePages(report)}
      </body>
    </html>`.source
}

function renderHeader({ request: { kind, pickUpOn }, history, context }: Report): Markup {
  const dates = joinDetails([
    `Prepared ${formatDate(context.today, context.locale)}`,
    pickUpOn && `Pick-up ${formatDate(pickUpOn, context.locale)}`,
  ])
  return html`<header>
    <h1>${renderText(history.pet.name)} <small>${EXPORT_TITLES[kind]}</small></h1>
    <div class="issuer">
      <div class="brand">${trustMarkup(createLogoSvg(LIGHT_THEME.colors.primary))} Tailkeep</div>
      ${renderCaption(dates)}
    </div>
  </header>`
}
