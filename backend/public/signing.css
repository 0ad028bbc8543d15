@font-face {
  font-family: Manrope;
  font-weight: 500;
  font-display: swap;
  src: url('manrope-regular.ttf');
}
@font-face {
  font-family: Manrope;
  font-weight: 700;
  font-display: swap;
  src: url('manrope-bold.ttf');
}

/* The values of frontend/src/theme/colors.ts. */
:root {
  color-scheme: light dark;
  --page: #f6efe8;
  --surface: #fffdfb;
  --surface-inset: #eef3ea;
  --text: #17351f;
  --text-muted: #52665a;
  --primary: #1f5c3a;
  --on-primary: #ffffff;
  --primary-fill: #dcefe0;
  --border: #d9e0d5;
  --input-border: #85978a;
  --warning: #744a00;
  --warning-fill: #fbecc8;
  --danger: #b42318;
  --brand: #1f5c3a;
  --on-brand: #ffffff;
  --on-brand-muted: #d3ead9;
  --paper: #ffffff;
  --paper-line: #85978a;
  --ink: #17351f;
  --ink-muted: #52665a;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #101512;
    --surface: #1a211c;
    --surface-inset: #242e27;
    --text: #eaf2ea;
    --text-muted: #a5b8aa;
    --primary: #7fc79a;
    --on-primary: #0d2415;
    --primary-fill: #213a2b;
    --border: #2f3b33;
    --input-border: #64786a;
    --warning: #f3cf7e;
    --warning-fill: #3b2f12;
    --danger: #ff9b8f;
    --brand: #163d28;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

body {
  max-width: 40rem;
  margin: 0 auto;
  padding: 0 16px 32px;
  background: var(--page);
  color: var(--text);
  font:
    500 0.9375rem/1.45 Manrope,
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
  -webkit-text-size-adjust: 100%;
}

header {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 72px;
}

header strong {
  flex: 1;
  font-size: 1.125rem;
}

header a,
.text-button {
  display: inline-flex;
  align-items: center;
  min-height: 48px;
  padding: 0 4px;
  border: 0;
  background: none;
  color: var(--primary);
  font: inherit;
  font-weight: 700;
  text-align: left;
  text-decoration: none;
  cursor: pointer;
}

main {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

footer {
  padding: 24px 16px 0;
}

h1 {
  font-size: 1.75rem;
  line-height: 1.2;
  hyphens: auto;
}

h2 {
  font-size: 1.5rem;
}

a:active,
button:active {
  opacity: 0.7;
}

.label {
  color: var(--text-muted);
  font-size: 0.75rem;
  font-weight: 700;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

.muted {
  display: block;
  color: var(--text-muted);
  font-size: 0.8125rem;
}

.centered {
  text-align: center;
}

.icon {
  flex: none;
  width: 24px;
  height: 24px;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.8;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 48px;
  height: 48px;
  border-radius: 14px;
  background: var(--primary-fill);
  color: var(--primary);
}

.tile.warning {
  background: var(--warning-fill);
  color: var(--warning);
}

.card {
  display: flex;
  flex-direction: column;
  gap: 12px;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 22px;
  background: var(--surface);
}

.card-header,
.field-header,
.rows li,
.facts div {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: 16px;
}

.hero {
  --text-muted: var(--on-brand-muted);
  --primary: var(--on-brand);
  padding: 20px;
  border: 0;
  background: var(--brand);
  color: var(--on-brand);
}

.hero h1 {
  margin-bottom: 4px;
}

.hero a {
  display: grid;
  place-items: center;
  min-height: 48px;
  border: 1px solid var(--on-brand-muted);
  border-radius: 16px;
  color: inherit;
  font-weight: 700;
  text-decoration: none;
}

.file-link {
  flex-direction: row;
  align-items: center;
  color: inherit;
  text-decoration: none;
}

.file-link div {
  flex: 1;
}

.rows {
  margin-top: -8px;
  padding: 0;
  list-style: none;
}

.rows li {
  align-items: center;
  padding: 10px 0;
  border-bottom: 1px solid var(--border);
}

.rows:last-child li:last-child {
  padding-bottom: 0;
  border-bottom: 0;
}

.rows div,
.facts dd {
  min-width: 0;
}

.figure {
  white-space: nowrap;
}

.facts {
  display: grid;
  gap: 10px;
  grid-template-columns: minmax(0, 1fr);
}

.facts dt {
  flex: none;
  max-width: 50%;
  color: var(--text-muted);
}

.facts dd {
  text-align: right;
}

.facts dd::first-line {
  font-weight: 700;
}

.outcome {
  align-items: center;
  padding: 40px 24px;
  text-align: center;
}

.outcome h1 {
  font-size: 1.5rem;
  hyphens: manual;
}

.outcome p {
  max-width: min(26rem, 100%);
  color: var(--text-muted);
}

.outcome .tile {
  width: 72px;
  height: 72px;
  margin-bottom: 4px;
  border-radius: 22px;
}

.outcome .icon {
  width: 36px;
  height: 36px;
}

.hash {
  padding: 12px;
  border-radius: 14px;
  background: var(--surface-inset);
}

.hash code {
  font-size: 0.8125rem;
  word-break: break-all;
  user-select: all;
}

form.card {
  gap: 16px;
  scroll-margin: 16px;
}

.field {
  display: flex;
  flex-direction: column;
  gap: 6px;
}

.field > label[for],
.field-header {
  font-weight: 700;
}

.field-header {
  margin: -12px 0;
}

.field > .text-button {
  align-self: flex-start;
  margin: -6px -4px -12px;
}

/* iOS zooms into a field whose text is smaller than 16 px. */
input[type='text'] {
  min-height: 52px;
  padding: 0 14px;
  border: 1px solid var(--input-border);
  border-radius: 14px;
  background: none;
  color: inherit;
  font: inherit;
  font-size: 1rem;
}

.pad {
  position: relative;
  overflow: hidden;
  border: 1px solid var(--input-border);
  border-radius: 14px;
  background: var(--paper);
}

.pad canvas {
  display: block;
  width: 100%;
  aspect-ratio: 2 / 1;
  outline: 0;
  color: var(--ink);
  cursor: crosshair;
}

.pad span {
  position: absolute;
  inset: 76% 16px auto;
  padding-top: 6px;
  border-top: 1px dashed var(--paper-line);
  color: var(--ink-muted);
  font-size: 0.75rem;
  text-align: center;
  pointer-events: none;
}

input[type][aria-invalid='true'],
.pad:has([aria-invalid='true']) {
  border-color: var(--danger);
  outline-color: var(--danger);
  box-shadow: 0 0 0 1px var(--danger);
}

.checkbox {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 14px;
  border-radius: 14px;
  background: var(--surface-inset);
  cursor: pointer;
}

.checkbox input {
  flex: none;
  width: 24px;
  height: 24px;
  accent-color: var(--primary);
}

.checkbox span {
  min-width: 0;
}

.error {
  color: var(--danger);
  font-size: 0.8125rem;
  font-weight: 700;
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 56px;
  padding: 8px 16px;
  border: 0;
  border-radius: 16px;
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-size: 1rem;
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;
}

.button:disabled {
  opacity: 0.7;
  cursor: progress;
}

.button:disabled .idle-label,
.button:enabled .busy-label {
  display: none;
}
