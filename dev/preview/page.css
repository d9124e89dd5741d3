@font-face {
  font-family: Figtree-Regular;
  src: url('../../assets/fonts/Figtree-Regular.ttf');
}

@font-face {
  font-family: Figtree-Medium;
  src: url('../../assets/fonts/Figtree-Medium.ttf');
}

@font-face {
  font-family: Figtree-SemiBold;
  src: url('../../assets/fonts/Figtree-SemiBold.ttf');
}

@font-face {
  font-family: Figtree-Bold;
  src: url('../../assets/fonts/Figtree-Bold.ttf');
}

@font-face {
  font-family: Lucide;
  src: url('@react-native-vector-icons/lucide/fonts/Lucide.ttf');
}

body {
  margin: 0;
}

#root {
  display: flex;
  height: 100dvh;
  overflow: hidden;
}

/* A phone draws no focus ring around a text field. */
#root :is(textarea, input:not([type='checkbox'])) {
  outline: none;
}

/* A sheet moves the focus when it opens. After a tap, a phone shows no ring. */
[data-last-input='pointerdown'] :focus-visible {
  outline: none;
}

/* An inset ring is not clipped by a card or a list. */
[role]:focus-visible {
  outline-offset: -2px;
}

/* On a phone, a multiline text field grows with its text. */
#root textarea {
  field-sizing: content;
}
