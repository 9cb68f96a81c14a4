/** Removes the invisible characters, quotes and punctuation that are copied with a URL or a key. */
export function cleanPastedText(text: string): string {
  return text.replace(/[\u200b-\u200f]/g, '').replace(/^[\s"'`“‘<]+|[\s"'`”’>.,;]+$/g, '')
}
