/** Bundles the server and its command into one file, which runs without TypeScript. */
import { buildSync } from "esbuild"

buildSync({
  entryPoints: ["server/cli.ts"],
  outfile: "dist/cli.cjs",
  bundle: true,
  platform: "node",
  target: "node20",
  packages: "external",
  define: { "import.meta.url": "bundleUrl" },
  banner: {
    js: '#!/usr/bin/env node\n"use strict"\nconst bundleUrl = require("node:url").pathToFileURL(__filename).href;',
  },
})
