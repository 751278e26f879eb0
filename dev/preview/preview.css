html,
body,
#root,
.phone {
  height: 100%;
  margin: 0;
}

.phone {
  position: relative;
  display: flex;
  overflow: clip;
  user-select: none;
}

.dev-panel {
  display: none;
}

@media (min-width: 800px) {
  :root {
    --phone-height: min(844px, 100vh - 40px);
    color-scheme: light dark;
  }

  #root {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 40px;
    background: light-dark(#e6ebe8, #1b2420);
  }

  .phone {
    width: 390px;
    height: var(--phone-height);
    border-radius: 44px;
    box-shadow: 0 0 0 8px #050807, 0 24px 60px #0005;
  }

  /* Simulates a status bar and a home indicator: react-native-safe-area-context measures this element's padding. */
  body > [style*='safe-area-inset'] {
    --frame-offset: calc((100vh - var(--phone-height)) / 2);
    padding: calc(var(--frame-offset) + 44px) 0 calc(var(--frame-offset) + 26px) !important;
  }

  .dev-panel {
    display: grid;
    gap: 12px;
    width: 300px;
    max-height: calc(100vh - 40px);
    overflow-y: auto;
    font: 14px/1.45 system-ui, sans-serif;
  }
}

.dev-panel section {
  display: grid;
  gap: 8px;
  padding: 16px;
  border-radius: 18px;
  background: Canvas;
}

.dev-panel :is(h2, p) {
  margin: 0;
  font-size: inherit;
}

.dev-panel a {
  color: light-dark(#047857, #34d399);
}

.dev-panel button {
  padding: 8px;
  font: inherit;
}

.dev-panel code {
  user-select: all;
}
