import { exportBundle, formatMegabytes } from './exportBundle';

const FORBIDDEN_SOURCE_PATTERN = /^(dev|tests|evaluation|functions)\//;

for (const platform of ['ios', 'android'] as const) {
  const { codeBytes, assetBytes, sourcePaths } = exportBundle(platform);
  if (!sourcePaths.includes('src/App.tsx')) {
    throw new Error(
      `The ${platform} source map does not list src/App.tsx, so it cannot be checked.`,
    );
  }
  const forbiddenPaths = sourcePaths.filter((sourcePath) =>
    FORBIDDEN_SOURCE_PATTERN.test(sourcePath),
  );
  if (forbiddenPaths.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenPaths.join(', ')}.`);
  }
  console.log(
    `${platform}: ${formatMegabytes(codeBytes)} of code, ${formatMegabytes(assetBytes)} of assets`,
  );
}
