import Cloud from 'lucide-react-native/icons/cloud'
import Server from 'lucide-react-native/icons/server'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import Smartphone from 'lucide-react-native/icons/smartphone'
import type { ReactElement } from 'react'
import { RowCard } from '../../components/card'
import { EmptyState } from '../../components/empty_state'
import { IconCircle } from '../../components/icon_circle'
import { ListRow } from '../../components/list_row'
import { CloudArtwork } from './cloud_artwork'

export function CloudIntroduction(): ReactElement {
  return (
    <>
      <EmptyState
        artwork={
          <CloudArtwork
            left={{ icon: Smartphone, tone: 'weight' }}
            right={{ icon: Cloud, tone: 'visit' }}
          />
        }
        title="Your pets on every phone"
        message="Sync through a cloud drive that you already have. It's free and optional."
      />
      <RowCard>
        <ListRow
          leading={<IconCircle icon={Server} tone="visit" />}
          title="Any WebDAV drive"
          subtitle="Such as Nextcloud or a home server"
        />
        <ListRow
          leading={<IconCircle icon={ShieldCheck} tone="medication" />}
          title="Straight to your drive"
          subtitle="Nothing passes through us"
        />
      </RowCard>
    </>
  )
}
