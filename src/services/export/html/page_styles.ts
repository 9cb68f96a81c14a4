import type { PaperSize } from '@/domain/export/paper_size'
import type { PrintFonts } from '@/ports/export/export_ports'
import { LIGHT_THEME } from '@/theme/colors'

/** Prompt covers Latin and Thai. Other scripts fall back to the system's fonts. */
const FONT_STACK = 'Prompt, system-ui, sans-serif'
/** Room on a certificate's page for its heading, in points. */
const CERTIFICATE_HEADING_HEIGHT = 80

/** Returns the CSS that depends on the paper, the font files or the document's `title`. */
export function createPageStyles(
  { width, height, margin }: PaperSize,
  fonts: PrintFonts,
  title: string,
): string {
  const footerStyle = `font: 7.5pt ${FONT_STACK}; color: ${LIGHT_THEME.colors.muted}`
  return `
    ${createFontFace(400, fonts.regular)}
    ${createFontFace(600, fonts.semibold)}
    @page {
      size: ${width}pt ${height}pt;
      margin: ${margin}pt;
      @bottom-left { content: "${escapeCssString(title)}"; ${footerStyle} }
      @bottom-right { content: "Page " counter(page) " of " counter(pages); ${footerStyle} }
    }
    body { width: ${width - 2 * margin}pt; font-family: ${FONT_STACK} }
    .certificate img { max-height: ${height - 2 * margin - CERTIFICATE_HEADING_HEIGHT}pt }
    @media screen { body { box-sizing: content-box; padding: ${margin}pt } }`
}

function createFontFace(weight: number, base64: string): string {
  return `@font-face { font-family: Prompt; font-weight: ${weight}; src: url(data:font/ttf;base64,${base64}) }`
}

/** Escapes every code point, so that `text` can end neither the string nor the style element. */
function escapeCssString(text: string): string {
  return Array.from(text, (character) => `\\${character.codePointAt(0)?.toString(16)} `).join('')
}
