import type { ReactElement } from 'react'
import { Button } from '../../components/button'
import { useRootNavigation } from '../../navigation/routes'

export function RestoreBackupButton(): ReactElement {
  const navigation = useRootNavigation()
  return (
    <Button
      isCompact
      variant="text"
      label="Restore a backup"
      onPress={() => navigation.navigate('RestoreBackup')}
    />
  )
}
