export const WINDOW_SECONDS = 60
const MAX_REQUESTS_PER_CLIENT = 10
const MAX_TOTAL_REQUESTS = 300

/** Returns a function that counts a client's request, or returns false when it is over a limit. */
export function createRateLimiter(getTime: () => number): (clientAddress: string) => boolean {
  // Only admitted requests are counted, so the map never exceeds MAX_TOTAL_REQUESTS entries.
  const countsByAddress = new Map<string, number>()
  let totalCount = 0
  let windowEnd = 0

  return (clientAddress) => {
    if (getTime() >= windowEnd) {
      countsByAddress.clear()
      totalCount = 0
      windowEnd = getTime() + WINDOW_SECONDS * 1000
    }
    const clientCount = countsByAddress.get(clientAddress) ?? 0
    if (clientCount >= MAX_REQUESTS_PER_CLIENT || totalCount >= MAX_TOTAL_REQUESTS) return false
    countsByAddress.set(clientAddress, clientCount + 1)
    totalCount += 1
    return true
  }
}
