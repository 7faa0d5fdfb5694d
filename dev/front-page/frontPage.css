.front-page {
  --phone-height: clamp(620px, 100vh - 124px, 860px);
  flex: 1;
  padding: 0 24px 24px;
  background: radial-gradient(ellipse 45% 60% at 50% 60%, var(--tint), transparent) var(--page);
  overflow: auto;
}

.masthead,
.stations {
  max-width: 1440px;
  margin: 0 auto;
}

.masthead {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
  padding: 20px 0;
}

.masthead .title {
  flex: 1 1 240px;
}

.masthead h1 {
  font:
    24px/28px var(--bold),
    sans-serif;
}

.front-page .masthead select {
  width: auto;
}

.stations {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 28px;
}

.station {
  display: flex;
  flex-direction: column;
  gap: 20px;
  width: 391px;
  max-width: 100%;
}

.phone {
  display: flex;
  flex: none;
  flex-direction: column;
  height: var(--phone-height);
  border: 8px solid #120d0b;
  border-radius: 44px 44px 32px 32px;
  background: var(--page);
  box-shadow:
    0 0 0 1px #5b4c42,
    0 20px 40px -16px rgb(53 35 26 / 45%);
  overflow: hidden;
}

.phone iframe {
  flex: 1;
  width: 100%;
  min-height: 0;
  border: 0;
}

.status-bar {
  display: flex;
  align-items: center;
  gap: 8px;
  height: 32px;
  padding: 6px 24px 0;
  font-family: var(--bold), sans-serif;
}

.status-bar time {
  flex: 1;
}

.status-bar span {
  display: flex;
}

.front-page .station .panels {
  gap: 6px;
}

.panels > header {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  padding: 8px 4px 2px;
}

.panels a {
  color: var(--accent);
  font-family: var(--bold), sans-serif;
  text-decoration: none;
}

.panels details {
  border: 1px solid var(--line);
  border-radius: 16px;
  background: var(--card);
}

.panels details > div {
  padding: 0 14px 14px;
}

.panels summary {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 11px 14px;
  border-radius: 16px;
  color: var(--accent);
  cursor: pointer;
}

.panels summary h3 {
  flex: 1;
  color: var(--text);
  font:
    15px/20px var(--bold),
    sans-serif;
}

.panels details[open] summary > :last-child {
  rotate: 180deg;
}

/* With room to spare, the controls move from under each phone to its outer side. */
@media (min-width: 1280px) {
  .station {
    flex: 1;
    flex-direction: row;
  }

  .station:first-child {
    flex-direction: row-reverse;
  }

  .phone {
    width: clamp(376px, 28.2vw, 406px);
  }

  .panels {
    flex: 1;
    min-width: 0;
    max-height: var(--phone-height);
    overflow-y: auto;
    scrollbar-width: thin;
  }
}
