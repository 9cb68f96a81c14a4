import type { ReactElement } from 'react'
import type { Pet } from '@/domain/pets/pet'
import { useEditDenial } from '@/hooks/use_access'
import { AddButton } from '../../components/add_button'
import { BadgedAvatar } from '../../components/badged_avatar'
import type { Action } from '../../components/button'
import { EmptyState } from '../../components/empty_state'
import type { IconStyle } from '../../components/icon_circle'
import { ReadOnlyNotice } from '../../components/read_only_notice'
import { CardList, type CardListProps } from '../../components/screen/card_list'

export interface PetTabProps {
  pet: Pet
}

interface EmptyContent {
  badge: IconStyle
  title: string
  message: string
  /** Defaults to the list's `addAction`, which then replaces the floating button. */
  action?: Action
}

interface PetRecordListProps<Item> extends PetTabProps, Omit<CardListProps<Item>, 'emptyState'> {
  addAction: Action
  empty: EmptyContent
}

/** The body of a Pet detail tab: its list, add button, empty state and read-only notice. */
export function PetRecordList<Item>({
  pet,
  addAction,
  empty,
  header,
  ...listProps
}: PetRecordListProps<Item>): ReactElement {
  const isReadOnly = useEditDenial(pet.id) !== undefined
  const hasItems = listProps.sections.some(({ items }) => items.length > 0)
  return (
    <>
      <CardList
        {...listProps}
        header={
          <>
            <ReadOnlyNotice petId={pet.id} />
            {header}
          </>
        }
        emptyState={
          <EmptyState
            artwork={<BadgedAvatar pet={pet} badge={empty.badge} />}
            title={empty.title}
            message={empty.message}
            action={empty.action ?? (isReadOnly ? undefined : addAction)}
          />
        }
      />
      {(hasItems || empty.action) && !isReadOnly && <AddButton {...addAction} />}
    </>
  )
}
