import { fireEvent, screen } from '@testing-library/react-native'
import { RefreshControl } from 'react-native'
import { TEST_PASSWORD } from '../../../dev/sync/test_logins'
import { buildCat, buildPet } from '../../../test/support/builders'
import {
  fillField,
  pressButton,
  pressTab,
  renderApp,
  runAndSettle,
} from '../../../test/support/render_app'
import {
  launchConnected,
  launchPeer,
  listServerIds,
  syncDevices,
} from '../../../test/support/sync_devices'

function renderDevice({ launcher, ports }) {
  launcher.stop()
  return renderApp({ ports })
}

async function submitLogin({ address = 'cloud.example.com', password = TEST_PASSWORD } = {}) {
  await pressButton('Use an app password')
  await fillField('Server address', address)
  await fillField('Username', 'jordan')
  await fillField('App password', password)
  await pressButton('Connect cloud')
}

function pullToRefresh() {
  return runAndSettle(() => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'))
}

describe('a device that never connected', () => {
  it('shows no warning on the Pets list', async () => {
    await renderApp({ records: [buildPet()] })

    expect(screen.queryByText(/cloud|connected/i)).toBeNull()
  })

  it('can connect from onboarding', async () => {
    await renderApp({ settings: { hasAcceptedDisclaimer: false } })
    await pressButton('Connect')

    await submitLogin()
    await pressButton('Back')

    expect(screen.getByRole('button', { name: /Your own cloud/ })).toHaveTextContent(/Up to date/)
  })

  it.each([
    [{ password: 'wrong' }, /wasn't accepted/],
    [{ address: 'http://cloud.example.com' }, /starts with https/],
    [{ address: 'www.example.com' }, /No cloud drive was found/],
  ])('explains why the login %j fails', async (login, expectedMessage) => {
    await renderApp()
    await pressButton('Cloud sync: Not connected')

    await submitLogin(login)

    expect(screen.getByText(expectedMessage)).toBeVisible()
  })

  it('combines its records with the cloud after the user agrees', async () => {
    const device = await launchConnected({ records: [buildPet()] })
    await renderApp({ records: [buildCat()], server: device.ports.cloud.server })
    await pressButton('Cloud sync: Not connected')
    await pressButton('Sign in to cloud.example.com')

    await pressButton('Combine records')

    expect(listServerIds(device)).toEqual(['biscuit', 'moss'])
  })
})

describe('a connected device', () => {
  let device

  beforeEach(async () => {
    device = await launchConnected({ records: [buildPet()] })
  })

  it('shows its status in Settings', async () => {
    await renderDevice(device)

    await pressTab('Settings')

    expect(screen.getByText('Up to date')).toBeVisible()
  })

  it.each([
    ['signedOut', 'Signed out of your cloud'],
    ['unreachable', "Can't reach your cloud"],
    ['refused', 'Your cloud refused the sync'],
    ['storageFull', 'Cloud storage is full'],
    ['needsUpdate', 'Update Tailkeep'],
  ])('warns about %s on the Pets list', async (refusal, expectedTitle) => {
    device.ports.cloud.refusal = refusal

    await renderDevice(device)

    expect(screen.getByText(expectedTitle)).toBeVisible()
  })

  it('warns when it goes offline', async () => {
    const { network } = await renderDevice(device)

    await runAndSettle(() => network.setOnline(false))

    expect(screen.getByText("You're offline")).toBeVisible()
  })

  it('can forget the cloud after signing out', async () => {
    await renderDevice(device)
    await pressButton('Cloud sync: Up to date')
    await pressButton('Sign out of this cloud')
    await pressButton('Sign out')

    await pressButton('Stop using this cloud')
    await pressButton('Stop')
    await pressButton('Back')

    expect(screen.getByRole('button', { name: 'Cloud sync: Not connected' })).toBeVisible()
  })

  it("shows another device's pet after pull to refresh", async () => {
    await renderDevice(await launchPeer(device))
    await device.records.saveRecord(buildCat())
    await syncDevices(device)

    await pullToRefresh()

    expect(screen.getByText('Moss')).toBeVisible()
  })

  it('shows a photo once it has been downloaded', async () => {
    const peer = await launchPeer(device)
    await device.ports.documentFiles.write('files/photo.jpg', 'photo')
    await device.records.saveRecord(buildPet({ photoPath: 'files/photo.jpg' }))
    peer.ports.cloud.refusal = 'unreachable'
    peer.ports.cloud.isRefused = ({ path }) => path.includes('/blobs')
    await syncDevices(device, peer)
    await renderDevice(peer)

    peer.ports.cloud.refusal = undefined
    await pullToRefresh()

    expect(screen.getByTestId('pet-photo', { includeHiddenElements: true })).toBeOnTheScreen()
  })
})
