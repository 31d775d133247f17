import { readFileSync } from 'node:fs';
import path from 'node:path';

import { COLORS, RADII } from '@/lib/themeTokens';

const STYLESHEET_PATH = path.join(__dirname, '../server/santaku/admin/static/styles/tokens.css');
const [lightRules, darkRules] = readFileSync(STYLESHEET_PATH, 'utf8').split('@media');

function toCamelCase(name) {
  return name.replace(/-(\w)/g, (_, letter) => letter.toUpperCase());
}

function parseProperties(rules, pattern, parseValue) {
  return Object.fromEntries(
    [...rules.matchAll(pattern)].map(([, name, value]) => [toCamelCase(name), parseValue(value)]),
  );
}

function parseColors(rules) {
  return parseProperties(rules, /--([\w-]+): (#\w+);/g, (value) => value.toUpperCase());
}

test.each([
  ['light', lightRules],
  ['dark', lightRules + darkRules],
])('the server’s pages have the app’s %s colors', (scheme, rules) => {
  const colors = parseColors(rules);

  expect(colors).toHaveProperty('background');
  expect(COLORS[scheme]).toMatchObject(colors);
});

test('the server’s pages have the app’s radii', () => {
  const { tile, card, hero } = RADII;

  const radii = parseProperties(lightRules, /--radius-(\w+): (\d+)px;/g, Number);

  expect(radii).toMatchObject({ tile, card, hero });
});
