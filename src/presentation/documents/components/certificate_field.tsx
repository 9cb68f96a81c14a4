import FolderOpen from 'lucide-react-native/icons/folder-open'
import Lock from 'lucide-react-native/icons/lock'
import Paperclip from 'lucide-react-native/icons/paperclip'
import { useState, type ReactElement } from 'react'
import { describeDocument, sortNewestFirst, type PetDocument } from '@/domain/documents/document'
import { useTier } from '@/hooks/use_access'
import type { Staging } from '@/hooks/use_staging_area'
import { usePetRecords } from '@/hooks/use_vault'
import { Button } from '../../components/button'
import { FieldFrame } from '../../components/form/field_frame'
import { useFormField } from '../../components/form/use_form_field'
import { OptionSheet } from '../../components/overlays/option_sheet'
import { getRecordDestination } from '../../navigation/destinations'
import { useRootNavigation } from '../../navigation/routes'
import { useFileSources, type FileSource } from '../use_file_sources'
import { useTrackStagedFiles } from '../use_track_staged_files'
import { AttachmentRow } from './attachment_row'
import { SourceSheet } from './source_sheet'
import { StagedFiles } from './staged_files'
import { DocumentThumbnail } from './thumbnail'

interface CertificateFieldProps {
  petId: string
  staging: Staging
}

/** Links a stored document through the form's `sourceDocId`, or collects a new one in `staging`. */
export function CertificateField({ petId, staging }: CertificateFieldProps): ReactElement | null {
  const navigation = useRootNavigation()
  const { value, isReadOnly, setValue } = useFormField<string>('sourceDocId')
  const { camera, library, file, errorMessage } = useFileSources(staging)
  const documents = usePetRecords(petId, 'document')
  const document = documents.find(({ id }) => id === value)
  useTrackStagedFiles(staging)

  if (document) {
    return (
      <FieldFrame label="Certificate">
        <AttachmentRow
          thumbnail={<DocumentThumbnail document={document} />}
          title={document.title}
          subtitle={describeDocument(document)}
          onOpen={() => navigation.navigate(...getRecordDestination(document))}
          onRemove={isReadOnly ? undefined : () => setValue('')}
        />
      </FieldFrame>
    )
  }
  if (isReadOnly) return null
  return (
    <FieldFrame label="Certificate (optional)" error={errorMessage}>
      {staging.isEmpty ? (
        <AttachButton sources={[camera, library, file]} documents={documents} onSelect={setValue} />
      ) : (
        <StagedFiles staging={staging} pageSources={[camera, library]} />
      )}
    </FieldFrame>
  )
}

interface AttachButtonProps {
  sources: readonly FileSource[]
  documents: readonly PetDocument[]
  onSelect(documentId: string): void
}

function AttachButton({ sources, documents, onSelect }: AttachButtonProps): ReactElement {
  const navigation = useRootNavigation()
  const isLocked = useTier() === 'free'
  const [openSheet, setOpenSheet] = useState<'sources' | 'documents'>()
  const closeSheet = (): void => setOpenSheet(undefined)
  const storedSource: FileSource = {
    label: 'Choose from Docs',
    icon: FolderOpen,
    tone: 'medication',
    onPress: () => setOpenSheet('documents'),
  }

  return (
    <>
      <Button
        variant="dashed"
        icon={isLocked ? Lock : Paperclip}
        label={isLocked ? 'Attach with Plus' : 'Attach certificate'}
        onPress={() => (isLocked ? navigation.navigate('Paywall') : setOpenSheet('sources'))}
      />
      {openSheet === 'sources' && (
        <SourceSheet
          title="Attach certificate"
          sources={documents.length > 0 ? [...sources, storedSource] : sources}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'documents' && (
        <OptionSheet
          title="Choose from Docs"
          options={sortNewestFirst(documents).map((document) => ({
            label: document.title,
            description: describeDocument(document),
            onPress: () => onSelect(document.id),
          }))}
          onClose={closeSheet}
        />
      )}
    </>
  )
}
