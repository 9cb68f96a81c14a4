import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import X from 'lucide-react-native/icons/x'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useDeviceSettings } from '@/hooks/use_device_settings'
import { useTheme } from '@/hooks/use_theme'
import { SPACING } from '@/theme/geometry'
import { MAX_FIXED_LAYOUT_FONT_SCALE } from '@/theme/typography'
import { SosButton } from '../../emergency/components/sos_button'
import { useRootNavigation } from '../../navigation/routes'
import { IconButton } from '../icon_button'
import { Row } from '../stack'
import { Text } from '../text'

export interface HeaderProps {
  /** An element replaces the default title text. */
  title: string | ReactElement
  /** Defaults to a back button. Pass null on a root tab. */
  leading?: ReactNode
  /** The pet whose emergency vet SOS calls. */
  petId?: string
  isEmergency?: boolean
}

export function Header({
  title,
  leading = <BackButton />,
  petId,
  isEmergency = false,
  children,
}: HeaderProps & { children?: ReactNode }): ReactElement {
  const { colors } = useTheme()
  const { top } = useSafeAreaInsets()
  const { hasAcceptedDisclaimer } = useDeviceSettings()
  return (
    <View style={{ paddingTop: top, backgroundColor: isEmergency ? colors.emergency : colors.bar }}>
      <Row style={styles.bar}>
        <Row style={[styles.side, styles.leading]}>{leading}</Row>
        {typeof title === 'string' ? <HeaderTitle>{title}</HeaderTitle> : title}
        <Row justify="flex-end" style={[styles.side, styles.trailing]}>
          {hasAcceptedDisclaimer && !isEmergency && <SosButton petId={petId} />}
        </Row>
      </Row>
      {children}
    </View>
  )
}

export function HeaderTitle({ children }: { children: string }): ReactElement {
  return (
    <Text
      role="heading"
      variant="title"
      color="onBar"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_FIXED_LAYOUT_FONT_SCALE}
    >
      {children}
    </Text>
  )
}

function BackButton(): ReactElement {
  const navigation = useRootNavigation()
  return (
    <IconButton
      icon={ChevronLeft}
      size={26}
      color="onBar"
      label="Back"
      onPress={navigation.goBack}
    />
  )
}

export function CloseButton(): ReactElement {
  const navigation = useRootNavigation()
  return <IconButton icon={X} size={24} color="onBar" label="Close" onPress={navigation.goBack} />
}

const styles = StyleSheet.create({
  bar: { height: 56 },
  // Equal sides centre a short title. For a long one, the leading side shrinks before the title.
  side: { flexGrow: 1, flexBasis: 100 },
  leading: { flexShrink: 10_000, minWidth: 52, paddingLeft: 6 },
  trailing: { paddingRight: SPACING.lg },
})
