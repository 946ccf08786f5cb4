const { transformIgnorePatterns } = require("jest-expo/jest-preset")

const ALSO_COMPILED = "@shopify|lucide-react-native|nativewind|@gorhom"

/** The app's tests, once as each phone platform. The rest run under Vitest. */
module.exports = {
  testTimeout: 240_000,
  projects: ["ios", "android"].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["app", "components", "lib"],
    testMatch: ["**/*.test.{ts,tsx}"],
    setupFilesAfterEnv: ["<rootDir>/components/testing/setup.tsx"],
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace("(?!(", `(?!(${ALSO_COMPILED}|`),
    ),
    moduleNameMapper: {
      "^@/(.*)$": "<rootDir>/$1",
      "^lucide-react-native/icons/(.*)$":
        "<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js",
    },
  })),
}
