import type { ComponentType } from 'react'
import type { PageProps, RootRoutes } from '@/presentation/navigation/routes'

/** Maps each of `Routes` to its page. A form or task slides up; other pages slide in. */
export type ScreenRegistry<Routes> = {
  [Name in keyof Routes & keyof RootRoutes]: {
    page: ComponentType<PageProps<Name>>
    slidesUp?: boolean
  }
}
