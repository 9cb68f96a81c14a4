import Archive from 'lucide-react-native/icons/archive'
import Bug from 'lucide-react-native/icons/bug'
import LayoutGrid from 'lucide-react-native/icons/layout-grid'
import MoonStar from 'lucide-react-native/icons/moon-star'
import PawPrint from 'lucide-react-native/icons/paw-print'
import ScrollText from 'lucide-react-native/icons/scroll-text'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import Trash from 'lucide-react-native/icons/trash-2'
import UserRound from 'lucide-react-native/icons/user-round'
import type { ReactElement } from 'react'
import { Platform } from 'react-native'
import { formatCount } from '@/domain/common/text'
import { DISCLAIMER } from '@/domain/settings/disclaimer'
import { findOwnerContact, getVets } from '@/domain/vault/household'
import { usePorts, useServices } from '@/hooks/app_context'
import { useTier } from '@/hooks/use_access'
import { useDeviceSettings } from '@/hooks/use_device_settings'
import { useVault } from '@/hooks/use_vault'
import { RowCard } from '../../components/card'
import { useRunTask } from '../../components/feedback/use_run_task'
import { IconCircle } from '../../components/icon_circle'
import { LinkRow } from '../../components/link_row'
import { ListRow } from '../../components/list_row'
import { Notice } from '../../components/notice'
import { RECORD_ICONS } from '../../components/record_icons'
import { Screen } from '../../components/screen/screen'
import { Section } from '../../components/section'
import { SwitchRow } from '../../components/switch_row'
import { Text } from '../../components/text'
import { FamilySettingsRow } from '../../family/components/family_settings_row'
import { InsightsSettingsSection } from '../../insights/components/insights_settings_section'
import { CloudSettingsRow } from '../../sync/components/cloud_settings_row'
import { WeightUnitToggle } from '../../weight/components/weight_unit_toggle'
import { LeadTimeRow } from '../components/lead_time_row'

export function SettingsPage(): ReactElement {
  const { appVersion } = usePorts()
  const { crashLog } = useServices()
  const { isCrashLogEnabled } = useDeviceSettings()
  const tier = useTier()
  const runTask = useRunTask()
  const vetCount = useVault(getVets).length
  const ownerContact = useVault(findOwnerContact)
  return (
    <Screen title="Settings" leading={null}>
      <RowCard>
        <LinkRow
          icon={PawPrint}
          tone="info"
          title="Tailkeep Plus"
          subtitle={tier === 'paid' ? 'Active' : 'More pets, scanning and family sharing'}
          destination={['Paywall', undefined]}
        />
      </RowCard>
      <Section title="Household">
        <RowCard>
          <LinkRow
            {...RECORD_ICONS.visit}
            title="Vets"
            subtitle={vetCount > 0 ? formatCount(vetCount, 'vet') : 'None yet'}
            destination={['Vets', undefined]}
          />
          <LinkRow
            icon={UserRound}
            tone="document"
            title="Owner contact"
            subtitle={ownerContact?.name ?? 'Printed on exports'}
            destination={['OwnerContactForm', undefined]}
          />
          <ListRow
            leading={<IconCircle {...RECORD_ICONS.weight} />}
            title="Units"
            accessory={<WeightUnitToggle />}
          />
        </RowCard>
      </Section>
      <Section title="Reminders">
        <RowCard>
          <LeadTimeRow kind="vaccine" title="Vaccines" />
          <LeadTimeRow kind="refill" title="Refills" />
          <LeadTimeRow kind="exam" title="Annual exams" />
          <LinkRow
            icon={LayoutGrid}
            tone="info"
            title="Home screen widget"
            subtitle="The next three due items"
            destination={['Widget', undefined]}
          />
          {Platform.OS === 'android' && (
            <LinkRow
              icon={MoonStar}
              tone="weight"
              title="Reliable reminders"
              subtitle="Stop Android from pausing Tailkeep"
              destination={['HibernationGuide', undefined]}
            />
          )}
        </RowCard>
      </Section>
      <InsightsSettingsSection />
      <Section title="Your data">
        <RowCard>
          <CloudSettingsRow />
          <FamilySettingsRow />
          <LinkRow
            icon={Archive}
            tone="weight"
            title="Backup and restore"
            subtitle="Everything in one file"
            destination={['Backup', undefined]}
          />
          <LinkRow
            icon={Trash}
            tone="neutral"
            title="Recently deleted"
            destination={['RecentlyDeleted', undefined]}
          />
        </RowCard>
      </Section>
      <Section title="Privacy">
        <RowCard>
          <SwitchRow
            leading={<IconCircle icon={Bug} tone="document" />}
            title="Crash reports"
            subtitle="A log that stays on this phone"
            value={isCrashLogEnabled}
            onChange={(isEnabled) => runTask(() => crashLog.setEnabled(isEnabled))}
          />
          {isCrashLogEnabled && (
            <LinkRow
              icon={ScrollText}
              tone="neutral"
              title="Crash log"
              destination={['CrashLog', undefined]}
            />
          )}
          <LinkRow
            icon={ShieldCheck}
            tone="medication"
            title="Privacy statement"
            destination={['Privacy', undefined]}
          />
        </RowCard>
      </Section>
      <Notice message={DISCLAIMER} />
      <Text variant="caption" align="center">
        Tailkeep {appVersion}
      </Text>
    </Screen>
  )
}
