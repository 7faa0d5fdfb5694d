.preview .notifications {
  max-height: 320px;
  overflow-y: auto;
}

.preview .notifications button {
  display: flex;
  flex-direction: column;
  padding: 8px 12px;
  border: 1px solid var(--line);
  border-radius: 12px;
  background: var(--page);
  color: inherit;
  font: inherit;
  text-align: left;
  overflow-wrap: anywhere;
  cursor: pointer;
}

.preview .notifications button:hover {
  background: var(--tint);
}

.preview .notifications strong {
  font-family: var(--bold), sans-serif;
  font-weight: normal;
}
