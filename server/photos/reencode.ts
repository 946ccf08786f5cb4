import sharp from "sharp"

import { Refusal } from "@/core/contract/reasons"

const PHOTO_FORMATS = ["jpeg", "png", "webp"]
const MAX_PIXELS = 110_000_000

/** A new upright JPEG of the pixels alone, so that no location or other metadata is kept. */
export async function reencode(
  bytes: Buffer,
  size: number,
  fit: "inside" | "cover",
): Promise<Buffer> {
  try {
    const image = sharp(bytes, { limitInputPixels: false })
    const { format, width, height } = await image.metadata()
    if (!PHOTO_FORMATS.includes(format)) throw new Refusal("not_an_image")
    if (width * height > MAX_PIXELS) {
      throw new Refusal("photo_too_large", "A photo can have 110 megapixels at most.")
    }
    return await image
      .autoOrient()
      .resize(size, size, { fit, withoutEnlargement: fit === "inside" })
      .flatten({ background: "white" })
      .jpeg({ quality: 82 })
      .toBuffer()
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal("not_an_image")
  }
}
