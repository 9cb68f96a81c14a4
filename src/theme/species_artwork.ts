import catFace from '@iconify-icons/fluent-emoji-flat/cat-face'
import dogFace from '@iconify-icons/fluent-emoji-flat/dog-face'
import parrot from '@iconify-icons/fluent-emoji-flat/parrot'
import pawPrints from '@iconify-icons/fluent-emoji-flat/paw-prints'
import rabbitFace from '@iconify-icons/fluent-emoji-flat/rabbit-face'
import turtle from '@iconify-icons/fluent-emoji-flat/turtle'

function toSvg({ body, width, height }: typeof dogFace): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">${body}</svg>`
}

/** An SVG document per species. */
export const SPECIES_ARTWORK = {
  dog: toSvg(dogFace),
  cat: toSvg(catFace),
  bird: toSvg(parrot),
  rabbit: toSvg(rabbitFace),
  reptile: toSvg(turtle),
  other: toSvg(pawPrints),
}
