/* Removes the browser behaviour that a native app does not have. */
html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
  user-select: none;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
}

* {
  scrollbar-width: none;
}

:focus {
  outline: none;
}

/* The properties are set by applyFontScale.ts. */
[data-font-scale] {
  font-size: var(--scaled-font-size) !important;
  line-height: var(--scaled-line-height) !important;
}
