import type { CalendarDate } from '../calendar/calendar_date'
import { formatDate, formatWeekdayDate } from '../calendar/date_format'
import type { DeepLink } from '../links/deep_link'
import { formatDueLabel, getUrgency, SOON_DAYS, type Urgency } from '../reminders/due_label'
import {
  WIDGET_ITEM_COUNT,
  type SnapshotFailure,
  type WidgetAvatar,
  type WidgetItem,
  type WidgetSnapshot,
} from './widget_snapshot'

/** A part of a widget that can be tapped. */
export interface WidgetTarget {
  title: string
  accessibilityLabel: string
  link: DeepLink
}

export interface WidgetRow extends WidgetTarget, Pick<WidgetItem, 'kind' | 'petName' | 'avatar'> {
  urgency: Urgency
  dueLabel: string
  /** `dueLabel` for a narrow layout, where a count of overdue days does not fit. */
  shortDueLabel: string
  /** The date behind a relative `dueLabel`. Empty when `dueLabel` is a date itself. */
  dateLabel: string
}

export interface WidgetList {
  type: 'list'
  rows: [WidgetRow, ...WidgetRow[]]
  /** Follows a short list. Empty otherwise. */
  footnote: string
  /** How many reminders are overdue or due soon. Undefined in open-ended content. */
  urgentCount?: Omit<WidgetTarget, 'link'>
}

export interface WidgetMessage extends WidgetTarget {
  type: 'message'
  detail: string
  avatar: WidgetAvatar
}

/** What every layout shows, on both platforms and in the app's preview. */
export type WidgetContent = WidgetList | WidgetMessage

interface WidgetContext {
  today: CalendarDate
  locale: string
  /** The content may stay on screen on any later day, so it must hold no relative date. */
  isOpenEnded?: boolean
}

export const WIDGET_HEADING: WidgetTarget = {
  title: 'Coming up',
  accessibilityLabel: 'Coming up, open Reminders',
  link: { target: 'reminders' },
}

export const WIDGET_SOS: WidgetTarget = {
  title: 'SOS',
  accessibilityLabel: 'SOS, open Emergency',
  link: { target: 'emergency' },
}

const MESSAGES = {
  missing: { title: 'Open Tailkeep', detail: 'To see what is due', target: 'reminders' },
  unreadable: { title: 'Tap to refresh', detail: 'Opens Tailkeep', target: 'reminders' },
  noPets: { title: 'Add a pet', detail: 'To get reminders', target: 'pets' },
  nothingDue: { title: 'All caught up', detail: 'Nothing is due', target: 'reminders' },
} as const

const DEFAULT_AVATAR: WidgetAvatar = { species: 'other', avatarColor: 'sky' }

export function describeWidget(
  snapshot: WidgetSnapshot | SnapshotFailure,
  context: WidgetContext,
): WidgetContent {
  if (typeof snapshot === 'string') return createMessage(snapshot)
  const { hasPets, firstPetAvatar, overflowDueOn } = snapshot
  if (!hasPets) return createMessage('noPets')

  const [firstRow, ...laterRows] = snapshot.items
    .filter(({ endOn }) => !endOn || endOn >= context.today)
    .map((item) => describeItem(item, context))
  if (!firstRow) return createMessage(overflowDueOn ? 'missing' : 'nothingDue', firstPetAvatar)

  const rows: WidgetList['rows'] = [firstRow, ...laterRows]
  const isShortList = rows.length < WIDGET_ITEM_COUNT && !overflowDueOn
  return {
    type: 'list',
    rows,
    footnote: isShortList ? 'Nothing else is due' : '',
    urgentCount: context.isOpenEnded ? undefined : countUrgent(rows, overflowDueOn, context.today),
  }
}

/** Returns the first row or the message, for a layout that has room for one item. */
export function summarizeWidget(content: WidgetContent): {
  target: WidgetTarget
  details: string[]
} {
  if (content.type === 'message') return { target: content, details: [content.detail] }
  const [row] = content.rows
  return { target: row, details: [row.petName, row.dueLabel] }
}

function createMessage(name: keyof typeof MESSAGES, avatar = DEFAULT_AVATAR): WidgetMessage {
  const { title, detail, target } = MESSAGES[name]
  const accessibilityLabel = `${title}. ${detail}`
  return { type: 'message', title, detail, avatar, accessibilityLabel, link: { target } }
}

function describeItem(item: WidgetItem, { today, locale, isOpenEnded }: WidgetContext): WidgetRow {
  const { id, kind, title, petName, avatar, dueOn } = item
  const currentUrgency = getUrgency(dueOn, today)
  // An overdue item stays overdue, whereas "soon" stops being true.
  const urgency = isOpenEnded && currentUrgency === 'soon' ? 'later' : currentUrgency
  const dueLabel = isOpenEnded ? formatDate(dueOn, locale) : formatDueLabel(dueOn, today, locale)
  return {
    kind,
    title,
    petName,
    avatar,
    urgency,
    dueLabel,
    shortDueLabel: urgency === 'overdue' ? 'Overdue' : dueLabel,
    dateLabel: isOpenEnded || urgency === 'later' ? '' : formatWeekdayDate(dueOn, locale),
    accessibilityLabel: `${title} for ${petName}, ${dueLabel}`,
    link: { target: 'reminder', reminderId: id },
  }
}

function countUrgent(
  rows: readonly WidgetRow[],
  overflowDueOn: CalendarDate | undefined,
  today: CalendarDate,
): WidgetList['urgentCount'] {
  const rowCount = rows.filter(({ urgency }) => urgency !== 'later').length
  const hasMore = overflowDueOn !== undefined && getUrgency(overflowDueOn, today) !== 'later'
  const spokenCount = hasMore ? `More than ${rowCount}` : rowCount
  return {
    title: hasMore ? `${rowCount}+` : `${rowCount}`,
    accessibilityLabel: `${spokenCount} overdue or due within ${SOON_DAYS} days`,
  }
}
