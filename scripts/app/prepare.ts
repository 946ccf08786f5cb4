import { cpSync } from "node:fs"

import { runNode } from "./run"

const WEB_FONTS = ["noto-sans-jp", "inter"]
const NOT_UPRIGHT_TEXT = /-(italic|opsz|standard)\b/

/** Makes the generated files that the app needs: the offline word list and the web fonts. */
export function prepareApp(): void {
  runNode(["--import", "tsx", "scripts/dictionary/bundle.ts"])
  for (const font of WEB_FONTS) {
    for (const part of ["index.css", "LICENSE", "files"]) {
      cpSync(`node_modules/@fontsource-variable/${font}/${part}`, `public/fonts/${font}/${part}`, {
        recursive: true,
        filter: (path) => !NOT_UPRIGHT_TEXT.test(path),
      })
    }
  }
}
