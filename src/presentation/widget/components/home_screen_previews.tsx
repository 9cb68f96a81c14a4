import type { LucideIcon } from 'lucide-react-native'
import Calendar from 'lucide-react-native/icons/calendar'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Clock from 'lucide-react-native/icons/clock'
import PhoneCall from 'lucide-react-native/icons/phone-call'
import type { ReactElement } from 'react'
import { SvgXml } from 'react-native-svg'
import type { Urgency } from '@/domain/reminders/due_label'
import {
  WIDGET_HEADING,
  WIDGET_SOS,
  type WidgetContent,
  type WidgetMessage,
  type WidgetRow,
} from '@/domain/widget/widget_content'
import { createStylesHook, useTheme } from '@/hooks/use_theme'
import { SPACING } from '@/theme/geometry'
import { createLogoSvg } from '@/theme/logo'
import { WIDGET_TONES } from '@/theme/widget_colors'
import { PetAvatar } from '../../components/pet_avatar'
import { Column, Row } from '../../components/stack'
import { PreviewBadge, PreviewText } from './preview_parts'

const URGENCY_ICONS: Record<Urgency, LucideIcon> = {
  overdue: CircleAlert,
  soon: Clock,
  later: Calendar,
}

export function WidePreview({ content }: { content: WidgetContent }): ReactElement {
  const styles = useStyles()
  return (
    <Column gap="xs" style={[styles.surface, styles.wide]}>
      <Row justify="space-between">
        <Row gap="xs">
          <SvgXml xml={createLogoSvg(useTheme().colors.primary)} width={16} height={16} />
          <PreviewText color="primary">{WIDGET_HEADING.title}</PreviewText>
        </Row>
        <PreviewBadge icon={PhoneCall} tone="danger" label={WIDGET_SOS.title} />
      </Row>
      {content.type === 'list' ? (
        <>
          {content.rows.map((row, index) => (
            <WideRow key={index} row={row} />
          ))}
          <Footnote text={content.footnote} />
        </>
      ) : (
        <Row isFlexible gap="md" justify="center">
          <Message message={content} />
        </Row>
      )}
    </Column>
  )
}

export function CompactPreview({ content }: { content: WidgetContent }): ReactElement {
  const styles = useStyles()
  return (
    <Column gap="sm" justify="space-between" style={[styles.surface, styles.compact]}>
      {content.type === 'list' ? (
        <>
          {content.rows.map((row, index) => (
            <CompactRow key={index} row={row} />
          ))}
          <Footnote text={content.footnote} />
        </>
      ) : (
        <Message message={content} />
      )}
    </Column>
  )
}

function WideRow({ row }: { row: WidgetRow }): ReactElement {
  return (
    <Row gap="sm">
      <PetAvatar pet={row.avatar} size={30} />
      <Column isFlexible>
        <PreviewText>{row.title}</PreviewText>
        <PreviewText variant="tabLabel" color="muted">
          {row.petName}
        </PreviewText>
      </Column>
      <PreviewBadge
        icon={URGENCY_ICONS[row.urgency]}
        tone={WIDGET_TONES[row.urgency]}
        label={row.dueLabel}
      />
    </Row>
  )
}

function CompactRow({ row }: { row: WidgetRow }): ReactElement {
  const color = row.urgency === 'overdue' ? 'danger' : 'muted'
  return (
    <Column>
      <PreviewText>{row.title}</PreviewText>
      <Row>
        <PreviewText variant="tabLabel" color={color}>
          {row.petName}
        </PreviewText>
        <PreviewText variant="tabLabel" color={color} style={{ flexShrink: 0 }}>
          &nbsp;· {row.shortDueLabel}
        </PreviewText>
      </Row>
    </Column>
  )
}

function Footnote({ text }: { text: string }): ReactElement | null {
  if (!text) return null
  return (
    <Column isFlexible align="center" justify="center">
      <PreviewText variant="tabLabel" color="muted">
        {text}
      </PreviewText>
    </Column>
  )
}

function Message({ message }: { message: WidgetMessage }): ReactElement {
  return (
    <>
      <PetAvatar pet={message.avatar} size={56} />
      <Column>
        <PreviewText variant="rowTitle">{message.title}</PreviewText>
        <PreviewText variant="caption">{message.detail}</PreviewText>
      </Column>
    </>
  )
}

const useStyles = createStylesHook(({ colors }) => ({
  surface: { padding: SPACING.md, borderRadius: 20, backgroundColor: colors.page },
  wide: { width: '100%', maxWidth: 340, minHeight: 166 },
  compact: { width: 158, height: 158 },
}))
