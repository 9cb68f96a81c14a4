import { useState, type ComponentType, type ReactElement } from 'react'
import { Platform, Pressable, StyleSheet, Text, View } from 'react-native'
import { useStore } from 'zustand'
import { App } from '@/app/app'
import type { Ports } from '@/ports/ports'
import { DARK_THEME } from '@/theme/colors'
import { createDevController } from './dev_controller'
import type { StandIns } from './dev_controls'
import { DevPanel } from './dev_panel'

/** A desktop browser shows the app as wide as a large phone. */
const PHONE_WIDTH = 430

/** Returns the app with the dev panel, which opens from a handle on the right edge. */
export async function createDevApp(standIns: StandIns<Ports>): Promise<ComponentType> {
  const controller = await createDevController(standIns)
  // Browser tests and the JavaScript console reach the panel's controls through this global.
  Object.assign(globalThis, { devController: controller })

  return function DevApp(): ReactElement {
    const launchId = useStore(controller.launchIdStore)
    const [isPanelOpen, setIsPanelOpen] = useState(false)
    return (
      <View style={styles.root}>
        <View style={styles.app}>{launchId && <App key={launchId} ports={standIns.ports} />}</View>
        <View testID="dev-panel" style={styles.drawer}>
          <Pressable
            role="button"
            aria-label="Dev panel"
            hitSlop={8}
            onPress={() => setIsPanelOpen(!isPanelOpen)}
            style={styles.handle}
          >
            <Text style={styles.handleText}>{'D\nE\nV'}</Text>
          </Pressable>
          {isPanelOpen && <DevPanel controller={controller} />}
        </View>
      </View>
    )
  }
}

const styles = StyleSheet.create({
  root: { flex: 1, alignItems: 'center', backgroundColor: DARK_THEME.colors.divider },
  app: {
    flex: 1,
    width: '100%',
    maxWidth: Platform.select({ web: PHONE_WIDTH }),
    overflow: 'hidden',
  },
  drawer: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    pointerEvents: 'box-none',
  },
  handle: {
    alignSelf: 'center',
    padding: 4,
    borderTopLeftRadius: 6,
    borderBottomLeftRadius: 6,
    backgroundColor: DARK_THEME.colors.toast,
  },
  handleText: { fontSize: 9, color: DARK_THEME.colors.text },
})
