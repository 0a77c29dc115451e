/* The color variables are the app's day theme. Every rule is scoped, since the app shares the bundle. */
.preview {
  flex: 1;
  min-width: 0;
  display: grid;
  grid-template: auto minmax(0, 1fr) / minmax(300px, 1fr) auto;
  background: #e4e9e8;
  color: var(--text);
  font:
    13px/18px Inter_400Regular,
    sans-serif;
  font-variant-numeric: tabular-nums;
}
.preview :is(h1, h2, p, ol) {
  margin: 0;
  padding: 0;
  list-style: none;
  font: inherit;
}
.preview :is(h1, h2, strong, button, select, .tag) {
  font-family: Inter_600SemiBold, sans-serif;
  font-weight: normal;
}
.preview h1 {
  font-size: 17px;
}
.preview h2 {
  font-size: 15px;
}
.preview .row {
  display: flex;
  align-items: center;
  gap: 8px;
}
.preview .fill {
  flex: 1;
  min-width: 0;
}
.preview .secondary {
  color: var(--textSecondary);
}
.preview .tags {
  flex-wrap: wrap;
  gap: 6px;
}
.preview :is(.tags, ol):empty {
  display: none;
}

/* Page */
.preview header {
  grid-column: 1 / -1;
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 8px 16px;
  background: var(--background);
  border-bottom: 1px solid var(--border);
}
.preview .stage {
  position: relative;
  margin: 16px;
}
.preview iframe {
  position: absolute;
  top: 50%;
  left: 50%;
  border: solid var(--text);
  background: var(--text);
  box-shadow: 0 12px 32px #06302c33;
}
.preview .panel {
  display: flex;
  align-items: flex-start;
  gap: 12px;
  padding: 16px 16px 16px 0;
  overflow-y: auto;
}
.preview .column {
  display: grid;
  grid-template-columns: 384px;
  gap: 12px;
}
.preview[data-wide='true'] .panel {
  flex-direction: column;
}
@media (max-width: 1200px) {
  .preview .panel {
    flex-direction: column;
  }
}
.preview .error-toast {
  position: fixed;
  right: 16px;
  bottom: 16px;
  padding: 8px 8px 8px 16px;
  border-radius: 12px;
  background: var(--text);
  color: var(--background);
}

/* Controls */
.preview :is(button, select, input) {
  box-sizing: border-box;
  height: 34px;
  padding: 0 10px;
  border: 1px solid var(--border);
  border-radius: 8px;
  background: var(--background);
  color: var(--text);
  font-size: 13px;
}
.preview input {
  font-family: inherit;
}
.preview select {
  width: 96px;
  padding: 0 6px;
  cursor: pointer;
}
.preview button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 5px;
  white-space: nowrap;
  cursor: pointer;
}
.preview :is(button, select):hover {
  border-color: var(--primary);
}
.preview button:active {
  scale: 0.98;
}
.preview button:disabled {
  opacity: 0.5;
  cursor: default;
}
.preview :focus-visible {
  outline: 2px solid var(--primary);
}
.preview .primary {
  border: 0;
  background: linear-gradient(90deg, var(--gradientStart), var(--gradientEnd));
  color: var(--onPrimary);
}
.preview .danger {
  color: var(--error);
}
.preview .buttons > * {
  flex: 1;
}
.preview .grid {
  display: grid;
  grid-template-columns: repeat(3, minmax(0, 1fr));
  gap: 8px;
}
.preview .grid .double {
  grid-column: span 2;
}
.preview .grid select {
  width: auto;
  text-align: center;
}
.preview .field-label {
  width: 64px;
  color: var(--textSecondary);
}
.preview .segments {
  display: flex;
  padding: 2px;
  border-radius: 9px;
  background: var(--surface);
}
.preview .segments button {
  flex: 1 1 auto;
  height: 30px;
  padding: 0 8px;
  border-color: transparent;
  background: none;
  color: var(--textSecondary);
}
.preview .segments [aria-checked='true'] {
  border-color: var(--primary);
  background: var(--primaryContainer);
  color: var(--primary);
}
.preview .tag {
  padding: 2px 8px;
  border-radius: 6px;
  font-size: 12px;
  white-space: nowrap;
}

/* Cards */
.preview .card {
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 12px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--card);
  overflow-wrap: anywhere;
}
.preview .logins {
  display: grid;
  grid-template-columns: auto auto 1fr;
  gap: 4px 8px;
  align-items: center;
}
.preview .logins div {
  display: contents;
}
.preview code {
  padding: 2px 6px;
  border-radius: 6px;
  background: var(--surface);
  user-select: all;
}
.preview .readout {
  display: grid;
  gap: 8px;
  padding: 10px 12px;
  border-radius: 10px;
  background: var(--banner);
  color: var(--onBanner);
}
.preview .readout strong {
  font-size: 15px;
}
.preview .emergency {
  background: var(--emergency);
}
.preview progress {
  width: 100%;
  height: 4px;
  appearance: none;
  border: 0;
}
.preview progress::-webkit-progress-bar {
  background: var(--bannerSecondary);
}
.preview progress::-webkit-progress-value {
  background: var(--onBannerAccent);
}
.preview .entry {
  padding: 10px 12px;
  border-radius: 10px;
  background: var(--surface);
}
.preview .entry:not(.row) {
  display: grid;
  gap: 8px;
}
.preview .warning {
  background: var(--warningContainer);
  color: var(--warning);
}
.preview img {
  display: block;
  width: 64px;
  height: 48px;
  border-radius: 6px;
  object-fit: cover;
}
.preview .log {
  display: grid;
  gap: 4px;
  max-height: 132px;
  overflow-y: auto;
}
.preview .log li {
  display: grid;
  grid-template-columns: 64px 1fr;
}
.preview .thread {
  display: flex;
  flex-direction: column-reverse;
  gap: 6px;
  max-height: 180px;
  overflow-y: auto;
}
.preview .thread span {
  flex: none;
}
.preview .from_dispatch {
  flex-direction: row-reverse;
}
.preview .bubble {
  padding: 6px 10px;
  border-radius: 10px;
  background: var(--surface);
}
.preview .from_dispatch .bubble {
  background: var(--primaryContainer);
}
