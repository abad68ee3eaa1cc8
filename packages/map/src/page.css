/* Fonts, the full-screen map and the vehicle marker. */
@font-face {
  font-family: Inter;
  font-weight: 500;
  font-display: swap;
  src: url('@fontsource/inter/files/inter-latin-500-normal.woff2');
}

@font-face {
  font-family: Inter;
  font-weight: 600;
  font-display: swap;
  src: url('@fontsource/inter/files/inter-latin-600-normal.woff2');
}

/* The map's land colour, until its first frame. */
html {
  background: #f4f3f0;
}

@media (prefers-color-scheme: dark) {
  html {
    background: #1f2329;
  }
}

body {
  margin: 0;
  overflow: hidden;
  overscroll-behavior: none;
}

.map.leaflet-container {
  position: fixed;
  inset: 0;
  background: none;
  -webkit-touch-callout: none;
  -webkit-user-select: none;
  user-select: none;
}

.map:focus:not(:focus-visible) {
  outline: none;
}

.vehicle {
  position: absolute;
  top: 0;
  left: 0;
  /* Leaflet gives the canvas a z-index of 100. */
  z-index: 101;
  width: 56px;
  height: 56px;
  border-radius: 50%;
  background: #fff url('./images/vehicleArrow.svg') center / 36px no-repeat;
  box-shadow:
    0 0 0 1px rgb(0 0 0 / 8%),
    0 3px 10px rgb(0 0 0 / 35%);
  pointer-events: none;
  will-change: transform;
}
