import { Skia } from '@shopify/react-native-skia'

/** Draws the square SVG document `source` as a PNG of `size` by `size` pixels. */
export async function rasterizeSvg(source: string, size: number): Promise<Uint8Array> {
  const svg = Skia.SVG.MakeFromString(source)
  const surface = Skia.Surface.Make(size, size)
  if (!svg || !surface) throw new Error(`Skia cannot rasterize the SVG at size ${size}`)
  surface.getCanvas().drawSvg(svg, size, size)
  return surface.makeImageSnapshot().encodeToBytes()
}
