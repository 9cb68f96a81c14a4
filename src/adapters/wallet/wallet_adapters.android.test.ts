import { startActivityAsync } from 'expo-intent-launcher'
import { createDeviceFakes } from '../../../test/fakes/device_fakes'
import { createWalletAdapters } from './wallet_adapters'

jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }))
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ contentUri: uri.replace('file:', 'content:') })),
}))

const PASS_URI = 'file:///cache/card.pkpass'
const PASS_MIME_TYPE = 'application/vnd.apple.pkpass'

it('has no signer in a build without PASS_SIGNER_URL', () => {
  expect(createWalletAdapters(createDeviceFakes(), {}).passSigner).toBeUndefined()
})

it('opens a pass through a content URI that the wallet app may read', async () => {
  await createWalletAdapters(createDeviceFakes(), {}).passLibrary.addPass(PASS_URI)

  expect(startActivityAsync).toHaveBeenCalledWith('android.intent.action.VIEW', {
    data: 'content:///cache/card.pkpass',
    type: PASS_MIME_TYPE,
    flags: 1,
  })
})

it('opens the share sheet when no app handles the intent', async () => {
  const device = createDeviceFakes()
  startActivityAsync.mockRejectedValueOnce(new Error('No Activity found to handle Intent'))

  await createWalletAdapters(device, {}).passLibrary.addPass(PASS_URI)

  expect(device.shareSheet.shareFile).toHaveBeenCalledWith(PASS_URI, PASS_MIME_TYPE)
})
