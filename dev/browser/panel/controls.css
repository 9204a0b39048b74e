button,
input[type='url'] {
  min-height: 32px;
  padding: 0 12px;
  border: 1px solid var(--outline);
  border-radius: 16px;
  background: var(--page);
  color: var(--ink);
  font: inherit;
  font-size: 13px;
}

input[type='url'] {
  flex: 1;
  min-width: 0;

  &::placeholder {
    color: var(--inkHint);
  }
}

button {
  border-color: var(--brandDeep);
  color: var(--brandDeep);
  font-weight: 500;
  white-space: nowrap;
  cursor: pointer;

  &:hover {
    background: var(--brandWash);
  }

  &.primary,
  &[aria-pressed='true'] {
    background: var(--brand);
    color: var(--onBrand);
  }

  &:active {
    background: var(--brandPressed);
    color: var(--onBrand);
  }

  &:disabled {
    border-color: var(--divider);
    background: none;
    color: var(--inkHint);
    cursor: default;
  }
}

:focus-visible,
.choices label:has(:focus-visible) {
  outline: 2px solid var(--brandDeep);
  outline-offset: 2px;
}

.buttons {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 7px;
}

.setting {
  display: flex;
  flex-direction: row;
  justify-content: space-between;
  align-items: center;
}

[role='switch'] {
  width: 42px;
  height: 24px;
  border: 1px solid var(--outline);
  border-radius: 12px;
  background: radial-gradient(circle, currentcolor 7.5px, transparent 8.5px)
    left / 22px no-repeat;
  color: var(--outline);
  cursor: pointer;
  appearance: none;

  &:checked {
    border-color: var(--brandDeep);
    background-color: var(--brand);
    background-position: right;
    color: var(--onBrand);
  }
}

.choices {
  display: flex;
  border: 1px solid var(--outline);
  border-radius: 14px;

  label {
    position: relative;
    padding: 0 11px;
    border-radius: 13px;
    font-size: 13px;
    line-height: 26px;
  }

  label:has(:checked) {
    background: var(--teal);
    color: var(--onTeal);
  }

  input {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    cursor: pointer;
    opacity: 0;
  }
}
