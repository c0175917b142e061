@font-face {
  font-family: Geist-Regular;
  src: url('../../src/assets/fonts/Geist-Regular.ttf');
}

@font-face {
  font-family: Geist-Medium;
  src: url('../../src/assets/fonts/Geist-Medium.ttf');
}

@font-face {
  font-family: Geist-Bold;
  src: url('../../src/assets/fonts/Geist-Bold.ttf');
}

@font-face {
  font-family: GeistMono-Medium;
  src: url('../../src/assets/fonts/GeistMono-Medium.ttf');
}

@font-face {
  font-family: Lucide;
  src: url('@react-native-vector-icons/lucide/fonts/Lucide.ttf');
}

:root {
  color-scheme: light dark;
  --backdrop: light-dark(#e6edeb, #070b0a);
  --bezel: light-dark(#13201f, #2b3936);
  --canvas: light-dark(#ffffff, #0e1514);
  --wash: light-dark(#f3f7f6, #182220);
  --line: light-dark(#d9e2e0, #2b3936);
  --ink: light-dark(#13201f, #eaf1f0);
  --muted: light-dark(#536462, #9daeab);
  --brand: light-dark(#0a6b6b, #5fd0c8);
  --brand-tint: light-dark(#dbf0ee, #123836);
  --brand-tint-pressed: light-dark(#c4e5e2, #184845);
  --error: light-dark(#a82412, #ff8a75);
}

html,
body {
  height: 100%;
}

body {
  display: grid;
  grid-template: 'screen' 100% / 100%;
  margin: 0;
  overflow: hidden;
  background: var(--backdrop);
  -webkit-font-smoothing: antialiased;
}

#shell,
.shell {
  display: contents;
}

.shell {
  color: var(--ink);
  font:
    13px/18px Geist-Regular,
    sans-serif;

  :where(h2, h3, p, ul, dl, dd) {
    margin: 0;
    padding: 0;
  }

  :where(h2, h3, strong) {
    font-family: Geist-Bold, sans-serif;
    font-weight: normal;
  }

  :focus-visible,
  .file-button:has(:focus-visible) {
    outline: 2px solid var(--brand);
    outline-offset: 1px;
  }
}
