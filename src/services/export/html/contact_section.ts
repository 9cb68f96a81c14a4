import { formatPhoneNumber } from '@/domain/contacts/phone_number'
import type { Vet } from '@/domain/contacts/vet'
import {
  NOT_RECORDED,
  renderCaption,
  renderField,
  renderSection,
  renderStrongText,
  renderText,
} from './elements'
import { html, type Markup } from './markup'
import type { Report } from './report'

type Contact = Partial<Pick<Vet, 'name' | 'phone' | 'clinic' | 'address'>>

export function renderContacts({ history, context: { regionCode } }: Report): Markup {
  const { owner, emergencyVets, regularVet } = history
  const backupContact = { name: owner?.backupName, phone: owner?.backupPhone }
  const emergencyContacts: readonly Contact[] = emergencyVets.length > 0 ? emergencyVets : [{}]
  const contacts = [
    renderContact('Owner', owner ?? {}, regionCode),
    renderContact('Backup contact', backupContact, regionCode),
    emergencyContacts.map((contact) => renderContact('Emergency vet', contact, regionCode)),
    regularVet && renderContact('Regular vet', regularVet, regionCode),
  ]
  return renderSection('Contacts', 'info', html`<dl class="contacts">${contacts}</dl>`)
}

function renderContact(
  label: string,
  { name, phone, clinic, address }: Contact,
  regionCode: string,
): Markup {
  if (!name && !phone) return renderField(label, NOT_RECORDED)
  return renderField(label, [
    name && html`<div>${renderText(name)}</div>`,
    phone
      ? renderStrongText(formatPhoneNumber(phone, regionCode))
      : renderCaption('Phone not recorded'),
    renderCaption(clinic),
    renderCaption(address),
  ])
}
