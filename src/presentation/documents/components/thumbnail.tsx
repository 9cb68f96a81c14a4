import { Image } from 'expo-image'
import CloudDownload from 'lucide-react-native/icons/cloud-download'
import FileText from 'lucide-react-native/icons/file-text'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { PDF_MIME, type PetDocument } from '@/domain/documents/document'
import { createStylesHook, useTheme } from '@/hooks/use_theme'
import { useVaultFileUri } from '@/hooks/use_vault_file'
import type { Tone } from '@/theme/colors'
import { Text } from '../../components/text'

const DEFAULT_WIDTH = 52
export const THUMBNAIL_ASPECT_RATIO = 0.78

export function PhotoThumbnail({ uri, width }: { uri: string; width?: number }): ReactElement {
  return (
    <ThumbnailFrame tone="neutral" width={width}>
      <Image
        testID="thumbnail"
        alt=""
        source={{ uri }}
        recyclingKey={uri}
        cachePolicy="memory"
        contentPosition="top"
        enforceEarlyResizing
        style={StyleSheet.absoluteFill}
      />
    </ThumbnailFrame>
  )
}

export function DocumentThumbnail({ document }: { document: PetDocument }): ReactElement {
  const { tones } = useTheme()
  const uri = useVaultFileUri(document.filePath)
  if (uri) return document.mime === PDF_MIME ? <PdfThumbnail /> : <PhotoThumbnail uri={uri} />
  return (
    <ThumbnailFrame tone="neutral">
      <CloudDownload size={22} color={tones.neutral.foreground} />
    </ThumbnailFrame>
  )
}

export function PdfThumbnail(): ReactElement {
  const { tones } = useTheme()
  return (
    <ThumbnailFrame tone="document">
      <FileText size={22} color={tones.document.foreground} />
      <Text variant="badge" tone="document" allowFontScaling={false}>
        PDF
      </Text>
    </ThumbnailFrame>
  )
}

interface ThumbnailFrameProps {
  tone: Tone
  width?: number
  children: ReactNode
}

function ThumbnailFrame({
  tone,
  width = DEFAULT_WIDTH,
  children,
}: ThumbnailFrameProps): ReactElement {
  const styles = useStyles()
  const backgroundColor = useTheme().tones[tone].background
  return (
    <View aria-hidden style={[styles.frame, { width, backgroundColor }]}>
      {children}
    </View>
  )
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: {
    aspectRatio: THUMBNAIL_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: 8,
  },
}))
