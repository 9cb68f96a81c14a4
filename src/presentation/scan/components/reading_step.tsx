import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { isStagedImage } from '@/domain/documents/staged_file'
import type { Staging } from '@/hooks/use_staging_area'
import { useTheme } from '@/hooks/use_theme'
import { SPACING } from '@/theme/geometry'
import { Button } from '../../components/button'
import { useDiscardGuard } from '../../components/form/use_discard_guard'
import { Meter } from '../../components/meter'
import { CloseButton } from '../../components/screen/header'
import { Screen } from '../../components/screen/screen'
import { Spinner } from '../../components/spinner'
import { Column, Row } from '../../components/stack'
import { Text } from '../../components/text'
import { PhotoThumbnail } from '../../documents/components/thumbnail'
import { FrameCorners } from './frame_corners'

const PAGE_WIDTH = 156

interface ReadingStepProps {
  petId: string | undefined
  staging: Staging
  readPageCount: number
  /** Such photos exist nowhere else, so leaving asks first. */
  isFromCamera: boolean
  onCancel(): void
}

export function ReadingStep({
  petId,
  staging,
  readPageCount,
  isFromCamera,
  onCancel,
}: ReadingStepProps): ReactElement {
  const { colors } = useTheme()
  const { discardDialog } = useDiscardGuard(isFromCamera)
  const pages = staging.files.filter(isStagedImage)
  const currentPage = pages[readPageCount]
  const isReading = staging.pendingCount === 0 && currentPage !== undefined

  return (
    <Screen
      title="Scan"
      leading={<CloseButton />}
      petId={petId}
      footer={<Button variant="tinted" label="Cancel" onPress={onCancel} />}
    >
      <Column gap="lg" align="center" justify="center" style={styles.content}>
        <Column style={styles.frame}>
          <FrameCorners color={colors.accent} />
          {currentPage && <PhotoThumbnail uri={currentPage.uri} width={PAGE_WIDTH} />}
        </Column>
        <Row gap="sm">
          <Spinner />
          <Text role="heading" aria-live="polite" variant="title">
            {isReading
              ? `Reading page ${readPageCount + 1} of ${pages.length}`
              : 'Preparing your photos'}
          </Text>
        </Row>
        {pages.length > 1 && <Meter fraction={readPageCount / pages.length} />}
        <Text color="muted" align="center">
          This happens on your phone.
        </Text>
      </Column>
      {discardDialog}
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.xl },
  frame: { width: PAGE_WIDTH + 2 * SPACING.md, minHeight: 224, padding: SPACING.md },
})
