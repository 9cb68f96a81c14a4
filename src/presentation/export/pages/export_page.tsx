import Lock from 'lucide-react-native/icons/lock'
import PackageOpen from 'lucide-react-native/icons/package-open'
import type { ReactElement } from 'react'
import { findVaccineWarnings } from '@/domain/export/boarding_checks'
import { useTier } from '@/hooks/use_access'
import { useDisplayContext } from '@/hooks/use_display_context'
import { usePetHistory } from '@/hooks/use_exports'
import { Badge } from '../../components/badge'
import { Card } from '../../components/card'
import { IconCircle } from '../../components/icon_circle'
import { Chevron, RowContent } from '../../components/list_row'
import { Notice } from '../../components/notice'
import { Screen } from '../../components/screen/screen'
import { Text } from '../../components/text'
import { Touchable } from '../../components/touchable'
import type { PageProps } from '../../navigation/routes'
import { MissingPetPage } from '../../pets/pages/missing_pet_page'
import { CardStatusNotice } from '../components/card_status_notice'
import { PAGE_ARTWORK_WIDTH, PageArtwork } from '../components/page_artwork'
import { WalletCardFace } from '../components/wallet_card_face'

export function ExportPage({ navigation, route }: PageProps<'Export'>): ReactElement {
  const { petId } = route.params
  const context = useDisplayContext()
  const history = usePetHistory(petId)
  const isLocked = useTier() === 'free'
  if (!history) return <MissingPetPage />

  const warnings = findVaccineWarnings(history, context).map(({ message }) => message)
  return (
    <Screen title="Export" petId={petId}>
      <Touchable onPress={() => navigation.navigate('WalletCard', { petId })}>
        <Card>
          <WalletCardFace isDecorative history={history} />
          <RowContent
            title="Wallet card"
            subtitle="Vaccine dates at the front desk"
            trailing={isLocked && <Badge icon={Lock} tone="info" label="Plus" />}
            accessory={<Chevron />}
          />
          <CardStatusNotice petId={petId} />
        </Card>
      </Touchable>
      <Touchable onPress={() => navigation.navigate('BoardingKit', { petId })}>
        <Card>
          <RowContent
            leading={<PageArtwork />}
            title="Boarding kit PDF"
            subtitle="What a kennel asks for, on one page"
            accessory={<Chevron />}
          />
          {warnings.length > 0 && <Notice tone="warning" message={warnings.join('\n')} />}
        </Card>
      </Touchable>
      <Touchable onPress={() => navigation.navigate('SharePack', { petId })}>
        <Card>
          <RowContent
            leading={<IconCircle icon={PackageOpen} tone="document" size={PAGE_ARTWORK_WIDTH} />}
            title="Share pack"
            subtitle="For a sitter or a new clinic"
            accessory={<Chevron />}
          />
        </Card>
      </Touchable>
      <Text variant="caption" align="center">
        {"You'll see a preview before anything is shared."}
      </Text>
    </Screen>
  )
}
