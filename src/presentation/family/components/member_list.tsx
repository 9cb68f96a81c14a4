import Crown from 'lucide-react-native/icons/crown'
import UserRound from 'lucide-react-native/icons/user-round'
import type { ReactElement, ReactNode } from 'react'
import { toCalendarDate } from '@/domain/calendar/calendar_date'
import { formatCompactDate } from '@/domain/calendar/date_format'
import { joinDetails } from '@/domain/common/text'
import type { Member } from '@/domain/family/member'
import { getMembers } from '@/domain/family/membership'
import { useDisplayContext } from '@/hooks/use_display_context'
import { useVault } from '@/hooks/use_vault'
import { RowCard } from '../../components/card'
import { IconCircle, type IconStyle } from '../../components/icon_circle'
import { ListRow } from '../../components/list_row'
import { Section } from '../../components/section'

const ROLE_ICONS: Record<Member['role'], IconStyle> = {
  owner: { icon: Crown, tone: 'document' },
  member: { icon: UserRound, tone: 'weight' },
}

interface MemberListProps {
  ownMemberId: string
  renderAction?(member: Member): ReactNode
}

export function MemberList({ ownMemberId, renderAction }: MemberListProps): ReactElement | null {
  const members = useVault(getMembers)
  const { today, locale } = useDisplayContext()
  if (members.length === 0) return null

  function describeMember({ id, role, joinedAt }: Member): string {
    const joinedOn = formatCompactDate(toCalendarDate(joinedAt), today, locale)
    return joinDetails([
      id === ownMemberId && 'You',
      role === 'owner' ? 'Owner' : `Joined ${joinedOn}`,
    ])
  }

  return (
    <Section title="Members">
      <RowCard>
        {members.map((member) => (
          <ListRow
            key={member.id}
            leading={<IconCircle {...ROLE_ICONS[member.role]} />}
            title={member.displayLabel}
            subtitle={describeMember(member)}
            trailing={member.id !== ownMemberId && renderAction?.(member)}
          />
        ))}
      </RowCard>
    </Section>
  )
}
