import { useEffect, useState } from 'react'
import { useStore } from 'zustand'
import type { StagingArea, StagingState } from '@/services/documents/staging_area'
import { useServices } from './app_context'

export interface Staging extends StagingState {
  area: StagingArea
  /** Whether no file is staged or pending. */
  isEmpty: boolean
}

/** Returns a staging area whose files are erased when the component unmounts. */
export function useStagingArea(): Staging {
  const { documents, reportError } = useServices()
  const [area] = useState(documents.createStagingArea)
  const { files, pendingCount } = useStore(area.store)
  useEffect(() => () => void area.clear().catch(reportError), [area, reportError])
  return { area, files, pendingCount, isEmpty: files.length + pendingCount === 0 }
}
