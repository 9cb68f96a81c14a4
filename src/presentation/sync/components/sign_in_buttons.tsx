import type { ReactElement } from 'react'
import { getHostName } from '@/domain/sync/cloud_account'
import { usePorts, useServices } from '@/hooks/app_context'
import { Button } from '../../components/button'
import { useBusyTask } from '../../components/feedback/use_busy_task'
import { useRootNavigation } from '../../navigation/routes'
import { getCloudErrorMessage } from '../cloud_error_messages'

/** Browser sign-in is offered only when the build configures an OAuth issuer. */
export function SignInButtons(): ReactElement {
  const { authorizer, haptics } = usePorts()
  const { sync } = useServices()
  const navigation = useRootNavigation()
  const { isBusy, runTask } = useBusyTask(getCloudErrorMessage)

  async function connectInBrowser(): Promise<void> {
    if (await sync.connectInBrowser()) haptics.playFeedback('success')
  }

  return (
    <>
      {authorizer && (
        <Button
          label={`Sign in to ${getHostName(authorizer.serverUrl)}`}
          isBusy={isBusy}
          onPress={() => runTask(connectInBrowser)}
        />
      )}
      <Button
        variant={authorizer ? 'tinted' : 'primary'}
        label={authorizer ? 'Use an app password' : 'Sign in to your cloud'}
        isDisabled={isBusy}
        onPress={() => navigation.navigate('ConnectForm')}
      />
    </>
  )
}
