import type { ReactElement } from 'react'
import { getHostName } from '@/domain/sync/cloud_account'
import { usePorts, useServices } from '@/hooks/app_context'
import { Button } from '../../components/button'
import { useRootNavigation } from '../../navigation/routes'
import { useCloudTask } from '../use_cloud_task'

/** Browser sign-in is offered only when the build configures an OAuth issuer. */
export function SignInButtons(): ReactElement {
  const { authorizer, haptics } = usePorts()
  const { sync } = useServices()
  const navigation = useRootNavigation()
  const { isBusy, runCloudTask } = useCloudTask()

  async function connectInBrowser(): Promise<void> {
    if (await sync.connectInBrowser()) haptics.playFeedback('success')
  }

  return (
    <>
      {authorizer && (
        <Button
          label={`Sign in to ${getHostName(authorizer.serverUrl)}`}
          isBusy={isBusy}
          onPress={() => runCloudTask(connectInBrowser)}
        />
      )}
      <Button
        variant={authorizer ? 'outline' : 'primary'}
        label={authorizer ? 'Use an app password' : 'Sign in to your cloud'}
        isDisabled={isBusy}
        onPress={() => navigation.navigate('ConnectForm')}
      />
    </>
  )
}
