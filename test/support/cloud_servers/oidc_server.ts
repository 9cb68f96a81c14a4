import { fork } from 'node:child_process'
import { once } from 'node:events'
import { join } from 'node:path'

export async function startOidcServer(redirectUri) {
  const child = fork(join(__dirname, 'oidc_issuer.mjs'), [redirectUri], { silent: true })
  const [url] = await once(child, 'message')
  return { url, stop: () => child.kill() }
}

/** Acts as the user in the system browser, and returns the URL that leads back to the app. */
export async function completeBrowserSignIn(authorizationUrl, { isApproved = true } = {}) {
  const { origin } = new URL(authorizationUrl)
  const cookies = new Map()
  const prompts = ['login', 'consent']
  let url = authorizationUrl

  while (url.startsWith(origin)) {
    const isPrompt = url.includes('/interaction/')
    const form = isPrompt && isApproved && { prompt: prompts.shift(), login: 'jordan' }
    const response = await fetch(isPrompt && !isApproved ? `${url}/abort` : url, {
      redirect: 'manual',
      headers: { cookie: [...cookies.values()].join('; ') },
      ...(form && { method: 'POST', body: new URLSearchParams(form) }),
    })
    for (const cookie of response.headers.getSetCookie()) {
      cookies.set(cookie.split('=')[0], cookie.split(';')[0])
    }
    const location = response.headers.get('location')
    if (!location) throw new Error(`${url} did not redirect: ${await response.text()}`)
    url = new URL(location, url).href
  }
  return url
}
