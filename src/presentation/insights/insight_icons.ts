import Bot from 'lucide-react-native/icons/bot'
import Smartphone from 'lucide-react-native/icons/smartphone'
import type { IconStyle } from '../components/icon_circle'

/** Marks the model's insights and settings. */
export const AI_ICON: IconStyle = { icon: Bot, tone: 'weight' }

/** Marks what is computed on the device. */
export const DEVICE_ICON: IconStyle = { icon: Smartphone, tone: 'medication' }
