/* The app's design tokens (src/lib/themeTokens.ts). */

@font-face {
  font-family: Nunito;
  font-weight: 200 1000;
  font-display: swap;
  src: url('../fonts/nunito.woff2') format('woff2');
}

@font-face {
  font-family: 'Zen Maru Gothic';
  font-weight: 400 600;
  font-display: swap;
  src: url('../fonts/zen-maru-gothic-500.woff2') format('woff2');
}

@font-face {
  font-family: 'Zen Maru Gothic';
  font-weight: 700 900;
  font-display: swap;
  src: url('../fonts/zen-maru-gothic-700.woff2') format('woff2');
}

:root {
  color-scheme: light dark;

  --background: light-dark(#f8f7ef, #0e1511);
  --surface: light-dark(#ffffff, #19231c);
  --surface-muted: light-dark(#eeeee3, #253129);
  --border: light-dark(#e0e1d3, #303e34);
  --border-strong: light-dark(#7c887d, #76877a);
  --text-primary: light-dark(#16241b, #f1f4ec);
  --text-secondary: light-dark(#55635a, #a9b7ac);
  --primary: light-dark(#1e7a45, #5fd08a);
  --on-primary: light-dark(#ffffff, #06240f);
  --primary-edge: light-dark(#12542e, #33935a);
  --primary-subtle: light-dark(#e0f2e2, #173824);
  --primary-text: light-dark(#17663a, #82dfa5);
  --accent: #ffc933;
  --accent-edge: #d69a00;
  --on-accent: #12301e;
  --accent-subtle: light-dark(#fff2c7, #3a300e);
  --accent-text: light-dark(#7a5000, #ffd866);
  --danger: light-dark(#c5362b, #ff8d7d);
  --danger-subtle: light-dark(#fce7e1, #3d1d19);
  --danger-text: light-dark(#a82a20, #ffa99c);
  --hero-start: light-dark(#1c7444, #1a6a3f);
  --hero-end: light-dark(#0f4d2f, #0f452b);
  --hero-overlay: #0a3a23;
  --on-hero: #ffffff;
  --on-hero-secondary: #d3ebda;

  --radius-tile: 14px;
  --radius-card: 20px;
  --radius-hero: 24px;
  --radius-full: 999px;
  --font-family: Nunito, 'Zen Maru Gothic', sans-serif;
}
