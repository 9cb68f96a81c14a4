interface RefreshProps {
  refreshing?: boolean
  onRefresh?(): void
}

/** Returns the list props for pull to refresh. A device without a cloud has nothing to pull. */
export function usePullToRefresh(): RefreshProps {
  return {}
}
