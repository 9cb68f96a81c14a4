import { introspectConfig } from './build_output'

describe.each([
  [{ APP_ENV: 'production' }, 'app.tailkeep', ['tailkeep']],
  [{ APP_ENV: 'preview' }, 'app.tailkeep.preview', ['tailkeep-preview']],
  [{ APP_ENV: 'development' }, 'app.tailkeep.dev', ['tailkeep-dev', 'exp+tailkeep']],
  [{ INCLUDED_TIER: 'paid' }, 'app.tailkeep.paid', ['tailkeep.paid']],
])('the variant %j', (variables, applicationId, schemes) => {
  const { ios, android, _internal } = introspectConfig(variables)
  const { entitlements, infoPlist } = _internal.modResults.ios

  it('has its own application id', () => {
    expect([ios.bundleIdentifier, android.package]).toEqual([applicationId, applicationId])
  })

  it('has its own App Group', () => {
    expect(entitlements['com.apple.security.application-groups']).toContain(
      `group.${applicationId}`,
    )
  })

  it('has only its own URL schemes', () => {
    const declaredSchemes = infoPlist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes)

    expect(new Set(declaredSchemes)).toEqual(new Set([applicationId, ...schemes]))
  })
})
