import type { ReactElement } from 'react'
import {
  createOwnerContactSchema,
  OWNER_CONTACT_ID,
  toOwnerContactDraft,
  toOwnerContactFormValues,
} from '@/domain/contacts/owner_contact'
import { useServices } from '@/hooks/app_context'
import { useDisplayContext } from '@/hooks/use_display_context'
import { useInitialRecord } from '@/hooks/use_vault'
import { Card } from '../../components/card'
import { FormScreen } from '../../components/form/form_screen'
import { TextField } from '../../components/form/text_field'
import { Notice } from '../../components/notice'
import { Section } from '../../components/section'

export function OwnerContactFormPage(): ReactElement {
  const { records } = useServices()
  const { regionCode } = useDisplayContext()
  const contact = useInitialRecord('ownerContact', OWNER_CONTACT_ID)
  return (
    <FormScreen
      title="Owner contact"
      saveLabel="Save contact"
      initialValues={toOwnerContactFormValues(contact ?? {}, regionCode)}
      schema={createOwnerContactSchema(regionCode)}
      onSave={(values) => records.saveRecord(toOwnerContactDraft(values, regionCode))}
    >
      <Notice message="Printed on exports, so that a kennel, sitter or clinic can reach you." />
      <Card>
        <TextField
          name="name"
          label="Your name"
          autoFocus={!contact}
          autoComplete="name"
          autoCapitalize="words"
          enterKeyHint="next"
        />
        <TextField name="phone" label="Your phone" autoComplete="tel" inputMode="tel" />
      </Card>
      <Section title="If you can't be reached">
        <Card>
          <TextField
            name="backupName"
            label="Backup contact"
            autoCapitalize="words"
            enterKeyHint="next"
          />
          <TextField name="backupPhone" label="Backup phone" inputMode="tel" />
        </Card>
      </Section>
    </FormScreen>
  )
}
