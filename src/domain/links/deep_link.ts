const STATIC_TARGETS = ['pets', 'reminders', 'emergency'] as const

/** A destination inside the app. Following one only navigates: it never edits or dials. */
export type DeepLink =
  { target: (typeof STATIC_TARGETS)[number] } | { target: 'reminder'; reminderId: string }

export function formatDeepLink(scheme: string, link: DeepLink): string {
  const query = link.target === 'reminder' ? `?id=${encodeURIComponent(link.reminderId)}` : ''
  return `${scheme}://${link.target}${query}`
}

/** Returns null for a URL that names no destination, such as a sign-in redirect. */
export function parseDeepLink(url: string): DeepLink | null {
  const [, path, query] = /^[\w.+-]+:\/+(\w+)\/?(?:\?(.*))?$/.exec(url) ?? []
  const reminderId = new URLSearchParams(query).get('id')
  if (path === 'reminder' && reminderId) return { target: 'reminder', reminderId }

  const target = STATIC_TARGETS.find((name) => name === path)
  return target ? { target } : null
}
