/* The link page: a bottom sheet on a phone, a floating card on a wide screen. */
.link-page {
  --background: #fcfcfc;
  --alternate: #f2f2f7;
  --text: #000;
  --secondary: #6c6c70;
  --border: #e5e5e5;
  --link: #0761e0;
  --shadow: 0 2px 16px rgb(0 0 0 / 14%);

  position: fixed;
  inset: 0;
  display: flex;
  flex-direction: column;
  align-items: flex-start;
  color: var(--text);
  font:
    500 1rem/1.35 Inter,
    system-ui,
    sans-serif;
  pointer-events: none;
}

@media (prefers-color-scheme: dark) {
  .link-page {
    --background: #1c1c1e;
    --alternate: #2c2c2e;
    --text: #fff;
    --secondary: #aeaeb2;
    --border: #38383a;
    --link: #6cb4ff;
    --shadow: 0 0 0 1px #38383a, 0 2px 16px rgb(0 0 0 / 45%);
  }
}

.link-page > * {
  box-sizing: border-box;
  background: var(--background);
  pointer-events: auto;
}

.brand {
  display: flex;
  align-items: center;
  gap: 8px;
  margin: calc(12px + env(safe-area-inset-top)) 12px 0;
  padding: 8px 14px 8px 8px;
  border-radius: 16px;
  box-shadow: var(--shadow);
  font-weight: 600;
}

.brand img {
  width: 28px;
  height: 28px;
}

.attribution {
  margin: auto 8px 8px;
  padding: 3px 8px;
  border-radius: 8px;
  color: var(--secondary);
  font-size: 0.6875rem;
  text-decoration: none;
}

.card {
  width: 100%;
  max-height: 65%;
  overflow-y: auto;
  overflow-wrap: anywhere;
  padding: 20px 16px calc(16px + env(safe-area-inset-bottom));
  border-radius: 22px 22px 0 0;
  box-shadow: var(--shadow);
}

.card:empty {
  display: none;
}

.title,
.duration {
  margin: 0;
  font-size: 1.5rem;
  font-weight: 600;
  letter-spacing: -0.02em;
  line-height: 1.2;
}

.duration {
  font-size: 2rem;
}

.distance {
  margin-left: 2px;
  color: var(--secondary);
  font-size: 1.0625rem;
  font-weight: 500;
  letter-spacing: 0;
  white-space: nowrap;
}

.detail {
  margin: 4px 0 0;
  color: var(--secondary);
  font-size: 0.9375rem;
}

.endpoints {
  margin: 16px 0 0;
  padding: 0 0 0 14px;
  border-radius: 14px;
  background: var(--alternate);
  list-style: none;
}

.endpoints li {
  display: flex;
  align-items: center;
  gap: 12px;
}

.endpoints .label {
  flex: 1;
  padding: 13px 14px 13px 0;
}

.endpoints .start {
  --icon: var(--link);
}

.endpoints .end {
  --icon: #e5322d;
}

.endpoints .end .label {
  border-top: 1px solid var(--border);
}

.endpoints svg,
.button svg {
  flex: none;
  width: 20px;
  height: 20px;
  color: var(--icon, inherit);
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  width: 100%;
  min-height: 52px;
  margin-top: 16px;
  border: 0;
  border-radius: 14px;
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}

.button:active {
  opacity: 0.75;
}

.button:focus-visible {
  outline: 3px solid var(--link);
  outline-offset: 2px;
}

.button.primary {
  background: #0761e0;
  color: #fff;
}

.button.secondary {
  margin-top: 8px;
  background: var(--alternate);
  color: var(--link);
}

.notice {
  display: grid;
  justify-items: center;
  gap: 4px;
  padding: 8px 16px 12px;
  text-align: center;
  text-wrap: balance;
}

.notice .title {
  font-size: 1.25rem;
}

.notice-icon {
  display: grid;
  place-items: center;
  width: 56px;
  height: 56px;
  margin-bottom: 8px;
  border-radius: 50%;
  background: var(--alternate);
  color: var(--link);
}

.spinner {
  width: 24px;
  height: 24px;
  margin: 16px 0 4px;
  border: 3px solid var(--border);
  border-top-color: var(--link);
  border-radius: 50%;
}

@media (prefers-reduced-motion: no-preference) {
  .spinner {
    animation: rotate 0.9s linear infinite;
  }
}

@keyframes rotate {
  to {
    transform: rotate(1turn);
  }
}

.visually-hidden {
  position: absolute;
  clip-path: inset(50%);
  white-space: nowrap;
}

@media (min-width: 640px) {
  .link-page {
    padding-left: env(safe-area-inset-left);
  }

  .card {
    width: min(380px, 45%);
    max-height: none;
    margin: 12px;
    padding: 20px;
    border-radius: 22px;
  }

  .attribution {
    position: absolute;
    right: env(safe-area-inset-right);
    bottom: env(safe-area-inset-bottom);
  }
}
