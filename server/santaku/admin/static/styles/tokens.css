/* The app's design tokens (src/lib/themeTokens.ts), for the console and the public pages. */

:root {
  color-scheme: light dark;

  --background: #f8f7ef;
  --surface: #ffffff;
  --surface-muted: #eeeee3;
  --border: #e0e1d3;
  --border-strong: #7c887d;
  --text-primary: #16241b;
  --text-secondary: #55635a;
  --primary: #1e7a45;
  --on-primary: #ffffff;
  --primary-edge: #12542e;
  --primary-subtle: #e0f2e2;
  --primary-text: #17663a;
  --accent: #ffc933;
  --accent-edge: #d69a00;
  --on-accent: #12301e;
  --accent-subtle: #fff2c7;
  --accent-text: #7a5000;
  --danger: #c5362b;
  --danger-subtle: #fce7e1;
  --danger-text: #a82a20;
  --hero-start: #1c7444;
  --hero-end: #0f4d2f;
  --hero-overlay: #0a3a23;
  --on-hero: #ffffff;
  --on-hero-secondary: #d3ebda;

  --radius-tile: 14px;
  --radius-card: 20px;
  --radius-hero: 24px;
  --radius-full: 999px;
  --font-family: Nunito, 'Zen Maru Gothic', sans-serif;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0e1511;
    --surface: #19231c;
    --surface-muted: #253129;
    --border: #303e34;
    --border-strong: #76877a;
    --text-primary: #f1f4ec;
    --text-secondary: #a9b7ac;
    --primary: #5fd08a;
    --on-primary: #06240f;
    --primary-edge: #33935a;
    --primary-subtle: #173824;
    --primary-text: #82dfa5;
    --accent-subtle: #3a300e;
    --accent-text: #ffd866;
    --danger: #ff8d7d;
    --danger-subtle: #3d1d19;
    --danger-text: #ffa99c;
    --hero-start: #1a6a3f;
    --hero-end: #0f452b;
  }
}
