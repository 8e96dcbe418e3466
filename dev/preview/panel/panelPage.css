.panel-page {
  display: flex;
  flex: 1;
  min-width: 0;
  background: radial-gradient(90% 80% at 40% 0%, #1b2d38, #101418);
  color: var(--primary);
  color-scheme: dark;
  font: 13px/18px var(--regular);

  :is(h1, h2, h3) {
    font: 15px/20px var(--semibold);
  }

  p {
    color: var(--secondary);
  }

  main {
    display: flex;
    flex: 1;
    flex-direction: column;
    gap: 16px;
    min-width: 0;
    padding: 16px 24px;
  }

  header {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    column-gap: 20px;
  }

  header > :first-child {
    margin-right: auto;
  }

  main > .action-row {
    align-self: center;
  }
}

.tablet-stage {
  position: relative;
  flex: 1;
  min-height: 0;
}

.tablet-frame {
  position: absolute;
  top: 50%;
  left: 50%;
  translate: -50% -50%;
  border-radius: 40px;
  background: #000;
  box-shadow:
    0 0 0 3px #434a52,
    0 24px 60px rgb(0 0 0 / 50%);

  iframe {
    border-radius: 20px;
    background: var(--background);
  }
}

.control-panel {
  display: flex;
  flex-direction: column;
  gap: 12px;
  width: 328px;
  padding: 18px 16px 12px;
  border-left: 1px solid var(--border);
  background: var(--panel);

  footer {
    font-size: 12px;
  }
}

.panel-page .panel-tab {
  align-self: center;
  padding: 16px 8px;
  border-radius: 8px 0 0 8px;
  writing-mode: vertical-rl;
}

.mac-screen {
  display: grid;
  gap: 6px;
  padding: 16px;
  border-radius: 16px;
  background: var(--raised);

  &.has-request {
    background: var(--accent-tint);
    box-shadow:
      0 0 0 2px var(--accent),
      0 0 28px rgb(14 165 233 / 35%);
  }

  output {
    font: 40px/60px var(--bold);
    font-variant-numeric: tabular-nums;
    letter-spacing: 3px;
    text-align: center;
  }

  .action-row button {
    height: 44px;
    font: 15px var(--semibold);
  }

  ul:empty {
    display: none;
  }

  li {
    color: var(--success);
  }
}

.control-groups {
  flex: 1;
  overflow-y: auto;
  scrollbar-width: thin;

  details {
    margin-bottom: 8px;
    padding: 0 14px;
    border-radius: 12px;
    background: var(--card);
  }

  details[open] {
    padding-bottom: 8px;
  }

  summary {
    padding: 11px 0;
    color: var(--muted);
    font: 12px/16px var(--semibold);
    letter-spacing: 0.8px;
    text-transform: uppercase;
    cursor: pointer;
  }

  .action-row {
    margin: 6px 0;
  }
}
