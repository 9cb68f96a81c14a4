import Check from 'lucide-react-native/icons/check'
import Heart from 'lucide-react-native/icons/heart'
import Lock from 'lucide-react-native/icons/lock'
import type { ReactElement } from 'react'
import { formatDate } from '@/domain/calendar/date_format'
import { joinDetails } from '@/domain/common/text'
import type { Pet } from '@/domain/pets/pet'
import { describeBreed, formatAge } from '@/domain/pets/pet_description'
import { useEditDenial } from '@/hooks/use_access'
import { useDisplayContext } from '@/hooks/use_display_context'
import { useLatestWeightText } from '@/hooks/use_latest_weight'
import { useReminders } from '@/hooks/use_reminders'
import { Badge } from '../../components/badge'
import { Card, Divider } from '../../components/card'
import { IconCircle } from '../../components/icon_circle'
import { Chevron } from '../../components/list_row'
import { PetAvatar } from '../../components/pet_avatar'
import { REMINDER_ICONS } from '../../components/record_icons'
import { Column, Row } from '../../components/stack'
import { Text } from '../../components/text'
import { Touchable } from '../../components/touchable'
import { useRootNavigation } from '../../navigation/routes'
import { DueBadge } from '../../reminders/components/due_badge'

const STATUS_ICON_SIZE = 30
const LONG_NAME_LENGTH = 16

export function PetCard({ pet }: { pet: Pet }): ReactElement {
  const navigation = useRootNavigation()
  const { today } = useDisplayContext()
  const weight = useLatestWeightText(pet.id)
  const isReadOnly = useEditDenial(pet.id) === 'readOnlyPet'
  const hasLongName = pet.name.length > LONG_NAME_LENGTH
  return (
    <Touchable onPress={() => navigation.navigate('PetDetail', { petId: pet.id })}>
      <Card>
        <Row gap="md">
          <PetAvatar pet={pet} size={hasLongName ? 48 : 60} />
          <Column isFlexible align="flex-start">
            <Text variant={hasLongName ? 'rowTitle' : 'title'} weight="semibold">
              {pet.name}
            </Text>
            <Text variant="caption">
              {joinDetails([describeBreed(pet), formatAge(pet, today), weight])}
            </Text>
            {isReadOnly && <Badge icon={Lock} tone="neutral" label="Read-only" />}
          </Column>
          <Chevron />
        </Row>
        <Divider />
        <PetStatus pet={pet} />
      </Card>
    </Touchable>
  )
}

function PetStatus({ pet }: { pet: Pet }): ReactElement {
  const { locale } = useDisplayContext()
  const reminder = useReminders().find(({ petId }) => petId === pet.id)
  if (!reminder) {
    return (
      <Row gap="sm">
        <IconCircle
          icon={pet.deceasedOn ? Heart : Check}
          tone={pet.deceasedOn ? 'neutral' : 'success'}
          size={STATUS_ICON_SIZE}
        />
        <Text color="muted">
          {pet.deceasedOn ? `Passed away ${formatDate(pet.deceasedOn, locale)}` : 'Nothing due'}
        </Text>
      </Row>
    )
  }
  return (
    <Row gap="sm">
      <IconCircle {...REMINDER_ICONS[reminder.kind]} size={STATUS_ICON_SIZE} />
      <Row isFlexible canWrap gap="xs" justify="space-between">
        <Text>{reminder.title}</Text>
        <DueBadge dueOn={reminder.dueOn} />
      </Row>
    </Row>
  )
}
