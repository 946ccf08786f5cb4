import sharp from "sharp"

/** A plain picture, ready for `.jpeg()` or another format. */
export function picture(width = 40, height = 30) {
  return sharp({ create: { width, height, channels: 3, background: "teal" } })
}

export const SMALL_JPEG = await picture().jpeg().toBuffer()
