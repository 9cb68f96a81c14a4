import type { PetHistory } from '@/domain/export/pet_history'
import type { Pet } from '@/domain/pets/pet'
import {
  getVaccineCardContent,
  type CardContext,
  type VaccineCard,
} from '@/domain/wallet/vaccine_card'
import type { FileStore } from '@/ports/device/file_store'
import { AVATAR_BACKGROUNDS } from '@/theme/colors'
import { createLogoSvg } from '@/theme/logo'
import { SPECIES_ARTWORK } from '@/theme/species_artwork'
import { WALLET_CARD_COLORS } from '@/theme/wallet_card'
import { readImageDataUri } from '../export/image_data_uri'

const CIRCLE = 'cx="50" cy="50" r="50"'

export async function buildVaccineCard(
  documentFiles: FileStore,
  history: PetHistory,
  context: CardContext,
): Promise<VaccineCard> {
  const photoUri = await readImageDataUri(documentFiles, history.pet.photoPath)
  const logo = createLogoSvg(WALLET_CARD_COLORS.foreground)
  const iconBackground = `<rect width="100" height="100" fill="${WALLET_CARD_COLORS.background}"/>`
  return {
    ...getVaccineCardContent(history, context),
    colors: WALLET_CARD_COLORS,
    images: {
      logo,
      icon: createSquareSvg(iconBackground + centerArtwork(logo)),
      thumbnail: photoUri ? createPhotoSvg(photoUri) : createAvatarSvg(history.pet),
    },
  }
}

function createPhotoSvg(photoUri: string): string {
  return createSquareSvg(
    `<clipPath id="circle"><circle ${CIRCLE}/></clipPath>
    <image width="100" height="100" preserveAspectRatio="xMidYMid slice" clip-path="url(#circle)" xlink:href="${photoUri}"/>`,
  )
}

function createAvatarSvg({ avatarColor, species }: Pet): string {
  const background = `<circle ${CIRCLE} fill="${AVATAR_BACKGROUNDS[avatarColor]}"/>`
  return createSquareSvg(background + centerArtwork(SPECIES_ARTWORK[species]))
}

function centerArtwork(svg: string): string {
  return `<g transform="translate(18 18) scale(0.64)">${svg}</g>`
}

function createSquareSvg(content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" xmlns:xlink="http://www.w3.org/1999/xlink" viewBox="0 0 100 100">${content}</svg>`
}
