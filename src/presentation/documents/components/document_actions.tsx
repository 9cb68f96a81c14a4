import Pencil from 'lucide-react-native/icons/pencil'
import Share from 'lucide-react-native/icons/share'
import { useState, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { joinDetails } from '@/domain/common/text'
import { describeDocument, type PetDocument } from '@/domain/documents/document'
import { useServices } from '@/hooks/app_context'
import { useEditDenial, useTier } from '@/hooks/use_access'
import { usePetRecords } from '@/hooks/use_vault'
import { Button } from '../../components/button'
import { DeleteButton } from '../../components/delete_button'
import { useRunTask } from '../../components/feedback/use_run_task'
import { Row } from '../../components/stack'
import { Text } from '../../components/text'
import { useRootNavigation } from '../../navigation/routes'
import { getDocumentDeletion } from '../document_deletion'

interface DocumentActionsProps {
  document: PetDocument
  isDownloaded: boolean
}

export function DocumentActions({ document, isDownloaded }: DocumentActionsProps): ReactElement {
  const { id, petId } = document
  const { documents } = useServices()
  const navigation = useRootNavigation()
  const runTask = useRunTask()
  const tier = useTier()
  const isPetEditable = useEditDenial(petId) === undefined
  const [isSharing, setIsSharing] = useState(false)
  const vaccineNames = usePetRecords(petId, 'vaccine')
    .filter(({ sourceDocId }) => sourceDocId === id)
    .map(({ name }) => name)
    .join(', ')

  function shareDocument(): void {
    setIsSharing(true)
    runTask(
      () => documents.shareDocument(document).finally(() => setIsSharing(false)),
      "Couldn't share this document. Please try again.",
    )
  }

  return (
    <>
      <Text variant="caption" align="center" numberOfLines={2}>
        {joinDetails([describeDocument(document), vaccineNames && `Attached to ${vaccineNames}`])}
      </Text>
      <Row gap="sm">
        {isPetEditable && tier === 'paid' && (
          <Button
            variant="tinted"
            icon={Pencil}
            label="Edit"
            onPress={() => navigation.navigate('DocumentForm', { petId, recordId: id })}
            style={styles.button}
          />
        )}
        <Button
          icon={Share}
          label="Share"
          isBusy={isSharing}
          isDisabled={!isDownloaded}
          onPress={shareDocument}
          style={styles.button}
        />
      </Row>
      {/* The free tier cannot open the form, which is where Delete normally is. */}
      {isPetEditable && tier === 'free' && (
        <DeleteButton {...getDocumentDeletion(document)} onDeleted={() => undefined} />
      )}
    </>
  )
}

const styles = StyleSheet.create({ button: { flex: 1 } })
