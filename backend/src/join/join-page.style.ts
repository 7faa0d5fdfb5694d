export const STYLE = `
:root {
  color-scheme: light dark;
  --page: #FCF6EE; --card: #FFFFFF; --tint: #FBE7DA; --line: #EADDCC; --outline: #9A8471;
  --text: #35231A; --muted: #77604F; --accent: #B4451D; --on-accent: #FFFFFF;
}
@media (prefers-color-scheme: dark) {
  :root {
    --page: #1B1512; --card: #28201B; --tint: #43281B; --line: #3D322A; --outline: #8A7767;
    --text: #F6EDE3; --muted: #BCA896; --accent: #F59A6E; --on-accent: #2A1408;
  }
}
* { box-sizing: border-box; margin: 0; }
[hidden] { display: none !important; }
body {
  display: grid; place-items: center; min-height: 100svh; padding: 32px 20px;
  background: var(--page); color: var(--text);
  font: 1rem/1.5 'Nunito Sans', 'Avenir Next', system-ui, sans-serif; overflow-wrap: anywhere;
}
main { width: 100%; max-width: 26rem; }
header { display: flex; align-items: center; gap: 12px; margin-bottom: 28px; font-size: 1.25rem; font-weight: 800; }
h1 { margin-bottom: 10px; font-size: 2rem; font-weight: 800; line-height: 1.15; }
h2 { margin-bottom: 8px; font-size: 1.0625rem; font-weight: 800; }
p, ol { color: var(--muted); }
ol { display: grid; gap: 6px; padding-left: 1.5rem; }
li::marker { color: var(--accent); font-weight: 800; }
.actions { display: grid; gap: 10px; margin-top: 24px; }
.button, input { width: 100%; min-height: 52px; padding: 12px 16px; border: 0; border-radius: 16px; font: inherit; }
.button {
  display: grid; place-items: center; background: var(--tint); color: var(--accent);
  font-weight: 800; text-align: center; text-decoration: none; cursor: pointer;
}
.button:active { opacity: 0.75; }
.primary { background: var(--accent); color: var(--on-accent); }
:focus-visible { outline: 3px solid var(--text); outline-offset: 2px; }
input { border: 1px solid var(--outline); background: var(--card); color: var(--text); }
[role='status'] { min-height: 1.5em; margin-bottom: -14px; font-size: 0.875rem; text-align: center; }
.card { margin-top: 24px; padding: 16px; border: 1px solid var(--line); border-radius: 16px; background: var(--card); }
footer { margin-top: 20px; color: var(--muted); font-size: 0.875rem; text-align: center; }
`;
