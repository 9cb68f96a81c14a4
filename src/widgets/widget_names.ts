// The system identifies a placed widget by these names. Renaming one removes it from users' screens.
export const HOME_SCREEN_WIDGET_NAME = 'ComingUpWidget'
export const LOCK_SCREEN_WIDGET_NAME = 'NextDueWidget'
