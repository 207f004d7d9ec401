import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { createStandardNotice, type LicenseNotice, PROJECT_ROOT } from './notice';

/** Expo and React Native declare these build tools as dependencies, but none is bundled. */
const BUILD_TOOL_PATTERNS = [
  /^@babel\/(?!runtime)/,
  /^babel-/,
  /^@types\//,
  /^@expo\/(cli|config|env|fingerprint|image-utils|local-build|prebuild|metro$|metro-config)/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)/,
  /^(expo-modules-autolinking|metro-source-map|commander|tinyglobby|yargs)$/,
];

const manifestSchema = z.object({
  name: z.string(),
  license: z.string().default('Unstated'),
  homepage: z.string().optional(),
  dependencies: z.record(z.string(), z.string()).default({}),
});

function readManifest(directory: string): z.infer<typeof manifestSchema> {
  const text = readFileSync(path.join(directory, 'package.json'), 'utf8');
  return manifestSchema.parse(JSON.parse(text));
}

function resolvePackageDirectory(name: string, baseDirectory: string): string {
  const directory = path.join(baseDirectory, 'node_modules', name);
  if (baseDirectory === PROJECT_ROOT || existsSync(directory)) return directory;
  return resolvePackageDirectory(name, path.dirname(baseDirectory));
}

function readNotice(directory: string): LicenseNotice {
  const { name, license, homepage } = readManifest(directory);
  const licenseFile = readdirSync(directory)
    .sort()
    .find((fileName) => /^(licen[cs]e|copying)/i.test(fileName));
  if (!licenseFile) return createStandardNotice(name, license, `the ${name} authors`, homepage);
  return { name, license, text: readFileSync(path.join(directory, licenseFile), 'utf8') };
}

/** Notices for the transitive production dependencies, one per package name. */
export function listPackageNotices(): LicenseNotice[] {
  // Iterating a Set also visits the entries added during the loop.
  const directories = new Set([PROJECT_ROOT]);
  for (const directory of directories) {
    for (const name of Object.keys(readManifest(directory).dependencies)) {
      const isBuildTool = BUILD_TOOL_PATTERNS.some((pattern) => pattern.test(name));
      if (!isBuildTool) directories.add(resolvePackageDirectory(name, directory));
    }
  }
  directories.delete(PROJECT_ROOT);
  const notices = [...directories].map(readNotice);
  return [...new Map(notices.map((notice) => [notice.name, notice])).values()];
}
