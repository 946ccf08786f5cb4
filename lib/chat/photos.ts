import { Platform } from "react-native"
import { File, Paths } from "expo-file-system"
import { ImageManipulator, SaveFormat } from "expo-image-manipulator"
import { type ImagePickerAsset, launchImageLibraryAsync } from "expo-image-picker"

import { Refusal } from "@/core/contract/reasons"
import { MAX_PHOTO_BYTES, PHOTO_PATH, PHOTO_SIZE } from "@/core/contract/threads"
import { api } from "@/lib/api/client"

/** The picker and the converter each leave a copy in the app's cache folder. */
function discardCopy(uri: string): void {
  if (Platform.OS !== "web" && uri.startsWith(Paths.cache.uri)) new File(uri).delete()
}

/** Phones save HEIC, which the server does not read, so every photo leaves as a small JPEG. */
async function toJpeg(asset: ImagePickerAsset): Promise<string> {
  if ((asset.fileSize ?? 0) > MAX_PHOTO_BYTES) throw new Refusal("photo_too_large")
  const edit = ImageManipulator.manipulate(asset.uri)
  if (Math.max(asset.width, asset.height) > PHOTO_SIZE) {
    edit.resize(asset.width > asset.height ? { width: PHOTO_SIZE } : { height: PHOTO_SIZE })
  }
  const image = await edit.renderAsync()
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.9 })).uri
}

/** Lets the person choose a photo, uploads it and gives its address. Null if they chose none. */
export async function attachPhoto(): Promise<string | null> {
  const uri = await launchImageLibraryAsync({ mediaTypes: "images" })
    .then(({ assets }) => {
      const [asset] = assets ?? []
      return asset && toJpeg(asset).finally(() => discardCopy(asset.uri))
    })
    .catch((error) => {
      throw error instanceof Refusal ? error : new Refusal("not_an_image")
    })
  if (!uri) return null
  const form = new FormData()
  form.append(
    "photo",
    Platform.OS === "web" ? await (await fetch(uri)).blob() : new File(uri),
    "photo.jpg",
  )
  return (await api("uploadPhoto", { form }).finally(() => discardCopy(uri))).photo_url
}

/** A photo needs the token, which an image element cannot send, and must not be cached on disk. */
export async function fetchPhoto(photoUrl: string): Promise<string> {
  const blob = await api("photo", { params: { id: photoUrl.slice(PHOTO_PATH.length) } })
  return new Promise((resolve, reject) => {
    const reader = new FileReader()
    reader.onload = () => resolve(String(reader.result))
    reader.onerror = reject
    reader.readAsDataURL(blob)
  })
}
