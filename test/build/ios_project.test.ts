import { readPlist } from './build_output'

const infoPlist = readPlist('ios/Tailkeep/Info.plist')
const privacyManifest = readPlist('ios/Tailkeep/PrivacyInfo.xcprivacy')

it('has a usage string of its own for exactly the permissions in use', () => {
  const usageEntries = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'))

  expect(Object.fromEntries(usageEntries)).toEqual({
    NSCameraUsageDescription: expect.stringMatching(/^Tailkeep /),
    NSLocalNetworkUsageDescription: expect.stringMatching(/^Tailkeep /),
    NSPhotoLibraryAddUsageDescription: expect.stringMatching(/^Tailkeep /),
    NSPhotoLibraryUsageDescription: expect.stringMatching(/^Tailkeep /),
  })
})

it('has no remote push entitlement', () => {
  expect(readPlist('ios/Tailkeep/Tailkeep.entitlements')).not.toHaveProperty('aps-environment')
})

it("includes the vault in the device's backup", () => {
  expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false)
})

it('declares that no data is collected', () => {
  expect(privacyManifest).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
  })
})

it('declares why it shares user defaults with the widget', () => {
  expect(privacyManifest.NSPrivacyAccessedAPITypes).toContainEqual({
    NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
    NSPrivacyAccessedAPITypeReasons: expect.arrayContaining(['1C8F.1']),
  })
})
