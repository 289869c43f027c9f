/* react-native-safe-area-context measures the insets on an element that is padded with env(safe-area-inset-*). */
body > div[style*='safe-area-inset-top'] {
  padding: 32px 0 20px !important;
}

body {
  text-size-adjust: var(--font-scale, 100%);
}
/* Icons and system bars keep their size when the user enlarges text. */
[style*='font-family: material' i],
.system-bars {
  text-size-adjust: 100%;
}
/* A phone draws neither scroll bar gutters nor focus rings around text fields. */
* {
  scrollbar-width: none;
}
input[dir],
textarea[dir] {
  outline: none;
}

.system-bars {
  position: fixed;
  inset: 0;
  z-index: 1;
  pointer-events: none;
}
.status-bar {
  display: flex;
  align-items: center;
  gap: 3px;
  height: 32px;
  padding: 0 22px;
  font: 500 14px Roboto;
}
.clock {
  flex: 1;
}
.clock::after {
  content: '9:41';
}
.home-indicator {
  position: absolute;
  bottom: 7px;
  left: calc(50% - 54px);
  width: 108px;
  height: 4px;
  border-radius: 2px;
  background: #1a1a1a;
}

/* Hides the seams between tiles at a fractional zoom. */
.leaflet-tile {
  mix-blend-mode: plus-lighter;
}
.leaflet-layer {
  isolation: isolate;
}

/* In a browser, react-native-screens drops the style of a screen when detachInactiveScreens is false. */
div:has(> div[style^='display: flex; visibility']) {
  position: absolute;
  inset: 0;
}

/* React Navigation asks for the desktop's font. */
[style*='system-ui'] {
  font-family: Roboto !important;
}
