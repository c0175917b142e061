/* react-native-web appends each Modal to the body, in a div with no attributes. Containment makes
   the phone's screen the viewport of its fixed content. */
#app,
body > div:not([id], [style]),
.system-screen,
.system-bars {
  grid-area: screen;
  display: flex;
  flex-direction: column;
  contain: strict;
  border-radius: var(--screen-radius, 0);
}

body > div:not([id], [style]):empty {
  display: none;
}

body:has(.system-screen) > :not(#shell) {
  visibility: hidden;
}

#app {
  background: var(--canvas);
}

@media (min-width: 800px) {
  body {
    --screen-radius: 44px;
    --top-inset: 47px;
    --bottom-inset: 24px;
    grid-template: 'screen panel' min(844px, 100% - 40px) / 390px minmax(
        0,
        640px
      );
    place-content: center;
    column-gap: 40px;
    padding-inline: 28px;
  }

  /* react-native-safe-area-context measures env(safe-area-inset-*) on this element, and a page
     cannot set those variables. */
  body > div[style*='safe-area-inset'] {
    padding: var(--top-inset) 0 var(--bottom-inset) !important;
  }
}

.system-bars {
  z-index: 2;
  justify-content: space-between;
  box-shadow:
    0 0 0 9px var(--bezel),
    0 18px 48px rgb(0 0 0 / 22%);
  pointer-events: none;
}

.status-bar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: var(--top-inset);
  padding-inline: 36px;

  &::before {
    content: attr(data-time);
    font:
      15px Geist-Bold,
      sans-serif;
  }
}

.microphone-indicator {
  width: 10px;
  height: 10px;
  border-radius: 50%;
  background: #ff9500;
}

.home-bar {
  width: 134px;
  height: 5px;
  margin: 8px auto;
  border-radius: 3px;
  background: var(--ink);
}

.system-screen {
  z-index: 1;
  gap: 16px;
  padding: 96px 24px 56px;
  background: linear-gradient(var(--brand-tint), var(--wash));
  font-size: 15px;
  line-height: 20px;
  text-align: center;
  overflow-wrap: anywhere;

  h2 {
    font-size: 18px;
  }

  .lock-time {
    font:
      72px/1 Geist-Medium,
      sans-serif;
  }

  .main-action {
    min-height: 48px;
    margin-top: auto;
    background: var(--brand);
    color: var(--canvas);
    font-size: 16px;
  }
}

.notifications {
  display: grid;
  gap: 6px;
  list-style: none;
  text-align: start;

  li {
    padding: 8px 12px;
    border: 1px solid var(--line);
    border-radius: 12px;
    background: var(--canvas);
  }

  strong {
    display: block;
  }
}
