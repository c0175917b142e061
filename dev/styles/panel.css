.panel {
  grid-area: panel;
  overflow-y: auto;

  header {
    display: flex;
    flex-wrap: wrap;
    align-items: baseline;
    gap: 2px 12px;
    padding-inline: 2px;
  }

  h2 {
    font-size: 18px;
    line-height: 24px;
  }
}

.panel,
.panel-columns > div {
  display: flex;
  flex-direction: column;
  gap: 10px;
}

.panel-columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(290px, 1fr));
  gap: 10px;
}

.panel-section {
  display: grid;
  flex-grow: 1;
  align-content: start;
  gap: 4px;
  padding: 12px 14px;
  border: 1px solid var(--line);
  border-radius: 12px;
  background: var(--canvas);

  h3 {
    padding-bottom: 2px;
    font-size: 14px;
  }

  dl {
    display: flex;
    gap: 8px;
  }

  dd {
    padding-right: 16px;
    font-family: GeistMono-Medium, monospace;
  }
}

.hint {
  color: var(--muted);
}

.error {
  color: var(--error);
}

.control {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 30px;

  select {
    width: 148px;
    height: 30px;
    padding-inline: 6px;
    border: 1px solid var(--line);
    border-radius: 8px;
    background: var(--wash);
    color: inherit;
    font: inherit;
    text-overflow: ellipsis;
  }

  input {
    width: 18px;
    height: 18px;
    margin: 0;
    accent-color: var(--brand);
  }
}

.actions {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 6px;
}

:where(.shell) :is(button, .file-button) {
  position: relative;
  display: grid;
  place-items: center;
  min-height: 32px;
  padding: 0 6px;
  border: 0;
  border-radius: 8px;
  background: var(--brand-tint);
  color: var(--brand);
  font:
    13px/18px Geist-Medium,
    sans-serif;
  cursor: pointer;
}

.panel :is(button, .file-button):hover {
  background: var(--brand-tint-pressed);
}

.file-button input {
  position: absolute;
  inset: 0;
  width: 100%;
  opacity: 0;
  pointer-events: none;
}
