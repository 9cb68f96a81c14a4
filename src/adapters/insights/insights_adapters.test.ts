import { FakeClock } from '../../../test/fakes/fake_clock'
import { toCompletion } from '../../../test/support/chat_server'
import { ENDPOINT } from '../../../test/support/insights_setup'
import { createInsightsAdapters } from './insights_adapters'

const restorers = []

function replaceProperty(owner, name, value) {
  const descriptor = Object.getOwnPropertyDescriptor(owner, name) ?? { value: undefined }
  restorers.push(() => Object.defineProperty(owner, name, descriptor))
  Object.defineProperty(owner, name, { value, configurable: true })
}

afterEach(() => restorers.forEach((restoreProperty) => restoreProperty()))

// LangChain uses each of these on some code path, and Node would hide an upgrade that reaches one.
it('generates insights without the web APIs that React Native lacks', async () => {
  const insights = [{ text: 'The weight fell by 7%.', basis: [0] }]
  const response = new Response(toCompletion(JSON.stringify({ insights })))
  replaceProperty(globalThis, 'fetch', async () => response)
  replaceProperty(globalThis, 'crypto', undefined)
  replaceProperty(globalThis, 'navigator', { product: 'ReactNative', userAgent: undefined })
  replaceProperty(AbortSignal.prototype, 'throwIfAborted', undefined)
  const client = createInsightsAdapters({ clock: new FakeClock(0) }).createInsightsClient(ENDPOINT)

  const result = await client.generate({ species: 'cat' }, new AbortController().signal)

  expect(result).toEqual(insights)
})
