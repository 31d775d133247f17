import { AxeBuilder } from '@axe-core/playwright';

import { expect, test } from '../support/test';
import { SMALL_PHONE } from './devices';
import { runScenario } from './runScenario';
import { SCENARIOS } from './scenarios';

const MIN_TARGET_SIZE = 44;
const CONTROL_ROLES = ['button', 'link', 'radio', 'switch', 'tab', 'textbox'];

async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

function locateControls(page, options) {
  return CONTROL_ROLES.map((role) => page.getByRole(role, options)).reduce((left, right) =>
    left.or(right),
  );
}

function findUnnamedControls(page) {
  return locateControls(page, { name: /^$/ }).evaluateAll((controls) =>
    controls.map(({ outerHTML }) => outerHTML),
  );
}

function findSmallControls(page) {
  return locateControls(page).evaluateAll(
    (controls, minSize) =>
      controls
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
        .map(({ outerHTML }) => outerHTML),
    MIN_TARGET_SIZE,
  );
}

test.describe.configure({ mode: 'parallel', timeout: 300_000 });

for (const scenario of SCENARIOS) {
  test(`every state is accessible: ${scenario.name}`, async ({ page, signIn }) => {
    await runScenario(scenario, {
      page,
      signIn,
      locale: 'en',
      devices: [SMALL_PHONE],
      inspectVariant: async ({ stateName, colorScheme }) => {
        const findings = {
          violations: await findSeriousViolations(page),
          unnamedControls: await findUnnamedControls(page),
          smallControls: await findSmallControls(page),
        };
        expect
          .soft(findings, `${stateName}, ${colorScheme}`)
          .toEqual({ violations: [], unnamedControls: [], smallControls: [] });
      },
    });
  });
}
