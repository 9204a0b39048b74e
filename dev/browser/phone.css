@import './fonts.css';

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

/* A phone's scroll bars take no room. */
* {
  scrollbar-width: none;
}

#announcements {
  position: fixed;
  top: 0;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}

.picking canvas {
  cursor: crosshair;
}

/* A page cannot set env(safe-area-inset-*), so this pads whatever measures them. */
.notched [style*='safe-area-inset-top'] {
  padding: 47px 0 34px !important;
}
