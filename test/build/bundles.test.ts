import { statSync } from 'node:fs'
import { PLATFORMS, readBundledModules, readExportMetadata } from './build_output'

const MAX_EXPORT_BYTES = 10_000_000

describe.each(PLATFORMS)('the %s export', (platform) => {
  it('holds the production adapters', () => {
    expect(readBundledModules(platform)).toContain('/src/adapters/production_ports.ts')
  })

  it('holds nothing from dev or test', () => {
    expect(
      readBundledModules(platform).filter((path) =>
        /^\/(dev|test)\/|^\/src\/.*\.test\./.test(path),
      ),
    ).toEqual([])
  })

  it('is at most 10 MB with its assets', () => {
    const { bundle, assets } = readExportMetadata(platform)
    const paths = [bundle, ...assets.map(({ path }) => path)]

    expect(paths.reduce((sum, path) => sum + statSync(`dist/${path}`).size, 0)).toBeLessThanOrEqual(
      MAX_EXPORT_BYTES,
    )
  })
})
