/* Everything sits under .preview, so that nothing here reaches the app. The colours are the theme's. */
.preview {
  color: var(--text);
  font:
    14px/20px var(--regular),
    sans-serif;
  pointer-events: auto;
}

.preview.overlay {
  display: contents;
}

.preview,
.preview * {
  box-sizing: border-box;
}

.preview :is(h1, h2, h3, p, blockquote) {
  margin: 0;
  font-weight: normal;
}

.preview h2 {
  font:
    18px/24px var(--bold),
    sans-serif;
}

.preview :focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.preview [role='alert'] {
  color: var(--danger);
}

.preview .hint {
  color: var(--muted);
}

.preview.stack,
.preview .stack {
  display: flex;
  flex-direction: column;
  gap: 10px;
}

.preview .row {
  display: flex;
  gap: 8px;
}

.preview .row > * {
  flex: 1 1 auto;
}

.preview .button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 40px;
  padding: 0 14px;
  border: 0;
  border-radius: 12px;
  background: var(--tint);
  color: var(--accent);
  font:
    14px/20px var(--bold),
    sans-serif;
  text-decoration: none;
  white-space: nowrap;
  cursor: pointer;
}

.preview .button.primary {
  background: var(--accent);
  color: var(--onAccent);
}

.preview .button:hover {
  filter: brightness(0.96);
}

.preview .button:disabled {
  opacity: 0.5;
  filter: none;
  cursor: default;
}

.preview .field {
  display: flex;
  flex-direction: column;
  gap: 4px;
  color: var(--muted);
}

.preview :is(input:not([type='checkbox']), select, textarea) {
  width: 100%;
  min-width: 0;
  min-height: 40px;
  padding: 0 10px;
  border: 1px solid var(--outline);
  border-radius: 12px;
  background: var(--card);
  color: var(--text);
  font: inherit;
}

.preview .stack textarea[rows] {
  padding-block: 8px;
  resize: vertical;
}

.preview ::placeholder {
  color: var(--muted);
}

.preview .switch {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 28px;
  cursor: pointer;
}

.preview .switch input {
  width: 40px;
  height: 24px;
  margin: 0;
  border-radius: 12px;
  background: radial-gradient(circle, var(--card) 8.5px, transparent 9.5px) left / 24px no-repeat var(--outline);
  appearance: none;
  cursor: inherit;
  transition: background 0.15s;
}

.preview .switch input:checked {
  background-color: var(--accent);
  background-position: right;
}

.preview dialog {
  width: 100%;
  max-width: none;
  border: 0;
  color: inherit;
}

.preview .sheet {
  margin: auto 0 0;
  padding: 20px 16px;
  border-radius: 24px 24px 0 0;
  background: var(--card);
}

.preview .sheet::backdrop {
  background: var(--scrim);
}

.preview blockquote {
  padding: 12px;
  border-radius: 12px;
  background: var(--page);
  overflow: auto;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

.preview .cover {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 16px;
  height: 100%;
  max-height: none;
  background: linear-gradient(var(--page), var(--tint));
}

.preview.viewfinder {
  flex: 1;
  justify-content: center;
  padding: 16px;
  background: var(--page);
}

/* Gives the app's text Yoga's flex defaults, so that a row which overflows on a phone overflows here too. */
:where([dir='auto']:not(input, textarea)) {
  flex-shrink: 0;
  min-width: 0;
  max-width: 100%;
}
