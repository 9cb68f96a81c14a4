import type { ScannedPage } from '@/domain/scan/scan_result'
import { useRootNavigation } from '../navigation/routes'

export function useOpenPhoto(pages: readonly ScannedPage[]): (pageIndex: number) => void {
  const navigation = useRootNavigation()
  return (initialIndex) =>
    navigation.navigate('PhotoPreview', { uris: pages.map(({ image }) => image.uri), initialIndex })
}
