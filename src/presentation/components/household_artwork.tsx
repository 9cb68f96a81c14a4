import ShieldCheck from 'lucide-react-native/icons/shield-check'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { createStylesHook } from '@/hooks/use_theme'
import { RADII } from '@/theme/geometry'
import { IconCircle } from './icon_circle'
import { PetAvatar } from './pet_avatar'
import { RECORD_ICONS } from './record_icons'

export function HouseholdArtwork(): ReactElement {
  const styles = useStyles()
  return (
    <View aria-hidden style={styles.frame}>
      <View style={styles.backdrop} />
      <View style={styles.vaccine}>
        <IconCircle {...RECORD_ICONS.vaccine} size={42} />
      </View>
      <View style={styles.shield}>
        <IconCircle icon={ShieldCheck} tone="medication" size={46} />
      </View>
      <View style={styles.cat}>
        <PetAvatar pet={{ species: 'cat', avatarColor: 'mint' }} size={88} />
      </View>
      <View style={styles.rabbit}>
        <PetAvatar pet={{ species: 'rabbit', avatarColor: 'lilac' }} size={80} />
      </View>
      <View style={styles.dog}>
        <PetAvatar pet={{ species: 'dog', avatarColor: 'peach' }} size={132} />
      </View>
    </View>
  )
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: { width: 260, height: 190, alignSelf: 'center' },
  backdrop: {
    width: 190,
    height: 190,
    alignSelf: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.tint,
  },
  vaccine: { position: 'absolute', left: 16, top: 22 },
  shield: { position: 'absolute', right: 14, top: 14 },
  cat: { position: 'absolute', left: 0, bottom: 8 },
  rabbit: { position: 'absolute', right: 0, bottom: 6 },
  dog: {
    position: 'absolute',
    left: 59,
    top: 29,
    padding: 5,
    borderRadius: RADII.pill,
    backgroundColor: colors.page,
  },
}))
