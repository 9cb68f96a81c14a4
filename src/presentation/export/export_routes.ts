import type { ExportRequest } from '@/domain/export/export_request'

export type ExportRoutes = {
  Export: { petId: string }
  WalletCard: { petId: string }
  BoardingKit: { petId: string }
  SharePack: { petId: string }
  ExportPreview: ExportRequest
}
