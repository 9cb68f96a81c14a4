import type { ReactElement } from 'react'
import PdfRendererView from 'react-native-pdf-renderer'
import type { PdfViewProps } from '@/ports/documents/document_ports'

export function NativePdfView({ uri, backgroundColor, onError }: PdfViewProps): ReactElement {
  return <PdfRendererView source={uri} style={{ backgroundColor }} onError={onError} />
}
