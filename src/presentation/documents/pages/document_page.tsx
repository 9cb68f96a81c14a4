import { useIsFocused } from '@react-navigation/native'
import CloudDownload from 'lucide-react-native/icons/cloud-download'
import { useEffect, type ReactElement } from 'react'
import { PDF_MIME, type PetDocument } from '@/domain/documents/document'
import { useDocumentUris } from '@/hooks/use_document_uris'
import { usePetRecords } from '@/hooks/use_vault'
import { EmptyState } from '../../components/empty_state'
import { IconArtwork } from '../../components/icon_artwork'
import { Screen } from '../../components/screen/screen'
import type { PageProps } from '../../navigation/routes'
import { DocumentActions } from '../components/document_actions'
import { PdfViewer } from '../components/pdf_viewer'
import { PhotoViewer } from '../components/photo_viewer'

export function DocumentPage({ navigation, route }: PageProps<'Document'>): ReactElement | null {
  const { petId, recordId } = route.params
  const document = usePetRecords(petId, 'document').find(({ id }) => id === recordId)
  const isFocused = useIsFocused()

  // The document can be deleted here, in its form or on another device.
  useEffect(() => {
    if (!document && isFocused) navigation.goBack()
  }, [document, isFocused, navigation])

  return document ? <DocumentScreen document={document} /> : null
}

function DocumentScreen({ document }: { document: PetDocument }): ReactElement {
  const uris = useDocumentUris(document)
  const [firstUri] = uris
  const isDownloaded = firstUri !== undefined
  return (
    <Screen
      title={document.title}
      petId={document.petId}
      isScrollable={!isDownloaded}
      footer={<DocumentActions document={document} isDownloaded={isDownloaded} />}
    >
      {isDownloaded && document.mime === PDF_MIME && <PdfViewer uri={firstUri} />}
      {isDownloaded && document.mime !== PDF_MIME && <PhotoViewer uris={uris} />}
      {!isDownloaded && (
        <EmptyState
          artwork={<IconArtwork icon={CloudDownload} tone="info" />}
          title="Not downloaded yet"
          message="This document will open here once your cloud has synced it to this phone."
        />
      )}
    </Screen>
  )
}
