@import "./components/controls.css";
@import "./components/PhoneFrame.css";

* {
  box-sizing: border-box;
  margin: 0;
}

:root {
  color-scheme: light dark;
  color: var(--ink-text);
  background: var(--surface-ground);
  accent-color: var(--ink-primary);
  font:
    14px/20px Roboto,
    system-ui,
    sans-serif;
}

body {
  display: flex;
  height: 100vh;
}

.stage {
  display: flex;
  flex: 1 0 auto;
  align-items: center;
  justify-content: center;
  gap: 24px;
  padding: 16px 24px;
  background: var(--surface-well);
}

.panel {
  display: flex;
  flex: 0 1 760px;
  flex-direction: column;
  min-width: 380px;

  header {
    display: grid;
    gap: 12px;
    padding: 16px 16px 12px;
  }
  header img {
    width: 36px;
    border-radius: 8px;
  }
}

.scroller {
  padding: 0 16px;
  overflow-y: auto;
}

.groups {
  columns: 340px;
  column-gap: 12px;
}

h1 {
  flex: 1;
  font-size: 22px;
  font-weight: 600;
}
h2 {
  font-size: 16px;
  font-weight: 600;
}
time {
  font-size: 26px;
  font-weight: 700;
  line-height: 32px;
}
small,
summary {
  flex: none;
  color: var(--ink-muted);
}
summary {
  cursor: pointer;
}
details p {
  margin-top: 8px;
}
dl {
  display: grid;
  gap: 12px;
}
dt {
  font-weight: 500;
}
dd {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
  margin-top: 4px;
}

code {
  padding: 0 6px;
  border-radius: 4px;
  color: var(--ink-text);
  background: var(--surface-well);
  font-size: 12px;
  user-select: all;
}

[role="alert"] {
  padding: 12px 16px;
  border-radius: 12px;
  color: var(--ink-danger);
  background: var(--tint-danger);
}

.line {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
.switches {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 0 12px;
}

.pictures {
  display: grid;
  grid-template-columns: repeat(4, 1fr);
  gap: 4px;

  button {
    padding: 3px;
  }
  img {
    display: block;
    width: 100%;
    aspect-ratio: 4 / 3;
    border-radius: 6px;
  }
}

button.link {
  min-height: 0;
  padding: 0;
  color: var(--ink-primary);
  background: none;
  font: inherit;
  text-decoration: underline;
}

.notice {
  display: grid;
  padding: 12px;
  border-radius: 12px;
  font-weight: 400;
  text-align: left;
  white-space: pre-line;
  overflow-wrap: anywhere;
}
