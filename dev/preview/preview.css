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
    padding-inline: 32px;
    background: light-dark(#e6ebe8, #1b2420);
  }

  .phone {
    flex: none;
    width: 390px;
    height: var(--phone-height);
    border-radius: 44px;
    box-shadow: 0 0 0 8px #000, 0 16px 36px #0004;
  }

  /* Simulates a status bar and a home indicator: react-native-safe-area-context measures this element's padding. */
  body > [style*='safe-area-inset'] {
    --frame-offset: calc((100vh - var(--phone-height)) / 2);
    padding: calc(var(--frame-offset) + 44px) 0 calc(var(--frame-offset) + 26px) !important;
  }

  /* The camera cutout and the home indicator. */
  .phone::before,
  .phone::after {
    content: '';
    position: absolute;
    z-index: 1;
    border-radius: 12px;
    pointer-events: none;
  }

  .phone::before {
    inset: 10px 150px auto;
    height: 24px;
    background: #000;
  }

  .phone::after {
    inset: auto 130px 8px;
    height: 5px;
    background: #8889;
  }

  .dev-panel {
    display: block;
  }
}
