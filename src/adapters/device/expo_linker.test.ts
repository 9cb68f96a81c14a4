import { Linking, Platform } from 'react-native'
import { expoLinker } from './expo_linker'

it('opens the dialer although canOpenURL is false (F20)', async () => {
  Linking.canOpenURL.mockResolvedValue(false)

  await expoLinker.openDialer('+12025550143')

  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+12025550143')
})

it('passes an address to the maps app as one query value', async () => {
  await expoLinker.openDirections('Smith & Sons #4')

  const prefix = Platform.OS === 'ios' ? 'maps://?daddr=' : 'geo:0,0?q='
  expect(Linking.openURL).toHaveBeenLastCalledWith(`${prefix}Smith%20%26%20Sons%20%234`)
})
