import KeyRound from 'lucide-react-native/icons/key-round'
import type { ReactElement } from 'react'
import { connectSchema } from '@/domain/sync/server_address'
import { useServices } from '@/hooks/app_context'
import { useCloudConnection } from '@/hooks/use_sync_status'
import { Card } from '../../components/card'
import { FormScreen } from '../../components/form/form_screen'
import { TextField } from '../../components/form/text_field'
import { Notice } from '../../components/notice'
import { getConnectErrorMessage } from '../cloud_error_messages'

const VERBATIM_INPUT = { autoCapitalize: 'none', autoCorrect: false } as const

export function ConnectFormPage(): ReactElement {
  const { sync } = useServices()
  const { login } = useCloudConnection()
  return (
    <FormScreen
      isDeviceSetting
      title="Sign in"
      saveLabel="Connect cloud"
      savedMessage="Connected"
      initialValues={{ address: '', username: '', ...login, password: '' }}
      schema={connectSchema}
      onSave={sync.connectWithPassword}
      describeError={getConnectErrorMessage}
    >
      <Card>
        <TextField
          {...VERBATIM_INPUT}
          name="address"
          label="Server address"
          placeholder="cloud.example.com"
          hint="Your drive's WebDAV address. For Nextcloud, any link to it works."
          inputMode="url"
          enterKeyHint="next"
        />
        <TextField
          {...VERBATIM_INPUT}
          name="username"
          label="Username"
          autoComplete="username"
          inputMode="email"
          enterKeyHint="next"
        />
        <TextField
          {...VERBATIM_INPUT}
          secureTextEntry
          name="password"
          label="App password"
          autoComplete="current-password"
          hint="Kept in this phone's secure storage."
        />
      </Card>
      <Notice
        icon={KeyRound}
        title="Where to get an app password"
        message="In Nextcloud, open Personal settings, then Security, and create one for Tailkeep. If your drive has none, use its WebDAV password."
      />
    </FormScreen>
  )
}
