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
