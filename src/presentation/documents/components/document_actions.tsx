import Pencil from 'lucide-react-native/icons/pencil'
import Share from 'lucide-react-native/icons/share'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { toCalendarDate } from '@/domain/calendar/calendar_date'
import { formatDate } from '@/domain/calendar/date_format'
import { joinDetails } from '@/domain/common/text'
import { describeDocument, type PetDocument } from '@/domain/documents/document'
import { useServices } from '@/hooks/app_context'
import { useEditDenial, useTier } from '@/hooks/use_access'
import { useDisplayContext } from '@/hooks/use_display_context'
import { usePetRecords } from '@/hooks/use_vault'
import { Button } from '../../components/button'
import { DeleteButton } from '../../components/delete_button'
import { useBusyTask } from '../../components/feedback/use_busy_task'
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
  const { isBusy, runTask } = useBusyTask("Couldn't share this document. Please try again.")
  const tier = useTier()
  const isPetEditable = useEditDenial(petId) === undefined
  const addedOn = formatDate(toCalendarDate(document.createdAt), useDisplayContext().locale)
  const vaccineNames = usePetRecords(petId, 'vaccine')
    .filter(({ sourceDocId }) => sourceDocId === id)
    .map(({ name }) => name)
    .join(', ')

  return (
    <>
      <Text variant="caption" align="center" numberOfLines={2}>
        {joinDetails([
          describeDocument(document),
          vaccineNames ? `Attached to ${vaccineNames}` : `Added ${addedOn}`,
        ])}
      </Text>
      <Row canWrap gap="sm">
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
          isBusy={isBusy}
          isDisabled={!isDownloaded}
          onPress={() => runTask(() => documents.shareDocument(document))}
          style={styles.button}
        />
      </Row>
      {/* The free tier cannot open the form, which is where Delete normally is. */}
      {isPetEditable && tier === 'free' && <DeleteButton {...getDocumentDeletion(document)} />}
    </>
  )
}

const styles = StyleSheet.create({ button: { flexGrow: 1, minWidth: '45%' } })
