@font-face {
  font-family: 'PretendardStd-Regular';
  src: url('../../src/assets/fonts/PretendardStd-Regular.otf');
}
@font-face {
  font-family: 'PretendardStd-Medium';
  src: url('../../src/assets/fonts/PretendardStd-Medium.otf');
}
@font-face {
  font-family: 'PretendardStd-SemiBold';
  src: url('../../src/assets/fonts/PretendardStd-SemiBold.otf');
}
@font-face {
  font-family: 'PretendardStd-Bold';
  src: url('../../src/assets/fonts/PretendardStd-Bold.otf');
}

html,
body,
#root,
#storybook-root {
  height: 100%;
  margin: 0;
  overflow: clip;
}

#root,
#storybook-root:not([hidden]) {
  display: flex;
}

/* A field draws its own focus border. */
input:not([type='checkbox']),
textarea {
  outline: none;
}

* {
  scrollbar-width: none;
}
