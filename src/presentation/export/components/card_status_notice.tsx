import Check from 'lucide-react-native/icons/check'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import type { ComponentProps, ReactElement } from 'react'
import type { CardStatus } from '@/domain/wallet/card_status'
import { useWalletCardStatus } from '@/hooks/use_exports'
import { Notice } from '../../components/notice'

const NOTICES: Partial<Record<CardStatus, ComponentProps<typeof Notice>>> = {
  needsConnection: {
    tone: 'warning',
    icon: WifiOff,
    title: 'Needs connection',
    message: "We'll add the card when you're back online.",
  },
  failed: {
    tone: 'danger',
    title: "Couldn't make the card",
    message: 'Please try again in a few minutes.',
  },
  added: {
    tone: 'success',
    icon: Check,
    title: 'Added to your wallet',
    message: 'After a new dose, add it again to replace it.',
  },
  unconfirmed: {
    title: 'Card made',
    message: 'If you accepted it in your wallet, it replaces any earlier one.',
  },
}

export function CardStatusNotice({ petId }: { petId: string }): ReactElement | null {
  const status = useWalletCardStatus(petId)
  const notice = status && NOTICES[status]
  return notice ? <Notice {...notice} /> : null
}
