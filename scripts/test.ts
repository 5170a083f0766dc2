import { installChromium } from './chromium';
import { runStep } from './run';

runStep('Linting.', 'npm run --silent lint');
runStep('Checking types.', 'npm run --silent typecheck');
runStep('Building.', 'npm run --silent build');
runStep('Testing the rules, the server and the data path.', 'vitest run');
runStep('Rendering the screens as on iOS and Android.', 'npm exec --workspace frontend -- jest');
runStep(
  'Exporting the Android and iOS bundles.',
  // Hermes's compiler has no build for Linux on Arm, and the bundles are only a check.
  'npm exec --workspace frontend -- expo export --platform android --platform ios --no-bytecode',
);
installChromium();
runStep('Testing in the browser.', 'playwright test');
