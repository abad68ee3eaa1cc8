/* The font families that the phone projects link. */
@font-face {
  font-family: Inter-Regular;
  src: url('../../packages/mobile/src/assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: Inter-Medium;
  src: url('../../packages/mobile/src/assets/fonts/Inter-Medium.ttf');
}

@font-face {
  font-family: Inter-SemiBold;
  src: url('../../packages/mobile/src/assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: Inter-Bold;
  src: url('../../packages/mobile/src/assets/fonts/Inter-Bold.ttf');
}
