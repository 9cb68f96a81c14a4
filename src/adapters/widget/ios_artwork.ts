import { Asset } from 'expo-asset'
import { File } from 'expo-file-system'
import { widgetsDirectory } from 'expo-widgets'
import { memoizeByKey } from '@/domain/common/memoize'
import { SPECIES, type Species } from '@/domain/pets/pet'
import bird from '../../../assets/widget/bird.png'
import cat from '../../../assets/widget/cat.png'
import dog from '../../../assets/widget/dog.png'
import other from '../../../assets/widget/other.png'
import rabbit from '../../../assets/widget/rabbit.png'
import reptile from '../../../assets/widget/reptile.png'

const ARTWORK_MODULES: Record<Species, number> = { dog, cat, bird, rabbit, reptile, other }

/** The name holds the image's hash, so a release with new artwork installs it again. */
export const getArtworkUri = memoizeByKey((species: Species) => {
  const { hash } = Asset.fromModule(ARTWORK_MODULES[species])
  return new File(widgetsDirectory, `${species}-${hash}.png`).uri
})

/** Copies the species artwork into the App Group, because the extension has none of the assets. */
export async function installArtwork(): Promise<void> {
  for (const species of SPECIES) {
    const destination = new File(getArtworkUri(species))
    if (destination.exists) continue
    const { localUri, uri } = await Asset.fromModule(ARTWORK_MODULES[species]).downloadAsync()
    await new File(localUri ?? uri).copy(destination)
  }
}
