/** Flattens a result of `buildWidgetTree`, in drawing order. */
export function listNodes(tree) {
  return [tree, ...tree.children.flatMap(listNodes)]
}

export function listTexts(tree) {
  return listNodes(tree).flatMap(({ props }) => props.text || [])
}

export function listTapAreas(tree) {
  return listNodes(tree)
    .filter(({ props }) => props.clickAction === 'OPEN_URI')
    .map(({ props }) => ({ url: props.clickActionData.uri, label: props.accessibilityLabel }))
}
