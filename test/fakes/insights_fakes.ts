export function createInsightsFakes() {
  return {}
}
