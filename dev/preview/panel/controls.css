.panel-page {
  :is(button, select) {
    padding: 7px 12px;
    border-radius: 8px;
    background: var(--control);
    font-family: var(--medium);
    white-space: nowrap;
    cursor: pointer;
  }

  select {
    max-width: 200px;
    padding: 5px 6px;
  }

  button:hover {
    filter: brightness(1.2);
  }

  button:active {
    opacity: 0.7;
  }

  .main-action {
    background: var(--accent-fill);
    color: var(--on-accent);
  }

  [type='range'] {
    width: 110px;
    accent-color: var(--accent-fill);
  }

  [role='switch'] {
    width: 34px;
    height: 20px;
    border-radius: 10px;
    background: radial-gradient(circle, #fff 7.5px, transparent 8.5px) left / 20px no-repeat
      var(--track);
    transition: background 150ms;
    appearance: none;
    cursor: pointer;
  }

  [role='switch']:checked {
    background-color: var(--accent-fill);
    background-position: right;
  }
}

.control-row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 34px;
}

.slider-value {
  margin-left: auto;
  color: var(--secondary);
  font-variant-numeric: tabular-nums;
}

.action-row {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;

  button {
    flex: 1;
  }
}
