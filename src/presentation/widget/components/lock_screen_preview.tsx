import PawPrint from 'lucide-react-native/icons/paw-print'
import type { ReactElement } from 'react'
import { summarizeWidget, type WidgetContent } from '@/domain/widget/widget_content'
import { createStylesHook, useTheme } from '@/hooks/use_theme'
import { RADII, SPACING } from '@/theme/geometry'
import { Column, Row } from '../../components/stack'
import { PreviewText } from './preview_parts'

const HEIGHT = 76

export function LockScreenPreview({ content }: { content: WidgetContent }): ReactElement {
  const styles = useStyles()
  const { target, details } = summarizeWidget(content)
  const count = content.type === 'list' && content.urgentCount
  return (
    <Row gap="md">
      <Column justify="center" style={[styles.accessory, styles.rectangular]}>
        <PreviewText color="onBar" weight="semibold">
          {target.title}
        </PreviewText>
        {details.map((detail, index) => (
          <PreviewText key={index} variant="caption" color="onBar">
            {detail}
          </PreviewText>
        ))}
      </Column>
      <Column align="center" justify="center" style={[styles.accessory, styles.circular]}>
        <PawPrint size={22} color={useTheme().colors.onBar} />
        {count && (
          <PreviewText variant="rowTitle" color="onBar">
            {count.title}
          </PreviewText>
        )}
      </Column>
    </Row>
  )
}

const useStyles = createStylesHook(({ colors }) => ({
  accessory: { height: HEIGHT, backgroundColor: colors.barControl },
  rectangular: { width: 164, paddingHorizontal: SPACING.md, borderRadius: RADII.card },
  circular: { width: HEIGHT, borderRadius: RADII.pill },
}))
