import { createRateLimiter } from './rate_limiter'

it('admits a limited client again after a minute', () => {
  let time = 0
  const admitRequest = createRateLimiter(() => time)
  for (let index = 0; index < 10; index += 1) admitRequest('client')

  time = 60_000

  expect(admitRequest('client')).toBe(true)
})

it('admits 300 requests a minute from all clients together', () => {
  const admitRequest = createRateLimiter(() => 0)

  const results = Array.from({ length: 400 }, (_, index) => admitRequest(`client-${index}`))

  expect(results.filter(Boolean)).toHaveLength(300)
})
