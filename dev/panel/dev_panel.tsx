import { useState, type ReactElement } from 'react'
import { Button, ScrollView, StyleSheet, Switch, Text, TextInput, View } from 'react-native'
import { useStore } from 'zustand'
import { DARK_THEME, LIGHT_THEME } from '@/theme/colors'
import { activityLog, logActivity } from './activity_log'
import type { DevController } from './dev_controller'
import type { DevAction } from './dev_controls'

const { colors } = DARK_THEME

export function DevPanel({ controller }: { controller: DevController }): ReactElement {
  const switchStates = useStore(controller.switchStore)
  const activity = useStore(activityLog)
  return (
    <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
      {controller.actions.map((action) => (
        <ActionRow key={action.label} action={action} controller={controller} />
      ))}
      {controller.switches.map(({ label }) => (
        <View key={label} style={styles.row}>
          <Text style={styles.text}>{label}</Text>
          <Switch
            aria-label={label}
            value={switchStates[label] ?? false}
            onValueChange={(isOn) => controller.setSwitch(label, isOn)}
          />
        </View>
      ))}
      <Text style={styles.log}>{activity.join('\n')}</Text>
    </ScrollView>
  )
}

function ActionRow({
  action,
  controller,
}: {
  action: DevAction
  controller: DevController
}): ReactElement {
  const [text, setText] = useState('')
  const { label, placeholder } = action
  return (
    <View style={placeholder ? styles.row : undefined}>
      {placeholder && (
        <TextInput
          value={text}
          onChangeText={setText}
          placeholder={placeholder}
          placeholderTextColor={colors.muted}
          autoCapitalize="none"
          style={[styles.text, styles.input]}
        />
      )}
      <Button
        title={label}
        color={LIGHT_THEME.colors.primary}
        onPress={() =>
          controller.runAction(label, text).catch((error) => logActivity(String(error)))
        }
      />
    </View>
  )
}

const styles = StyleSheet.create({
  panel: { width: 300, flexGrow: 0, backgroundColor: colors.card },
  content: { gap: 10, paddingHorizontal: 16, paddingVertical: 56 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  text: { flex: 1, color: colors.text },
  input: { minWidth: 0, padding: 8, backgroundColor: colors.tint },
  log: { fontSize: 12, color: colors.muted },
})
