import type { Unsubscribe } from '@/ports/unsubscribe'

export class ListenerSet<Event = undefined> {
  private readonly listeners = new Set<(event: Event) => void>()
  private launchEvents: Event[] = []

  add(listener: (event: Event) => void): Unsubscribe {
    this.listeners.add(listener)
    this.launchEvents.splice(0).forEach((event) => listener(event))
    return () => this.listeners.delete(listener)
  }

  emit(event: Event): void {
    for (const listener of [...this.listeners]) listener(event)
  }

  /** Without a listener, keeps `event` for the first one, as the system does on a cold start. */
  emitOrQueue(event: Event): void {
    if (this.listeners.size > 0) this.emit(event)
    else this.launchEvents.push(event)
  }
}
