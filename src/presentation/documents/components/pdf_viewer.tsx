import FileX from 'lucide-react-native/icons/file-x'
import { useCallback, useState, type ReactElement } from 'react'
import { usePorts } from '@/hooks/app_context'
import { useAsyncValue } from '@/hooks/use_async_value'
import { useTheme } from '@/hooks/use_theme'
import { EmptyState } from '../../components/empty_state'
import { IconArtwork } from '../../components/icon_artwork'
import { Spinner } from '../../components/spinner'

export function PdfViewer({ uri }: { uri: string }): ReactElement {
  const { PdfView, pdfInspector } = usePorts()
  const { colors } = useTheme()
  const [hasViewFailed, setHasViewFailed] = useState(false)
  // A PDF from sync or a backup has not been inspected on this device.
  const pageCount = useAsyncValue(
    useCallback(() => pdfInspector.countPages(uri), [pdfInspector, uri]),
  )

  if (pageCount.status === 'loading') {
    return <Spinner label="Opening" style={{ flex: 1 }} />
  }
  if (pageCount.status === 'failed' || pageCount.value === 'locked' || hasViewFailed) {
    return (
      <EmptyState
        artwork={<IconArtwork icon={FileX} tone="warning" />}
        title="Couldn't show this PDF"
        message="Share it to open it in another app."
      />
    )
  }
  return <PdfView uri={uri} backgroundColor={colors.tint} onError={() => setHasViewFailed(true)} />
}
