import Check from 'lucide-react-native/icons/check'
import type { ReactElement, ReactNode } from 'react'
import { createStylesHook, useTheme } from '@/hooks/use_theme'
import { RADII, SIZES, SPACING } from '@/theme/geometry'
import type { Action } from '../button'
import { RowContent } from '../list_row'
import { Touchable } from '../touchable'
import { Sheet, type SheetProps } from './sheet'

export interface SheetOption extends Action {
  description?: string
  leading?: ReactNode
  /** Set on every option of a single choice; omitted for commands. */
  isSelected?: boolean
}

/** Choosing an option also closes the sheet. */
export function OptionSheet({
  options,
  ...sheetProps
}: SheetProps & { options: readonly SheetOption[] }): ReactElement {
  const styles = useStyles()
  const { colors } = useTheme()
  return (
    <Sheet {...sheetProps}>
      {options.map(({ label, description, leading, isSelected, onPress }, index) => (
        <Touchable
          key={index}
          role={isSelected === undefined ? 'button' : 'radio'}
          aria-label={label}
          aria-checked={isSelected}
          accessibilityHint={description}
          style={[styles.option, isSelected && styles.selectedOption]}
          onPress={() => {
            sheetProps.onClose()
            onPress()
          }}
        >
          <RowContent
            title={label}
            subtitle={description}
            leading={leading}
            accessory={isSelected && <Check size={20} color={colors.primary} />}
          />
        </Touchable>
      ))}
    </Sheet>
  )
}

const useStyles = createStylesHook(({ colors }) => ({
  option: {
    minHeight: SIZES.button,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  selectedOption: { borderColor: colors.primary, backgroundColor: colors.tint },
}))
