import { test } from '../support/test';
import { DEVICES, formatDeviceSize } from './devices';
import { runScenario } from './runScenario';
import { SCENARIOS } from './scenarios';

for (const scenario of SCENARIOS) {
  const deviceGroups = scenario.hasFixedViewport ? DEVICES.map((device) => [device]) : [DEVICES];

  for (const devices of deviceGroups) {
    const sizes = devices.map(formatDeviceSize).join(', ');

    test(`${scenario.name} (${sizes})`, async ({ page, signIn, locale: languageTag }) => {
      const locale = languageTag === 'ja-JP' ? 'ja' : 'en';
      await runScenario(scenario, {
        page,
        signIn,
        locale,
        devices,
        inspectVariant: ({ stateName, device, colorScheme }) =>
          page.screenshot({
            path: `screenshots/${locale}-${colorScheme}-${formatDeviceSize(device)}/${stateName}.png`,
          }),
      });
    });
  }
}
