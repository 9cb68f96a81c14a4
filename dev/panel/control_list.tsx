import { useState, type ReactElement } from 'react'
import { Pressable, StyleSheet, Switch, Text, TextInput, View } from 'react-native'
import { useStore } from 'zustand'
import { DARK_THEME } from '@/theme/colors'
import { logActivity } from './activity_log'
import type { DevController } from './dev_controller'
import type { DevAction } from './dev_controls'

const { colors } = DARK_THEME

interface ControlListProps {
  group: string | undefined
  controller: DevController
}

export function ControlList({ group, controller }: ControlListProps): ReactElement {
  const switchStates = useStore(controller.switchStore)
  const actions = controller.actions.filter((control) => control.group === group)
  const switches = controller.switches.filter((control) => control.group === group)
  return (
    <View style={styles.list}>
      {actions.map((action) => (
        <ActionRow key={action.label} action={action} controller={controller} />
      ))}
      {switches.map(({ label }) => (
        <View key={label} style={styles.row}>
          <Text style={styles.label}>{label}</Text>
          <Switch
            aria-label={label}
            value={switchStates[label] ?? false}
            onValueChange={(isOn) => controller.setSwitch(label, isOn)}
          />
        </View>
      ))}
    </View>
  )
}

interface ActionRowProps {
  action: DevAction
  controller: DevController
}

function ActionRow({ action: { label, placeholder }, controller }: ActionRowProps): ReactElement {
  const [text, setText] = useState('')

  function runAction(): void {
    controller.runAction(label, text).catch((error) => logActivity(String(error)))
  }

  return (
    <View style={placeholder ? styles.row : undefined}>
      {placeholder && (
        <TextInput
          value={text}
          onChangeText={setText}
          onSubmitEditing={runAction}
          placeholder={placeholder}
          placeholderTextColor={colors.muted}
          autoCapitalize="none"
          style={[styles.label, styles.input]}
        />
      )}
      <Pressable
        role="button"
        onPress={runAction}
        style={({ pressed }) => [styles.button, pressed && styles.pressed]}
      >
        <Text style={styles.buttonLabel}>{label}</Text>
      </Pressable>
    </View>
  )
}

const styles = StyleSheet.create({
  list: { gap: 6, paddingBottom: 12 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: 28 },
  label: { flex: 1, fontSize: 13, color: colors.text },
  input: { minWidth: 0, padding: 8, borderRadius: 8, backgroundColor: colors.page },
  button: { padding: 8, borderRadius: 8, backgroundColor: colors.tint },
  pressed: { opacity: 0.65 },
  buttonLabel: { fontSize: 13, color: colors.primary },
})
