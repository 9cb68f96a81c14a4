import { endpointSchema, normalizeAddress, normalizeKey } from './insights_endpoint'

describe('normalizeAddress', () => {
  it.each([
    'ai.example.com',
    'ai.example.com:443/v1',
    ' HTTPS://AI.Example.com/v1/ \n',
    'https://ai.example.com/v1/chat/completions',
    'POST https://ai.example.com/v1/responses',
    '"https://ai.example.com/v1",',
    '\u200bhttps://ai.example.com/v1#usage',
  ])('reads %j', (text) => {
    expect(normalizeAddress(text)).toBe('https://ai.example.com/v1/chat/completions')
  })

  it.each([
    'https://ai.example.com/chat/completions',
    'https://ai.example.com:8443/deployments/a/chat/completions?api-version=1',
  ])('keeps the full URL %s', (address) => {
    expect(normalizeAddress(address)).toBe(address)
  })
})

describe('normalizeKey', () => {
  it.each([' abc-123\n', '"abc-123"', 'Bearer abc-123'])('reads %j', (text) => {
    expect(normalizeKey(text)).toBe('abc-123')
  })
})

describe('endpointSchema', () => {
  const values = { address: 'ai.example.com', model: 'small', key: '' }

  it.each(['ai.example.com', 'http://localhost:11434'])('accepts %s without a key', (address) => {
    expect(endpointSchema.isValidSync({ ...values, address })).toBe(true)
  })

  it.each([
    [{ address: ' ' }, "Enter the service's address"],
    [{ address: 'my ai service' }, 'Enter a web address'],
    [{ address: 'abc-123' }, 'Enter a web address'],
    [{ address: 'ftp://ai.example.com' }, 'Enter a web address'],
    [{ address: 'http://ai.example.com' }, 'starts with https://'],
    [{ address: 'https://me:secret@ai.example.com' }, 'The key has its own field'],
    [{ address: 'https://ai.example.com/v1?api_key=secret' }, 'The key has its own field'],
    [{ model: '' }, "Enter the model's name"],
    [{ key: 'abc…123' }, 'Copy it again'],
  ])('names the fault in %j', (overrides, message) => {
    expect(() => endpointSchema.validateSync({ ...values, ...overrides })).toThrow(message)
  })
})
