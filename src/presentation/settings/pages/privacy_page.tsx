import Cloud from 'lucide-react-native/icons/cloud'
import Share from 'lucide-react-native/icons/share'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import ShoppingBag from 'lucide-react-native/icons/shopping-bag'
import Smartphone from 'lucide-react-native/icons/smartphone'
import Sparkles from 'lucide-react-native/icons/sparkles'
import Wallet from 'lucide-react-native/icons/wallet'
import type { ReactElement } from 'react'
import { RowCard } from '../../components/card'
import { EmptyState } from '../../components/empty_state'
import { IconArtwork } from '../../components/icon_artwork'
import { IconCircle } from '../../components/icon_circle'
import { ListRow } from '../../components/list_row'
import { Screen } from '../../components/screen/screen'
import { Section } from '../../components/section'

const DATA_FLOWS = [
  {
    icon: Cloud,
    tone: 'visit',
    title: 'You connect your cloud',
    text: 'Records and files sync with that account, and with the family you invite.',
  },
  {
    icon: Sparkles,
    tone: 'weight',
    title: 'You set up AI insights',
    text: 'Species, age, weights, vaccine and medication names and visit reasons go to the service you chose. Names and numbers that Tailkeep knows are removed first.',
  },
  {
    icon: Wallet,
    tone: 'vaccine',
    title: 'You make a wallet card',
    text: 'Our signing service gets only a fingerprint of the card. It cannot read the card, and stores nothing.',
  },
  {
    icon: ShoppingBag,
    tone: 'medication',
    title: 'You use the store',
    text: 'Your app store handles the purchase. It gets no records.',
  },
  {
    icon: Share,
    tone: 'document',
    title: 'You share a file',
    text: 'Exports, backups and the crash log go only where you send them.',
  },
  {
    icon: Smartphone,
    tone: 'neutral',
    title: 'You back up your phone',
    text: "Your phone's own backup includes your records, but not your passwords.",
  },
] as const

export function PrivacyPage(): ReactElement {
  return (
    <Screen title="Privacy">
      <EmptyState
        artwork={<IconArtwork icon={ShieldCheck} tone="medication" />}
        title="Your records stay yours"
        message="We collect no data. There is no account, no advertising and no tracking, and nothing is ever sold."
      />
      <Section title="Something leaves this phone only when">
        <RowCard>
          {DATA_FLOWS.map(({ icon, tone, title, text }) => (
            <ListRow
              key={title}
              leading={<IconCircle icon={icon} tone={tone} />}
              title={title}
              subtitle={text}
            />
          ))}
        </RowCard>
      </Section>
    </Screen>
  )
}
