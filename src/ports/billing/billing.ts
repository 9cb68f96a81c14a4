import type { Entitlement } from '@/domain/access/entitlement'
import type { Product, PurchaseResult } from '@/domain/access/product'
import type { Unsubscribe } from '../unsubscribe'

/** The platform's store. Every method rejects when the store is unavailable. */
export interface Billing {
  products(): Promise<Product[]>
  purchase(id: string): Promise<PurchaseResult>
  /** Asks the store for earlier purchases, which `entitlement` then reflects. */
  restore(): Promise<'finished' | 'cancelled'>
  /** Reads what the system has cached; it sends no request from the app. */
  entitlement(): Promise<Entitlement>
  /** Reports a renewal, a refund or the approval of a pending purchase. */
  onEntitlementChange(listener: () => void): Unsubscribe
}

export interface BillingPorts {
  billing: Billing
}
