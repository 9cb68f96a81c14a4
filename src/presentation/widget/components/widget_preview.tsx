import type { ReactElement } from 'react'
import { View } from 'react-native'
import type { WidgetContent } from '@/domain/widget/widget_content'
import { createStylesHook } from '@/hooks/use_theme'
import { RADII, SPACING } from '@/theme/geometry'
import { CompactPreview, WidePreview } from './home_screen_previews'
import { LockScreenPreview } from './lock_screen_preview'

const PREVIEWS = { wide: WidePreview, compact: CompactPreview, lockScreen: LockScreenPreview }

export type PreviewSize = keyof typeof PREVIEWS

interface WidgetPreviewProps {
  content: WidgetContent
  size: PreviewSize
}

/** A picture of the widget on a wallpaper. The real layouts are in `src/widgets`. */
export function WidgetPreview({ content, size }: WidgetPreviewProps): ReactElement {
  const Preview = PREVIEWS[size]
  const targets = content.type === 'list' ? content.rows : [content]
  const summary = targets.map(({ accessibilityLabel }) => accessibilityLabel).join('. ')
  return (
    <View
      accessible
      role="img"
      aria-label={`Widget preview: ${summary}`}
      style={useStyles().wallpaper}
    >
      <Preview content={content} />
    </View>
  )
}

const useStyles = createStylesHook(({ colors, isDark }) => ({
  wallpaper: {
    height: 220,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.md,
    borderRadius: RADII.sheet,
    backgroundColor: isDark ? colors.bar : colors.accent,
  },
}))
