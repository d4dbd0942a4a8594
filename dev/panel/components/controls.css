section {
  display: grid;
  gap: 12px;
  margin-bottom: 12px;
  padding: 16px;
  border-radius: 16px;
  background: var(--surface-card);
  break-inside: avoid;
}

button,
.button,
[type="number"] {
  padding: 8px;
  border: 0;
  border-radius: 8px;
  color: inherit;
  background: var(--surface-well);
  font: inherit;
  font-size: 13px;
  font-weight: 500;
}

button,
.button {
  text-align: center;
  white-space: nowrap;
  cursor: pointer;

  &:hover {
    background: var(--tint-primary);
  }
  &:disabled {
    opacity: 0.5;
    pointer-events: none;
  }
  &[aria-pressed="true"],
  &[aria-current="true"] {
    color: var(--ink-inverse);
    background: var(--ink-primary);
  }
  &.danger {
    color: var(--ink-danger);
    background: var(--tint-danger);
  }
  &:has(:focus-visible) {
    outline: auto;
  }
  input {
    position: fixed;
    width: 0;
    opacity: 0;
  }
}

.buttons {
  display: flex;
  flex: 1;
  gap: 4px;

  > * {
    flex: auto;
    padding-inline: 4px;
  }
}

button[role="switch"] {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 6px 0;
  background: none;

  &::before {
    content: "";
    flex: none;
    width: 36px;
    height: 20px;
    border-radius: 10px;
    background: radial-gradient(circle, var(--surface-ground) 7px, transparent 8px) left / 20px
      no-repeat var(--ink-muted);
    transition: background 240ms ease-out;
  }
  &[aria-checked="true"]::before {
    background-color: var(--ink-primary);
    background-position: right;
  }
}

.dial {
  display: grid;
  grid-template-columns: 88px 1fr 72px 16px;
  align-items: center;
  gap: 8px;

  input {
    width: 100%;
  }
}
