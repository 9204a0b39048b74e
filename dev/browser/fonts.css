@font-face {
  font-family: Comfortaa-Bold;
  src: url('../../mobile/src/assets/native/fonts/Comfortaa-Bold.ttf');
}
