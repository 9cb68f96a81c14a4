import type { ReactElement } from 'react'
import { View } from 'react-native'
import { createStylesHook } from '@/hooks/use_theme'
import { RADII } from '@/theme/geometry'
import { IconCircle, type IconStyle } from '../../components/icon_circle'
import { PetAvatar } from '../../components/pet_avatar'
import { Row } from '../../components/stack'

interface CloudArtworkProps {
  left: IconStyle
  right: IconStyle
}

/** A pet, linked to the two parties that share its records. */
export function CloudArtwork({ left, right }: CloudArtworkProps): ReactElement {
  const styles = useStyles()
  const link = (
    <>
      <View style={styles.dot} />
      <View style={styles.dot} />
    </>
  )
  return (
    <Row aria-hidden gap="xs" justify="center">
      <IconCircle {...left} size={56} />
      {link}
      <View style={styles.halo}>
        <PetAvatar pet={{ species: 'dog', avatarColor: 'peach' }} size={100} />
      </View>
      {link}
      <IconCircle {...right} size={56} />
    </Row>
  )
}

const useStyles = createStylesHook(({ colors }) => ({
  halo: { padding: 10, borderRadius: RADII.pill, backgroundColor: colors.tint },
  dot: { width: 5, height: 5, borderRadius: RADII.pill, backgroundColor: colors.accent },
}))
