import { Image } from 'expo-image'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { SvgXml } from 'react-native-svg'
import type { Pet } from '@/domain/pets/pet'
import { useVaultFileUri } from '@/hooks/use_vault_file'
import { AVATAR_BACKGROUNDS } from '@/theme/colors'
import { RADII } from '@/theme/geometry'
import { SPECIES_ARTWORK } from '@/theme/species_artwork'

const ARTWORK_SCALE = 0.64

interface PetAvatarProps {
  pet: Pick<Pet, 'species' | 'avatarColor' | 'photoPath'>
  size: number
  /** A photo that is not stored yet. It replaces `pet.photoPath`. */
  previewUri?: string
}

export function PetAvatar({ pet, size, previewUri }: PetAvatarProps): ReactElement {
  const storedUri = useVaultFileUri(pet.photoPath)
  const photoUri = previewUri || storedUri
  const artworkSize = Math.round(size * ARTWORK_SCALE)
  const backgroundColor = AVATAR_BACKGROUNDS[pet.avatarColor]
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      {photoUri ? (
        <Image
          testID="pet-photo"
          alt=""
          source={{ uri: photoUri }}
          recyclingKey={photoUri}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <SvgXml xml={SPECIES_ARTWORK[pet.species]} width={artworkSize} height={artworkSize} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    overflow: 'hidden',
  },
})
