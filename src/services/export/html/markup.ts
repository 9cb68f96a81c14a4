import { escape } from 'html-escaper'

/** HTML source. The wrapper keeps it apart from text, which must be escaped. */
export interface Markup {
  readonly source: string
}

/** `false` and `undefined` render nothing. */
export type Content = Markup | string | number | false | undefined | readonly Content[]

/** A template tag that escapes every interpolated string. */
export function html(fragments: TemplateStringsArray, ...values: Content[]): Markup {
  return {
    source: fragments.map((fragment, index) => fragment + serializeContent(values[index])).join(''),
  }
}

/** Exempts `source` from escaping. It must not contain unescaped user text. */
export function trustMarkup(source: string): Markup {
  return { source }
}

function serializeContent(content: Content): string {
  if (content === undefined || content === false) return ''
  if (typeof content !== 'object') return escape(String(content))
  return 'source' in content ? content.source : content.map(serializeContent).join('')
}
