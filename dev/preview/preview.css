@font-face {
  font-family: 'Fraunces-Bold';
  src: url('../../assets/fonts/Fraunces-Bold.ttf');
}

@font-face {
  font-family: 'PlusJakartaSans-Regular';
  src: url('../../assets/fonts/PlusJakartaSans-Regular.ttf');
}

@font-face {
  font-family: 'PlusJakartaSans-SemiBold';
  src: url('../../assets/fonts/PlusJakartaSans-SemiBold.ttf');
}

@font-face {
  font-family: 'PlusJakartaSans-Bold';
  src: url('../../assets/fonts/PlusJakartaSans-Bold.ttf');
}

html,
body,
#root {
  height: 100%;
}

body {
  overflow: hidden;
  background: var(--background);
  text-rendering: geometricPrecision;
}

#root {
  display: flex;
  flex-direction: column;
}

#root * {
  scrollbar-width: none;
}

input:focus,
textarea:focus,
[aria-modal] :focus:not([role]) {
  outline: none;
}

/* Under `display: none`, FlashList measures a height of zero and mounts every row. */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

.phone-frame {
  box-sizing: content-box;
  width: 390px;
  height: min(844px, 100vh - 48px);
  margin: auto;
  border: 8px solid var(--textPrimary);
  border-radius: 36px;
}

/* A phone's multiline input grows with its text. */
textarea {
  field-sizing: content;
}
