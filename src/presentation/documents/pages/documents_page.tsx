import Lock from 'lucide-react-native/icons/lock'
import Plus from 'lucide-react-native/icons/plus'
import Search from 'lucide-react-native/icons/search'
import { useMemo, useState, type ReactElement } from 'react'
import { sortNewestFirst } from '@/domain/documents/document'
import {
  filterDocuments,
  findMatchingLine,
  type DocumentFilter,
} from '@/domain/documents/document_search'
import { useEditDenial, useTier } from '@/hooks/use_access'
import { useDocumentTexts } from '@/hooks/use_document_texts'
import { usePetRecords } from '@/hooks/use_vault'
import { BadgedAvatar } from '../../components/badged_avatar'
import { Button, type Action } from '../../components/button'
import { EmptyState } from '../../components/empty_state'
import { Notice } from '../../components/notice'
import { ReadOnlyNotice } from '../../components/read_only_notice'
import { RECORD_ICONS } from '../../components/record_icons'
import { CardList } from '../../components/screen/card_list'
import { Spinner } from '../../components/spinner'
import { useRootNavigation } from '../../navigation/routes'
import { LockedState } from '../../paywall/components/locked_state'
import type { PetTabProps } from '../../pets/components/pet_record_list'
import { DocumentCard } from '../components/document_card'
import { DocumentFilters } from '../components/document_filters'

const NO_FILTER: DocumentFilter = { tag: 'all', query: '' }

export function DocumentsPage({ pet }: PetTabProps): ReactElement {
  const documents = usePetRecords(pet.id, 'document')
  const [filter, setFilter] = useState(NO_FILTER)
  const { status, textsById } = useDocumentTexts(documents, filter.query !== '')
  const sections = useMemo(() => {
    const items = sortNewestFirst(filterDocuments(documents, filter, textsById))
    return [{ layout: 'cards' as const, items }]
  }, [documents, filter, textsById])

  function renderEmptyState(): ReactElement {
    if (documents.length === 0) return <NoDocuments pet={pet} />
    if (status === 'loading') return <Spinner label="Searching" />
    return (
      <EmptyState
        artwork={<BadgedAvatar pet={pet} badge={{ icon: Search, tone: 'info' }} />}
        title="No matching documents"
        message="Search covers titles and the text in photos, but not the text in PDFs."
        action={{ label: 'Show all documents', onPress: () => setFilter(NO_FILTER) }}
      />
    )
  }

  return (
    <CardList
      header={
        documents.length > 0 && (
          <>
            <AddControl pet={pet} />
            <DocumentFilters documents={documents} filter={filter} onChange={setFilter} />
            {status === 'failed' && (
              <Notice
                tone="warning"
                message="Couldn't search inside documents, only their titles."
              />
            )}
          </>
        )
      }
      sections={sections}
      getKey={({ id }) => id}
      renderItem={(document) => {
        const text = textsById.get(document.id)?.original
        const matchingLine = text && findMatchingLine(text, document.title, filter.query)
        return <DocumentCard document={document} matchingLine={matchingLine} />
      }}
      emptyState={renderEmptyState()}
    />
  )
}

function useAddAction(petId: string): Action | undefined {
  const navigation = useRootNavigation()
  const isReadOnly = useEditDenial(petId) !== undefined
  if (isReadOnly) return undefined
  return { label: 'Add document', onPress: () => navigation.navigate('DocumentForm', { petId }) }
}

/** The add button, or the reason why there is none. */
function AddControl({ pet }: PetTabProps): ReactElement {
  const navigation = useRootNavigation()
  const tier = useTier()
  const addAction = useAddAction(pet.id)
  if (!addAction) return <ReadOnlyNotice petId={pet.id} />
  if (tier === 'paid') return <Button variant="dashed" icon={Plus} {...addAction} />
  return (
    <Notice
      tone="neutral"
      icon={Lock}
      title="Your documents are still yours"
      message="You can view and share them. Adding and editing need Tailkeep Plus."
      actions={[{ label: 'Get Plus', onPress: () => navigation.navigate('Paywall') }]}
    />
  )
}

function NoDocuments({ pet }: PetTabProps): ReactElement {
  const tier = useTier()
  const addAction = useAddAction(pet.id)
  const content = {
    artwork: <BadgedAvatar pet={pet} badge={RECORD_ICONS.document} />,
    message: 'Keep certificates, lab results and policies ready to show or send.',
  }
  if (tier === 'free') return <LockedState {...content} title="Every paper in one place" />
  return <EmptyState {...content} title="No documents yet" action={addAction} />
}
