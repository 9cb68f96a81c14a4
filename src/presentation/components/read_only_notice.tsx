import Lock from 'lucide-react-native/icons/lock'
import type { ReactElement } from 'react'
import { useEditDenial } from '@/hooks/use_access'
import { useRootNavigation } from '../navigation/routes'
import { DENIAL_MESSAGES } from './feedback/error_messages'
import { Notice } from './notice'

/** Explains why the records of `petId` cannot be edited. Renders nothing when they can. */
export function ReadOnlyNotice({ petId }: { petId?: string }): ReactElement | null {
  const navigation = useRootNavigation()
  const denial = useEditDenial(petId)
  if (!denial) return null

  const actions =
    denial === 'readOnlyPet'
      ? [{ label: 'Edit with Plus', onPress: () => navigation.navigate('Paywall') }]
      : []
  return (
    <Notice
      tone="neutral"
      icon={Lock}
      title="Read-only"
      message={DENIAL_MESSAGES[denial]}
      actions={actions}
    />
  )
}
