import { installChromium } from './chromium';
import { EXPO_EXPORT, runSideBySide, runStep } from './run';

installChromium();
runStep('Building.', 'npm run --silent build');
await runSideBySide({
  // The longest go first.
  browser: 'playwright test',
  // Each further worker would compile React Native again.
  native: 'npm exec --workspace frontend -- jest --runInBand',
  // Hermes's compiler has no build for Linux on Arm, and the bundles are only a check.
  bundles: `${EXPO_EXPORT} --platform android --platform ios --no-bytecode`,
  lint: 'npm run --silent lint',
  vitest: 'vitest run',
  types: 'npm run --silent typecheck',
});
