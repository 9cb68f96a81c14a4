export function createWidgetFakes() {
  return {}
}
