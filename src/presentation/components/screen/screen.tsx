import { useState, type ReactElement, type ReactNode, type Ref } from 'react'
import { ScrollView, useWindowDimensions, View } from 'react-native'
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { createStylesHook } from '@/hooks/use_theme'
import { SPACING } from '@/theme/geometry'
import { Header, type HeaderProps } from './header'

interface ScreenProps extends Partial<HeaderProps> {
  /** Stays above the keyboard and the home indicator. */
  footer?: ReactNode
  /** Pass false when `children` scroll by themselves, as a list does. */
  isScrollable?: boolean
  scrollRef?: Ref<KeyboardAwareScrollViewRef>
  children: ReactNode
}

/** Owns the header, the safe area, scrolling and the keyboard. Without `title` it has no header. */
export function Screen({
  title,
  footer,
  isScrollable = true,
  scrollRef,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  // At large text sizes the footer scrolls rather than cover the page.
  const maxFooterHeight = useWindowDimensions().height / 2
  const [footerHeight, setFooterHeight] = useState(0)
  return (
    <View style={styles.page}>
      {title ? <Header title={title} {...headerProps} /> : <View style={{ height: insets.top }} />}
      {isScrollable ? (
        <KeyboardAwareScrollView
          ref={scrollRef}
          // Lets a hardware keyboard scroll a page that has no controls.
          tabIndex={0}
          bottomOffset={footerHeight + SPACING.xl}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            !footer && { paddingBottom: insets.bottom + SPACING.lg },
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.page}>{children}</View>
      )}
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <ScrollView
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            keyboardShouldPersistTaps="always"
            alwaysBounceVertical={false}
            style={[styles.footer, { maxHeight: maxFooterHeight }]}
            contentContainerStyle={[
              styles.footerContent,
              { paddingBottom: insets.bottom + SPACING.md },
            ]}
          >
            {footer}
          </ScrollView>
        </KeyboardStickyView>
      )}
    </View>
  )
}

const useStyles = createStylesHook(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg },
  footerContent: { gap: SPACING.sm, paddingTop: SPACING.md, paddingHorizontal: SPACING.lg },
  footer: {
    flexGrow: 0,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
}))
