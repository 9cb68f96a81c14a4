import Phone from 'lucide-react-native/icons/phone'
import Receipt from 'lucide-react-native/icons/receipt'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import Utensils from 'lucide-react-native/icons/utensils'
import type { ReactElement } from 'react'
import {
  DEFAULT_SECTIONS,
  setSectionIncluded,
  type ExportRequest,
  type ExportSection,
  type SharePackKind,
} from '@/domain/export/export_request'
import { RowCard } from '../../components/card'
import { IconCircle, type IconStyle } from '../../components/icon_circle'
import { RECORD_ICONS } from '../../components/record_icons'
import { SwitchRow } from '../../components/switch_row'

const SWITCHES: Record<ExportSection, IconStyle & { title: string }> = {
  care: { title: 'Feeding and care', icon: Utensils, tone: 'document' },
  medications: { title: 'Medications', ...RECORD_ICONS.medication },
  contacts: { title: 'Contacts', icon: Phone, tone: 'info' },
  vaccines: { title: 'Vaccines', ...RECORD_ICONS.vaccine },
  visits: { title: 'Vet visits', ...RECORD_ICONS.visit },
  costs: { title: 'Visit costs', icon: Receipt, tone: 'visit' },
  weight: { title: 'Weight history', ...RECORD_ICONS.weight },
  policyNumber: { title: 'Policy number', icon: ShieldCheck, tone: 'info' },
  documents: { title: 'Documents', ...RECORD_ICONS.document },
  certificates: { title: 'Certificate photos', ...RECORD_ICONS.document },
}

const SWITCHABLE_SECTIONS: Record<SharePackKind, readonly ExportSection[]> = {
  sitterPack: [...DEFAULT_SECTIONS.sitterPack, 'costs', 'policyNumber'],
  clinicPack: DEFAULT_SECTIONS.clinicPack,
}

interface RequestProps {
  request: ExportRequest
  onChange(request: ExportRequest): void
}

export function SectionSwitches({
  kind,
  ...props
}: RequestProps & { kind: SharePackKind }): ReactElement {
  const hasVisits = props.request.sections.includes('visits')
  return (
    <RowCard>
      {SWITCHABLE_SECTIONS[kind]
        .filter((section) => hasVisits || section !== 'costs')
        .map((section) => (
          <SectionSwitch key={section} section={section} {...props} />
        ))}
    </RowCard>
  )
}

export function SectionSwitch({
  section,
  request,
  onChange,
}: RequestProps & { section: ExportSection }): ReactElement {
  const { title, ...iconStyle } = SWITCHES[section]
  return (
    <SwitchRow
      leading={<IconCircle {...iconStyle} />}
      title={title}
      value={request.sections.includes(section)}
      onChange={(isIncluded) => onChange(setSectionIncluded(request, section, isIncluded))}
    />
  )
}
