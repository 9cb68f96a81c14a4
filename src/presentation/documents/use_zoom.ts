import type { LayoutChangeEvent, ViewStyle } from 'react-native'
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler'
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

const MAX_SCALE = 6
const DOUBLE_TAP_SCALE = 2.5
const MIN_SWIPE_DISTANCE = 60

/** A scale about the centre of the viewport, followed by a translation in points. */
type Transform = { scale: number; x: number; y: number }

interface Size {
  width: number
  height: number
}

const IDENTITY: Transform = { scale: 1, x: 0, y: 0 }

/** Limits the translation, so that the content always covers the viewport. */
function clampTranslation({ scale, x, y }: Transform, viewport: Size): Transform {
  'worklet'
  const maxX = (viewport.width * (scale - 1)) / 2
  const maxY = (viewport.height * (scale - 1)) / 2
  return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) }
}

/** Multiplies the scale by `factor`, keeping the content under `focus` in place. */
function scaleAround(
  current: Transform,
  factor: number,
  focus: { x: number; y: number },
  viewport: Size,
): Transform {
  'worklet'
  const scale = clamp(current.scale * factor, 1, MAX_SCALE)
  const focusX = focus.x - viewport.width / 2
  const focusY = focus.y - viewport.height / 2
  const x = focusX - ((focusX - current.x) * scale) / current.scale
  const y = focusY - ((focusY - current.y) * scale) / current.scale
  return clampTranslation({ scale, x, y }, viewport)
}

interface Zoom {
  /** Attach it to the viewport, which must not be transformed itself. */
  gesture: ComposedGesture
  animatedStyle: AnimatedStyle<ViewStyle>
  measureViewport(event: LayoutChangeEvent): void
  toggleZoom(): void
  resetZoom(): void
}

/** Pinch, pan and double tap. While not zoomed, a horizontal swipe calls `onSwipe` with 1 or -1. */
export function useZoom(onSwipe: (step: number) => void): Zoom {
  const viewport = useSharedValue<Size>({ width: 0, height: 0 })
  const transform = useSharedValue(IDENTITY)
  const isSwipe = useSharedValue(false)

  const toggleZoomAt = (x: number, y: number): void => {
    'worklet'
    const zoomed = scaleAround(IDENTITY, DOUBLE_TAP_SCALE, { x, y }, viewport.get())
    transform.set(withTiming(transform.get().scale > 1 ? IDENTITY : zoomed))
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    isSwipe.set(false)
    transform.set(
      scaleAround(transform.get(), scaleChange, { x: focalX, y: focalY }, viewport.get()),
    )
  })
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onStart(() => isSwipe.set(transform.get().scale === 1))
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = transform.get()
      transform.set(clampTranslation({ scale, x: x + changeX, y: y + changeY }, viewport.get()))
    })
    .onEnd(({ translationX }) => {
      if (isSwipe.get() && Math.abs(translationX) > MIN_SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, -Math.sign(translationX))
      }
    })
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MIN_SWIPE_DISTANCE / 2)
    .onStart(({ x, y }) => toggleZoomAt(x, y))

  return {
    gesture: Gesture.Simultaneous(pinch, pan, doubleTap),
    animatedStyle: useAnimatedStyle(() => {
      const { scale, x, y } = transform.get()
      return { transform: [{ translateX: x }, { translateY: y }, { scale }] }
    }),
    measureViewport: ({ nativeEvent: { layout } }) =>
      viewport.set({ width: layout.width, height: layout.height }),
    toggleZoom: () => toggleZoomAt(viewport.get().width / 2, viewport.get().height / 2),
    resetZoom: () => transform.set(IDENTITY),
  }
}
