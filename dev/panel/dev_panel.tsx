import { useState, type ReactElement } from 'react'
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native'
import { useStore } from 'zustand'
import { DARK_THEME } from '@/theme/colors'
import { activityLog } from './activity_log'
import { ControlList } from './control_list'
import type { DevController } from './dev_controller'

const { colors, tones } = DARK_THEME

/** Shows one group of controls at a time, above the activity log. */
export function DevPanel({ controller }: { controller: DevController }): ReactElement {
  const switchStates = useStore(controller.switchStore)
  const activity = useStore(activityLog)
  const groups = [
    ...new Set([...controller.actions, ...controller.switches].map(({ group }) => group)),
  ]
  const activeSwitches = controller.switches.filter(({ label }) => switchStates[label])
  const [expandedGroup, setExpandedGroup] = useState(groups[0])
  return (
    <View style={styles.panel}>
      <ScrollView contentContainerStyle={styles.content}>
        {groups.map((group) => {
          const isExpanded = group === expandedGroup
          const activeCount = activeSwitches.filter((control) => control.group === group).length
          return (
            <View key={group} style={styles.group}>
              <Pressable
                role="button"
                aria-expanded={isExpanded}
                onPress={() => setExpandedGroup(isExpanded ? undefined : group)}
                style={styles.header}
              >
                <Text style={styles.title}>{group}</Text>
                {activeCount > 0 && <Text style={styles.activeCount}>{activeCount} on</Text>}
                <Text aria-hidden style={styles.indicator}>
                  {isExpanded ? '−' : '+'}
                </Text>
              </Pressable>
              {isExpanded && <ControlList group={group} controller={controller} />}
            </View>
          )
        })}
      </ScrollView>
      <ScrollView style={styles.logFrame}>
        <Text selectable style={styles.log}>
          {activity.join('\n')}
        </Text>
      </ScrollView>
    </View>
  )
}

const styles = StyleSheet.create({
  panel: { width: 280, backgroundColor: colors.card },
  content: { paddingHorizontal: 16, paddingTop: 56 },
  group: { borderBottomWidth: 1, borderBottomColor: colors.divider },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 40 },
  title: { flex: 1, fontWeight: '600', color: colors.text },
  activeCount: { fontSize: 12, color: tones.warning.foreground },
  indicator: { color: colors.muted },
  logFrame: { height: 140, flexGrow: 0, flexShrink: 0, backgroundColor: colors.page },
  log: { padding: 16, fontSize: 12, color: colors.muted },
})
