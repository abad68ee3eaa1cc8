/* The theme and typeface of the preview's own interface. */
@import '../fonts.css';

:root {
  color-scheme: light dark;
  --background: light-dark(#eceef2, #101113);
  --card: light-dark(#ffffff, #1c1c1e);
  --fill: light-dark(#f2f2f7, #2c2c2e);
  --selected: light-dark(#ffffff, #545458);
  --text: light-dark(#000000, #ffffff);
  --secondary: light-dark(#636368, #aeaeb2);
  --border: light-dark(#e5e5e5, #38383a);
  --primary: #0761e0;
}

* {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    13px/1.4 Inter-Medium,
    sans-serif;
  -webkit-font-smoothing: antialiased;
}
