/* The phone's body, screen and system bars. */
.stage {
  display: grid;
  place-content: center;
  min-width: 0;
  min-height: 0;
  padding-inline: 32px;
}

.phone-body {
  background: #0a0a0b;
  box-shadow:
    inset 0 0 0 2px #4a4c52,
    0 18px 36px -12px rgb(0 0 0 / 40%);
}

.screen {
  position: relative;
  overflow: clip;
  border-radius: var(--screen-radius, 0);
  background: #000;
  color: #000;
}

.screen[data-dark='true'] {
  color: #fff;
}

.screen iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}

.status-bar {
  position: absolute;
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 4px 26px 0 44px;
  font: 16px Inter-SemiBold;
  pointer-events: none;
}

.status-bar[data-compact='true'] {
  padding: 0 8px;
  font-size: 12px;
}

.status-bar svg {
  display: block;
  height: 0.8em;
  fill: currentColor;
}

.home-bar {
  position: absolute;
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
  pointer-events: none;
}

.home-screen {
  position: absolute;
  inset: 0;
  display: grid;
  place-content: center;
  background: linear-gradient(160deg, #39465e, #11151d);
}

.home-screen button {
  display: grid;
  justify-items: center;
  gap: 8px;
  border: 0;
  background: none;
  color: #fff;
  font: inherit;
  cursor: pointer;
}

.home-screen img {
  width: 64px;
  border-radius: 15px;
}

.home-screen small {
  font-size: 11px;
  opacity: 0.75;
}
