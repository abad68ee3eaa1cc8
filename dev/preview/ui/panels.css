/* The layout of the preview, and the panels beside the phone. */
.workbench {
  display: grid;
  grid-template: 100vh / 300px minmax(0, max-content) 300px;
  justify-content: center;
  padding-inline: 20px;
}

.panel {
  display: flex;
  flex-direction: column;
  justify-content: safe center;
  gap: 12px;
  padding-block: 20px;
  overflow-y: auto;
}

@media (width < 960px) {
  .workbench {
    grid-template: 100vh auto / repeat(auto-fit, minmax(290px, 1fr));
    column-gap: 12px;
  }

  .stage {
    grid-area: 1 / 1 / 2 / -1;
  }
}

.card {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 10px;
  padding: 14px 16px;
  border-radius: 16px;
  background: var(--card);
}

.card :is(h1, h2, p, ol, ul) {
  margin: 0;
  padding: 0;
  list-style: none;
}

h1 {
  display: flex;
  align-items: center;
  gap: 10px;
  font: 17px Inter-Bold;
}

h1 img {
  width: 32px;
  border-radius: 8px;
}

h2 {
  font: 14px Inter-SemiBold;
}

p {
  color: var(--secondary);
  font-family: Inter-Regular;
}

.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

.buttons {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
}

button,
input {
  border: 0;
  color: inherit;
  font: inherit;
}

button:enabled,
label {
  cursor: pointer;
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  height: 36px;
  padding-inline: 12px;
  border-radius: 10px;
  background: var(--fill);
  white-space: nowrap;
}

.button.primary {
  background: var(--primary);
  color: #fff;
}

.button:active {
  opacity: 0.7;
}

.button:disabled {
  opacity: 0.4;
}

.segments {
  display: flex;
  width: 212px;
  padding: 2px;
  border-radius: 9px;
  background: var(--fill);
}

.segments button {
  flex: auto;
  height: 26px;
  border-radius: 7px;
  background: none;
  font-size: 12px;
}

.segments [aria-pressed='true'] {
  background: var(--selected);
  box-shadow: 0 1px 3px rgb(0 0 0 / 18%);
}

[role='switch'] {
  appearance: none;
  width: 36px;
  height: 22px;
  margin: 0;
  border-radius: 11px;
  background: radial-gradient(circle, #fff 8.5px, transparent 9.5px) left / 22px
    no-repeat light-dark(#c7c7cc, #545458);
  cursor: inherit;
  transition: background 150ms;
}

[role='switch']:checked {
  background-color: var(--primary);
  background-position: right;
}

[type='url'] {
  flex: 1;
  min-width: 0;
  height: 36px;
  padding-inline: 10px;
  border-radius: 10px;
  background: var(--fill);
}

.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.chips li {
  padding: 4px 10px;
  border-radius: 12px;
  background: var(--fill);
  font-size: 12px;
  user-select: all;
}

.lines {
  max-height: 30vh;
  overflow-y: auto;
  overflow-wrap: anywhere;
  white-space: pre-line;
}

.lines li + li {
  margin-top: 6px;
  padding-top: 6px;
  border-top: 1px solid var(--border);
  color: var(--secondary);
}

.lines[data-active='true'] li:first-child {
  color: light-dark(var(--primary), #6cb4ff);
}
