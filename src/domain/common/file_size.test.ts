import { formatFileSize } from './file_size'

it.each([
  [0, 'en-US', '0 kB'],
  [1, 'en-US', '1 kB'],
  [999_999, 'en-US', '1 MB'],
  [4_240_000, 'de-DE', '4,2 MB'],
  [999_999_999, 'en-US', '1 GB'],
  [1_250_000_000, 'en-US', '1.25 GB'],
])('formats %d bytes in %s as %s', (byteCount, locale, expectedText) => {
  expect(formatFileSize(byteCount, locale)).toBe(expectedText)
})
