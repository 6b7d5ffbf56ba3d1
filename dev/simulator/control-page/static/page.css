@font-face {
  font-family: 'Wanted Sans';
  font-weight: 500;
  src: url('/fonts/WantedSans-Medium.ttf');
}
@font-face {
  font-family: 'Wanted Sans';
  font-weight: 700;
  src: url('/fonts/WantedSans-Bold.ttf');
}

:root {
  --card: #181b1f;
  --raised: #22262b;
  --divider: #2a2f35;
  --control-border: #737d89;
  --text: #fafafb;
  --caption: #b5bdc8;
  color-scheme: dark;
  background: #101214;
  color: var(--text);
  font:
    500 14px/20px 'Wanted Sans',
    system-ui,
    sans-serif;
}
.good {
  --accent: #58d9bc;
  --tint: #123d36;
}
.warning {
  --accent: #f0c36a;
  --tint: #3e311a;
}
.danger {
  --accent: #ff879f;
  --tint: #421f2a;
}
.water {
  --accent: #89ceff;
  --tint: #173650;
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  max-width: 1440px;
  margin: auto;
  padding: 24px;
}
main {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 380px;
  gap: 0 32px;
}
/* The messages stay in view beside whichever device is being controlled. */
@media (width >= 900px) {
  main > :last-child {
    position: sticky;
    top: 0;
    max-height: 100vh;
    overflow-y: auto;
  }
}

@media (width < 900px) {
  main {
    grid-template-columns: minmax(0, 1fr);
  }
}
header {
  display: flex;
  align-items: center;
  gap: 8px;
}
header > :last-child {
  margin-left: auto;
}
h1 {
  font-size: 26px;
  letter-spacing: -0.7px;
}
h2 {
  margin: 24px 0 12px;
  font-size: 20px;
  letter-spacing: -0.35px;
}
h3 {
  font-size: 15px;
}
.caption,
label {
  color: var(--caption);
  font-size: 13px;
  font-weight: 500;
  letter-spacing: 0;
}
span.caption {
  margin-left: 4px;
}

.grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(380px, 100%), 1fr));
  align-items: start;
  gap: 12px;
}
.grid.compact {
  grid-template-columns: repeat(auto-fill, minmax(176px, 1fr));
  align-items: stretch;
}
.card {
  display: grid;
  gap: 12px;
  padding: 12px;
  border: 1px solid var(--divider);
  border-radius: 6px;
  background: var(--card);
}
.card.alarming {
  border-color: #ff879f;
}
.row,
form {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 8px;
}
details {
  padding-top: 12px;
  border-top: 1px solid var(--divider);
}
details > :not(summary) {
  margin-top: 12px;
}
summary,
button {
  cursor: pointer;
  font-weight: 700;
}

label {
  display: grid;
  min-width: 0;
  gap: 2px;
}
button,
input,
select {
  height: 36px;
  padding: 0 10px;
  border: 1px solid var(--accent, var(--control-border));
  border-radius: 4px;
  background: var(--tint, var(--raised));
  color: var(--accent, var(--text));
  font-family: inherit;
  font-size: 14px;
}
button:hover {
  filter: brightness(1.25);
}
select {
  min-width: 0;
}
input {
  width: 80px;
  appearance: textfield;
}

.badge {
  padding: 2px 10px;
  border-radius: 12px;
  background: var(--tint, var(--raised));
  color: var(--accent, var(--caption));
  font-size: 13px;
  font-weight: 700;
}
#request-status {
  position: fixed;
  top: 32px;
  right: 24px;
}
#request-status:empty {
  display: none;
}
.qr-code {
  width: 100%;
  aspect-ratio: 1;
  border-radius: 4px;
}
.message {
  display: grid;
  gap: 4px;
  padding: 12px 0;
  border-top: 1px solid var(--divider);
  overflow-wrap: anywhere;
}
.message p {
  white-space: pre-line;
}
