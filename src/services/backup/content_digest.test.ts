import { createDeviceFakes } from '../../../test/fakes/device_fakes'
import { createContentDigest } from './content_digest'

const CONTENT = Buffer.alloc(2_500_000, 'Tailkeep\n')
// yes Tailkeep | head -c 2500000 | split -b 1M --filter='sha256sum | head -c 64' | sha256sum
const EXPECTED_DIGEST = '68f76eeca22db22c6305b8e4aeaef0d145d40e5c97cc3eaeddd4e0deb93715ec'

it.each([1000, 1024 * 1024, CONTENT.length])(
  'gives the digest of format version 1 for chunks of %d bytes',
  async (chunkLength) => {
    const digest = createContentDigest(createDeviceFakes().cryptography, CONTENT.length)

    for (let offset = 0; offset < CONTENT.length; offset += chunkLength) {
      await digest.update(CONTENT.subarray(offset, offset + chunkLength))
    }

    expect(await digest.finish()).toBe(EXPECTED_DIGEST)
  },
)
