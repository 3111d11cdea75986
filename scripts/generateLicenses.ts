import { writeFile } from 'node:fs/promises';

import { getProjectLicenses } from 'generate-license-file';

const OUTPUT_PATH = 'assets/licenses.json';

/** The `LICENSE` file of these packages covers their code, and `LICENSE_FONT` the font. */
const FONT_PACKAGES = ['@expo-google-fonts/inter', '@expo-google-fonts/roboto-condensed'];

/** Build tools and browser code that runtime packages depend on. No phone bundle contains them. */
const UNBUNDLED_PACKAGES = [
  /^(@babel\/(?!runtime)|babel-|metro(?!-runtime)|@types\/|@jest\/|jest|@testing-library\/)/,
  /^@expo\/(cli|config|env|fingerprint|image-utils|local-build|plist|prebuild|metro(?!-runtime))/,
  /^@react-native\/(babel|codegen|community-cli|gradle|jest|metro)/,
  /^(expo-modules-autolinking|find-up|hermes-compiler|plist|react-devtools-core|typescript|yargs)@/,
  /^(react-dom|react-native-web|react-test-renderer|vaul)@/,
];

/** Joins hard-wrapped lines and drops horizontal rules, so that the text reflows on a narrow screen. */
function splitParagraphs(text: string): string[] {
  return text
    .replace(/^[-=]{3,}\s*$/gm, '')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
}

/** Most licences differ only in their copyright line, so each paragraph is stored once. */
async function generateLicenses(): Promise<void> {
  const licenses = await getProjectLicenses('package.json', {
    omitVersions: true,
    exclude: UNBUNDLED_PACKAGES.map(String),
    replace: Object.fromEntries(
      FONT_PACKAGES.map((name) => [name, `node_modules/${name}/LICENSE_FONT`]),
    ),
  });
  const entries = licenses
    .flatMap(({ content, notices, dependencies }) =>
      dependencies.map((name) => ({
        name,
        paragraphs: [content, ...notices].flatMap(splitParagraphs),
      })),
    )
    .sort((first, second) => first.name.localeCompare(second.name, 'en'));
  const paragraphs = [...new Set(entries.flatMap((entry) => entry.paragraphs))];
  const paragraphIndexesByPackage = Object.fromEntries(
    entries.map((entry) => [entry.name, entry.paragraphs.map((text) => paragraphs.indexOf(text))]),
  );
  await writeFile(OUTPUT_PATH, JSON.stringify({ paragraphIndexesByPackage, paragraphs }));
}

void generateLicenses();
