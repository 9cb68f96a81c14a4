import type { ReactElement } from 'react'
import {
  DOCUMENT_TAG_LABELS,
  documentSchema,
  type DocumentDetails,
} from '@/domain/documents/document'
import { useServices } from '@/hooks/app_context'
import { useStagingArea } from '@/hooks/use_staging_area'
import { useInitialRecord } from '@/hooks/use_vault'
import { Card } from '../../components/card'
import { toOptions } from '../../components/chip_group'
import { ChoiceField } from '../../components/form/choice_field'
import { FormScreen } from '../../components/form/form_screen'
import { PetCaption } from '../../components/form/pet_caption'
import { TextField } from '../../components/form/text_field'
import type { PageProps } from '../../navigation/routes'
import { FilesField } from '../components/files_field'
import { getDocumentDeletion } from '../document_deletion'
import { getFileErrorMessage } from '../rejection_messages'

const TAG_OPTIONS = toOptions(DOCUMENT_TAG_LABELS)

export function DocumentFormPage({ route }: PageProps<'DocumentForm'>): ReactElement {
  const { petId, recordId } = route.params
  const { documents } = useServices()
  const staging = useStagingArea()
  const document = useInitialRecord('document', recordId)

  async function saveDocument({ title, tag }: DocumentDetails): Promise<void> {
    if (document) await documents.updateDetails(document.id, { title, tag })
    else await documents.addDocument({ petId, title, tag }, staging.area)
  }

  return (
    <FormScreen
      title={document ? 'Edit document' : 'Add document'}
      saveLabel="Save document"
      petId={petId}
      initialValues={{ title: document?.title ?? '', tag: document?.tag ?? 'other' }}
      schema={documentSchema}
      onSave={saveDocument}
      describeError={getFileErrorMessage}
      deletion={document && getDocumentDeletion(document)}
    >
      <PetCaption petId={petId} />
      {!document && (
        <Card>
          <FilesField staging={staging} />
        </Card>
      )}
      <Card>
        <TextField name="title" label="Title" autoCapitalize="sentences" />
        <ChoiceField name="tag" label="Tag" options={TAG_OPTIONS} />
      </Card>
    </FormScreen>
  )
}
