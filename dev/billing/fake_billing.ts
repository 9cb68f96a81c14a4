import type { Entitlement, Tier } from '@/domain/access/entitlement'
import type { Product, PurchaseResult } from '@/domain/access/product'
import type { Billing } from '@/ports/billing/billing'
import type { Clock } from '@/ports/device/clock'
import type { Unsubscribe } from '@/ports/unsubscribe'
import { ListenerSet } from '../fakes/listener_set'

export class FakeBilling implements Billing {
  purchaseResult: PurchaseResult = 'purchased'
  availability: 'available' | 'unavailable' | 'unresponsive' = 'available'
  hasEarlierPurchase = false
  private readonly listeners = new ListenerSet()

  constructor(
    private readonly clock: Clock,
    public tier: Tier = 'free',
  ) {}

  setTier(tier: Tier): void {
    this.tier = tier
    this.listeners.emit(undefined)
  }

  async products(): Promise<Product[]> {
    await this.contactStore()
    return [{ id: 'plus', displayPrice: '$19.99', period: { count: 1, unit: 'year' } }]
  }

  async purchase(): Promise<PurchaseResult> {
    await this.contactStore()
    if (this.purchaseResult === 'purchased') this.tier = 'paid'
    return this.purchaseResult
  }

  async restore(): Promise<'finished'> {
    await this.contactStore()
    if (this.hasEarlierPurchase) this.tier = 'paid'
    return 'finished'
  }

  async entitlement(): Promise<Entitlement> {
    await this.contactStore()
    return { tier: this.tier, verifiedAt: this.clock.now() }
  }

  onEntitlementChange(listener: () => void): Unsubscribe {
    return this.listeners.add(listener)
  }

  private async contactStore(): Promise<void> {
    if (this.availability === 'unavailable') throw new Error('Simulated store outage')
    if (this.availability === 'unresponsive') await new Promise(() => undefined)
  }
}
