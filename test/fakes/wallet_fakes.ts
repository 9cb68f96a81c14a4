import { strFromU8 } from 'fflate'
import { FakePassSigner } from '../../dev/wallet/fake_pass_signer'

export function createWalletFakes({ cacheFiles, network }) {
  const addedCards = []
  return {
    passSigner: new FakePassSigner(network),
    passLibrary: {
      addedCards,
      addPass: jest.fn(async (uri) => {
        addedCards.push(JSON.parse(strFromU8(cacheFiles.disk.get(uri))))
        return 'added'
      }),
    },
  }
}
