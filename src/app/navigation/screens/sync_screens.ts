import { FamilyPage } from '@/presentation/family/pages/family_page'
import { InviteFormPage } from '@/presentation/family/pages/invite_form_page'
import { CloudPage } from '@/presentation/sync/pages/cloud_page'
import { ConnectFormPage } from '@/presentation/sync/pages/connect_form_page'
import type { SyncRoutes } from '@/presentation/sync/sync_routes'
import type { ScreenRegistry } from '../screen_registry'

export const SYNC_SCREENS: ScreenRegistry<SyncRoutes> = {
  Cloud: { page: CloudPage },
  Family: { page: FamilyPage },
  ConnectForm: { page: ConnectFormPage, slidesUp: true },
  InviteForm: { page: InviteFormPage, slidesUp: true },
}
