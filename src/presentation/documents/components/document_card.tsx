import type { ReactElement } from 'react'
import { toCalendarDate } from '@/domain/calendar/calendar_date'
import { formatDate } from '@/domain/calendar/date_format'
import { describeDocument, type PetDocument } from '@/domain/documents/document'
import { useDisplayContext } from '@/hooks/use_display_context'
import { useVaultFileUri } from '@/hooks/use_vault_file'
import { SPACING } from '@/theme/geometry'
import { Card } from '../../components/card'
import { Chevron } from '../../components/list_row'
import { Column, Row } from '../../components/stack'
import { Text } from '../../components/text'
import { Touchable } from '../../components/touchable'
import { getRecordDestination } from '../../navigation/destinations'
import { useRootNavigation } from '../../navigation/routes'
import { DocumentThumbnail } from './thumbnail'

interface DocumentCardProps {
  document: PetDocument
  /** The line of the document's text that matched a search. */
  matchingLine?: string
}

export function DocumentCard({ document, matchingLine }: DocumentCardProps): ReactElement {
  const navigation = useRootNavigation()
  const { locale } = useDisplayContext()
  const isDownloaded = useVaultFileUri(document.filePath) !== undefined
  const addedOn = formatDate(toCalendarDate(document.createdAt), locale)
  return (
    <Touchable onPress={() => navigation.navigate(...getRecordDestination(document))}>
      <Card style={{ padding: SPACING.md }}>
        <Row gap="md">
          <DocumentThumbnail document={document} />
          <Column isFlexible>
            <Text variant="rowTitle" numberOfLines={2}>
              {document.title}
            </Text>
            <Text variant="caption">{describeDocument(document)}</Text>
            {matchingLine ? (
              <Text variant="label" tone="document" numberOfLines={2}>
                “{matchingLine}”
              </Text>
            ) : (
              <Text variant="caption">
                {isDownloaded ? `Added ${addedOn}` : 'Not downloaded yet'}
              </Text>
            )}
          </Column>
          <Chevron />
        </Row>
      </Card>
    </Touchable>
  )
}
