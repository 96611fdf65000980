@font-face {
  font-family: 'Pretendard-Regular';
  src: url('../../src/assets/fonts/Pretendard-Regular.otf');
}

@font-face {
  font-family: 'Pretendard-Bold';
  src: url('../../src/assets/fonts/Pretendard-Bold.otf');
}

@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('../../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body {
  height: 100%;
  overflow: hidden;
  background: var(--color-border);
  word-break: keep-all;
}

/* A phone-sized column, also in a desktop window. */
#root {
  display: flex;
  height: 100%;
  max-width: 430px;
  margin: 0 auto;
  overflow: clip;
}

/* Phones draw neither a permanent scroll bar nor a focus ring around a text field. */
#root * {
  scrollbar-width: none;
}

#root input {
  outline: none;
}
