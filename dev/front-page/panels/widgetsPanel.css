.preview .widget-options select {
  flex: 1;
  min-width: 0;
}

.preview .home-screen {
  display: flex;
  flex-wrap: wrap;
  align-self: center;
  gap: 16px 22px;
  width: 366px;
  padding: 14px;
  border-radius: 28px;
  background: linear-gradient(#2f6f73, #3d3566);
  color: white;
}

/* From this width the panels are narrow columns beside the phones. */
@media (min-width: 1280px) {
  .preview .home-screen {
    zoom: 0.5;
  }
}

@media (min-width: 1440px) {
  .preview .home-screen {
    zoom: 0.63;
  }
}

.home-screen [role='button'],
.home-screen button {
  cursor: pointer;
}

.home-screen .single-line,
.home-screen .multi-line {
  max-width: 100%;
  overflow: hidden;
  line-height: normal;
}

.home-screen .single-line {
  white-space: nowrap;
  text-overflow: ellipsis;
}

.home-screen .multi-line {
  display: -webkit-box;
  -webkit-box-orient: vertical;
}

.preview .home-screen button {
  display: flex;
  border: 0;
  background: #ffffff26;
  color: inherit;
  font: inherit;
}

.preview .home-screen .lock-screen {
  flex-direction: column;
  justify-content: center;
  align-self: center;
  width: 158px;
  height: 72px;
  padding: 0 10px;
  border-radius: 12px;
  text-align: left;
}

.home-screen .system-controls {
  display: flex;
  gap: 6px;
  width: 100%;
}

.preview .system-controls button {
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 6px;
  width: 40px;
  height: 40px;
  border-radius: 20px;
}

.preview .system-controls button[role='switch'] {
  flex: 1;
  padding: 0 10px;
}

.preview .system-controls button[aria-checked='true'] {
  background: white;
  color: black;
}
