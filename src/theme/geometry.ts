export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const

export const RADII = { input: 10, card: 16, sheet: 24, pill: 999 } as const

export const SIZES = { touchTarget: 44, button: 52, input: 48, chip: 36, addButton: 56 } as const

/** The bottom padding that lets a list's last row scroll clear of the add button. */
export const ADD_BUTTON_CLEARANCE = SIZES.addButton + 2 * SPACING.lg
