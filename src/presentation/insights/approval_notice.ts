import ShieldCheck from 'lucide-react-native/icons/shield-check'
import type { NoticeProps } from '../components/notice'

export function createApprovalNotice(onReview: () => void): NoticeProps {
  return {
    icon: ShieldCheck,
    title: 'AI insights need your OK',
    message: 'Nothing is sent until you agree.',
    actions: [{ label: 'See what would be sent', onPress: onReview }],
  }
}
