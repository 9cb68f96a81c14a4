import Phone from 'lucide-react-native/icons/phone'
import type { ReactElement } from 'react'
import { formatPhoneNumber } from '@/domain/contacts/phone_number'
import type { Vet } from '@/domain/contacts/vet'
import { useDisplayContext } from '@/hooks/use_display_context'
import { RowCard } from '../../components/card'
import { IconButton } from '../../components/icon_button'
import { IconCircle } from '../../components/icon_circle'
import { ListRow } from '../../components/list_row'
import { RECORD_ICONS } from '../../components/record_icons'
import { Section } from '../../components/section'
import { useCallVet } from '../use_call_vet'

export function VetCallList({
  title,
  vets,
}: {
  title: string
  vets: readonly Vet[]
}): ReactElement | null {
  const { regionCode } = useDisplayContext()
  const callVet = useCallVet()
  if (vets.length === 0) return null
  return (
    <Section title={title}>
      <RowCard>
        {vets.map((vet) => (
          <ListRow
            key={vet.id}
            leading={<IconCircle {...RECORD_ICONS.visit} />}
            title={vet.name}
            subtitle={vet.clinic ?? formatPhoneNumber(vet.phone, regionCode)}
            trailing={
              <IconButton icon={Phone} label={`Call ${vet.name}`} onPress={() => callVet(vet)} />
            }
          />
        ))}
      </RowCard>
    </Section>
  )
}
