@font-face {
  font-family: Comfortaa-Bold;
  src: url('@expo-google-fonts/comfortaa/700Bold/Comfortaa_700Bold.ttf');
}
