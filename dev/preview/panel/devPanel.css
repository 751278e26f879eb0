.dev-panel {
  --accent: light-dark(#047857, #34d399);
  --accent-container: light-dark(#d1fae5, #064e3b);
  --text-muted: light-dark(#5f6775, #9ca3af);
  flex: 0 1 820px;
  max-height: calc(100vh - 24px);
  overflow-y: auto;
  font: 13px/1.4 system-ui, sans-serif;
  accent-color: var(--accent);

  h1 {
    margin: 0 4px 10px;
    font-size: 18px;
  }

  h1 small {
    margin-inline-start: 6px;
  }

  .sections {
    columns: 230px;
    column-gap: 12px;
  }

  section {
    display: grid;
    gap: 8px;
    margin-bottom: 12px;
    padding: 14px;
    border-radius: 16px;
    background: light-dark(#fff, #0f1712);
    break-inside: avoid;
  }

  h2 {
    margin: 0;
    font-size: 14px;
  }

  p,
  small {
    margin: 0;
    color: var(--text-muted);
    font-size: 13px;
    font-weight: normal;
  }

  a {
    color: var(--accent);
  }

  code {
    color: CanvasText;
    font-size: 12px;
    white-space: nowrap;
    user-select: all;
  }

  label {
    display: flex;
    align-items: center;
    gap: 8px;
  }

  input {
    margin: 0;
  }

  button,
  select,
  input:not([type]) {
    min-width: 0;
    padding: 5px 10px;
    border: 1px solid light-dark(#d5dbd8, #273f32);
    border-radius: 9px;
    background: light-dark(#fff, #0f1712);
    font: inherit;
  }

  select {
    flex: 1;
    width: 0;
  }

  button {
    color: var(--accent);
    font-weight: 600;
    cursor: pointer;
  }

  button:hover {
    background: var(--accent-container);
  }

  .site {
    display: grid;
    text-align: start;
  }
}
