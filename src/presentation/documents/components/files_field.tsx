import { useFormikContext } from 'formik'
import type { ReactElement } from 'react'
import { useWindowDimensions } from 'react-native'
import type { DocumentDetails } from '@/domain/documents/document'
import {
  getTitleFromFileName,
  MAX_DOCUMENT_MEGABYTES,
  MAX_PAGE_COUNT,
} from '@/domain/documents/staged_file'
import type { Staging } from '@/hooks/use_staging_area'
import { createStylesHook } from '@/hooks/use_theme'
import { RADII, SPACING } from '@/theme/geometry'
import { FieldFrame } from '../../components/form/field_frame'
import { IconCircle } from '../../components/icon_circle'
import { Row } from '../../components/stack'
import { Text } from '../../components/text'
import { Touchable } from '../../components/touchable'
import { useFileSources, type FileSource } from '../use_file_sources'
import { useTrackStagedFiles } from '../use_track_staged_files'
import { StagedFiles } from './staged_files'

const MIN_TILE_WIDTH = 72
const LIMITS_HINT = `A PDF or up to ${MAX_PAGE_COUNT} photos, ${MAX_DOCUMENT_MEGABYTES} MB in all.`

/** Collects the files of a new document. A picked file's name fills an empty title. */
export function FilesField({ staging }: { staging: Staging }): ReactElement {
  const { setValues } = useFormikContext<DocumentDetails>()
  const { camera, library, file, errorMessage } = useFileSources(staging, suggestTitle)
  useTrackStagedFiles(staging)

  function suggestTitle(fileName: string): void {
    void setValues((values) => ({
      ...values,
      title: values.title || getTitleFromFileName(fileName),
    }))
  }

  return (
    <FieldFrame label="Pages" hint={staging.isEmpty ? LIMITS_HINT : undefined} error={errorMessage}>
      {staging.isEmpty ? (
        <Row canWrap gap="sm" align="stretch">
          {[camera, library, file].map((source) => (
            <SourceTile key={source.label} {...source} />
          ))}
        </Row>
      ) : (
        <StagedFiles staging={staging} pageSources={[camera, library]} />
      )}
    </FieldFrame>
  )
}

function SourceTile({ label, icon, tone, onPress }: FileSource): ReactElement {
  const styles = useStyles()
  const flexBasis = MIN_TILE_WIDTH * useWindowDimensions().fontScale
  return (
    <Touchable onPress={onPress} style={[styles.tile, { flexBasis }]}>
      <IconCircle icon={icon} tone={tone} size={44} />
      <Text variant="label" align="center">
        {label}
      </Text>
    </Touchable>
  )
}

const useStyles = createStylesHook(({ colors }) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    borderRadius: RADII.card,
  },
}))
