import type { ImageProps } from '@expo/ui/swift-ui'
import { joinDetails } from '@/domain/common/text'
import { formatDeepLink } from '@/domain/links/deep_link'
import type { Species } from '@/domain/pets/pet'
import type { Urgency } from '@/domain/reminders/due_label'
import type { ReminderKind } from '@/domain/reminders/reminder'
import {
  summarizeWidget,
  WIDGET_HEADING,
  WIDGET_SOS,
  type WidgetContent,
  type WidgetRow,
  type WidgetTarget,
} from '@/domain/widget/widget_content'
import type { WidgetAvatar } from '@/domain/widget/widget_snapshot'
import { AVATAR_BACKGROUNDS } from '@/theme/colors'
import { WIDGET_PALETTES } from '@/theme/widget_colors'

// Props are stored as a property list, which cannot hold `null` or `undefined`.

export type SymbolName = NonNullable<ImageProps['systemName']>

export interface TargetProps {
  title: string
  accessibilityLabel: string
  url: string
}

export interface AvatarProps {
  imageUri: string
  color: string
  /** How a tinted widget draws the image: by its brightness, or as a silhouette. */
  tintMode: 'desaturated' | 'accented'
}

export interface RowProps
  extends TargetProps, Pick<WidgetRow, 'kind' | 'petName' | 'urgency' | 'dueLabel'> {
  avatar: AvatarProps
  /** Follows `petName`, and stays whole when the name is truncated. */
  dueSuffix: string
  dateLabel: string
  kindSymbol: SymbolName
  urgencySymbol: SymbolName
}

export interface HomeScreenProps {
  palettes: typeof WIDGET_PALETTES
  heading: TargetProps
  sos: TargetProps
  rows: RowProps[]
  footnote: string
  /** Present when `rows` is empty. */
  message?: TargetProps & { detail: string; avatar: AvatarProps }
}

export interface LockScreenProps {
  rectangular: TargetProps & { details: string[] }
  inline: TargetProps
  /** `title` is empty when there is no count to show. */
  circular: TargetProps
}

interface PropsContext {
  scheme: string
  getArtworkUri(species: Species): string
}

const KIND_SYMBOLS: Record<ReminderKind, SymbolName> = {
  vaccine: 'syringe',
  refill: 'pills',
  exam: 'stethoscope',
  custom: 'bell',
}

const URGENCY_SYMBOLS: Record<Urgency, SymbolName> = {
  overdue: 'exclamationmark.circle',
  soon: 'clock',
  later: 'calendar',
}

export function toHomeScreenProps(content: WidgetContent, context: PropsContext): HomeScreenProps {
  const commonProps = {
    palettes: WIDGET_PALETTES,
    heading: toTargetProps(WIDGET_HEADING, context),
    sos: toTargetProps(WIDGET_SOS, context),
  }
  if (content.type === 'list') {
    const rows = content.rows.map((row) => toRowProps(row, context))
    return { ...commonProps, rows, footnote: content.footnote }
  }
  const avatar = toAvatarProps(content.avatar, context)
  const message = { ...toTargetProps(content, context), detail: content.detail, avatar }
  return { ...commonProps, rows: [], footnote: '', message }
}

export function toLockScreenProps(content: WidgetContent, context: PropsContext): LockScreenProps {
  const { target, details } = summarizeWidget(content)
  const targetProps = toTargetProps(target, context)
  const rectangular = { ...targetProps, details }
  if (content.type === 'message') {
    return { rectangular, inline: targetProps, circular: { ...targetProps, title: '' } }
  }

  const [{ shortDueLabel, title, petName }] = content.rows
  return {
    rectangular,
    // The line is truncated at its end, so the date comes first.
    inline: { ...targetProps, title: joinDetails([shortDueLabel, title, petName]) },
    circular: toTargetProps({ ...WIDGET_HEADING, title: '', ...content.urgentCount }, context),
  }
}

function toTargetProps(target: WidgetTarget, { scheme }: PropsContext): TargetProps {
  const { title, accessibilityLabel, link } = target
  return { title, accessibilityLabel, url: formatDeepLink(scheme, link) }
}

function toAvatarProps({ species, avatarColor }: WidgetAvatar, context: PropsContext): AvatarProps {
  return {
    imageUri: context.getArtworkUri(species),
    color: AVATAR_BACKGROUNDS[avatarColor],
    // The paw prints are almost black, so they would vanish by brightness.
    tintMode: species === 'other' ? 'accented' : 'desaturated',
  }
}

function toRowProps(row: WidgetRow, context: PropsContext): RowProps {
  const { kind, petName, urgency, dueLabel, dateLabel } = row
  return {
    ...toTargetProps(row, context),
    kind,
    petName,
    urgency,
    dueLabel,
    dateLabel,
    dueSuffix: ` · ${row.shortDueLabel}`,
    avatar: toAvatarProps(row.avatar, context),
    kindSymbol: KIND_SYMBOLS[kind],
    urgencySymbol: URGENCY_SYMBOLS[urgency],
  }
}
