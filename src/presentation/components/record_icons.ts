import Bell from 'lucide-react-native/icons/bell'
import FileText from 'lucide-react-native/icons/file-text'
import Pill from 'lucide-react-native/icons/pill'
import Stethoscope from 'lucide-react-native/icons/stethoscope'
import Syringe from 'lucide-react-native/icons/syringe'
import Weight from 'lucide-react-native/icons/weight'
import type { ReminderKind } from '@/domain/reminders/reminder'
import type { IconStyle } from './icon_circle'

export const RECORD_ICONS = {
  vaccine: { icon: Syringe, tone: 'vaccine' },
  visit: { icon: Stethoscope, tone: 'visit' },
  medication: { icon: Pill, tone: 'medication' },
  weight: { icon: Weight, tone: 'weight' },
  document: { icon: FileText, tone: 'document' },
  customReminder: { icon: Bell, tone: 'document' },
} satisfies Record<string, IconStyle>

export const REMINDER_ICONS: Record<ReminderKind, IconStyle> = {
  vaccine: RECORD_ICONS.vaccine,
  refill: RECORD_ICONS.medication,
  exam: RECORD_ICONS.visit,
  custom: RECORD_ICONS.customReminder,
}
