import Eye from 'lucide-react-native/icons/eye'
import type { ReactElement } from 'react'
import { inviteSchema } from '@/domain/family/invite_form'
import { getHostName } from '@/domain/sync/cloud_account'
import { useServices } from '@/hooks/app_context'
import { useCloudConnection } from '@/hooks/use_sync_status'
import { Card } from '../../components/card'
import { FormScreen } from '../../components/form/form_screen'
import { TextField } from '../../components/form/text_field'
import { Notice } from '../../components/notice'
import { getCloudErrorMessage } from '../../sync/cloud_error_messages'

export function InviteFormPage(): ReactElement {
  const { sync } = useServices()
  const { account } = useCloudConnection()
  return (
    <FormScreen
      title="Invite"
      saveLabel="Send invite"
      savedMessage="Invite sent"
      initialValues={{ email: '' }}
      schema={inviteSchema}
      onSave={({ email }) => sync.inviteMember(email)}
      describeError={getCloudErrorMessage}
    >
      <Card>
        <TextField
          name="email"
          label="Email address"
          placeholder="sam@example.com"
          hint={account && `The one on their ${getHostName(account.filesUrl)} account.`}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Card>
      <Notice
        icon={Eye}
        title="What they can do"
        message="See, edit and delete all your pets' records and documents. Your Plus covers them, and you can remove them at any time."
      />
    </FormScreen>
  )
}
