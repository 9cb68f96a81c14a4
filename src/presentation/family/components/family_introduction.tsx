import UserRound from 'lucide-react-native/icons/user-round'
import UsersRound from 'lucide-react-native/icons/users-round'
import type { ComponentProps, ReactElement } from 'react'
import { useTier } from '@/hooks/use_access'
import { EmptyState } from '../../components/empty_state'
import { LockedState } from '../../paywall/components/locked_state'
import { CloudArtwork } from '../../sync/components/cloud_artwork'

const INTRODUCTION = {
  artwork: (
    <CloudArtwork
      left={{ icon: UserRound, tone: 'weight' }}
      right={{ icon: UsersRound, tone: 'vaccine' }}
    />
  ),
  title: 'Look after them together',
  message: 'Your family sees the same pets, gets the same reminders and can call your vet.',
}

type FamilyIntroductionProps = Partial<ComponentProps<typeof EmptyState>>

/** Fills the screen while there is no family. On the free tier, an `action` leads to the paywall. */
export function FamilyIntroduction(props: FamilyIntroductionProps): ReactElement {
  const isLocked = useTier() === 'free' && props.action !== undefined
  return isLocked ? <LockedState {...INTRODUCTION} /> : <EmptyState {...INTRODUCTION} {...props} />
}
