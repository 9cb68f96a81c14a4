import Search from 'lucide-react-native/icons/search'
import X from 'lucide-react-native/icons/x'
import { useState, type ReactElement } from 'react'
import { TextInput } from 'react-native'
import { createStylesHook, useTheme } from '@/hooks/use_theme'
import { RADII, SIZES, SPACING } from '@/theme/geometry'
import { FONT_FAMILIES, MAX_FONT_SCALE, TEXT_VARIANTS } from '@/theme/typography'
import { IconButton } from './icon_button'
import { Row } from './stack'

interface SearchInputProps {
  label: string
  value: string
  onChange(value: string): void
}

export function SearchInput({ label, value, onChange }: SearchInputProps): ReactElement {
  const styles = useStyles()
  const { colors } = useTheme()
  const [isFocused, setIsFocused] = useState(false)
  return (
    <Row gap="sm" style={[styles.frame, isFocused && { borderColor: colors.primary }]}>
      <Search size={18} color={colors.muted} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          size={18}
          color="muted"
          label="Clear search"
          onPress={() => onChange('')}
        />
      )}
    </Row>
  )
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: {
    paddingLeft: SPACING.lg,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADII.pill,
    backgroundColor: colors.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.touchTarget,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: TEXT_VARIANTS.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}))
