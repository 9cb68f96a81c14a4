import type { ExportRoutes } from '@/presentation/export/export_routes'
import { BoardingKitPage } from '@/presentation/export/pages/boarding_kit_page'
import { ExportPage } from '@/presentation/export/pages/export_page'
import { ExportPreviewPage } from '@/presentation/export/pages/export_preview_page'
import { SharePackPage } from '@/presentation/export/pages/share_pack_page'
import { WalletCardPage } from '@/presentation/export/pages/wallet_card_page'
import type { ScreenRegistry } from '../screen_registry'

export const EXPORT_SCREENS: ScreenRegistry<ExportRoutes> = {
  Export: { page: ExportPage },
  WalletCard: { page: WalletCardPage },
  BoardingKit: { page: BoardingKitPage },
  SharePack: { page: SharePackPage },
  ExportPreview: { page: ExportPreviewPage, slidesUp: true },
}
