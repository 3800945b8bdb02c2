@font-face {
  font-family: Inter-Regular;
  src: url('../assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-Medium;
  src: url('../assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('../assets/fonts/Inter-Bold.ttf');
}

:root {
  color-scheme: light dark;
  color: light-dark(#0f172a, #f8fafc);
  font:
    15px/1.5 Inter-Regular,
    sans-serif;
}

body {
  display: flex;
  height: 100dvh;
  margin: 0;
  overflow: hidden;
}

#phone {
  display: flex;
  flex: 1;
  min-width: 0;
  overflow: clip;
  background: light-dark(#fafbfc, #0f172a);
}

#phone > p {
  margin: auto;
  padding: 32px;
  text-align: center;
}

/* Or focusing a field of a sheet that is still sliding would scroll its frame. */
#phone [role='dialog'] > div {
  overflow: clip !important;
}

/* A phone hides a covered screen or tab but keeps its layout. The web drops the
   first one's layout, and leaves the second within reach of the Tab key. */
#phone [aria-hidden='true'][style*='display: none'],
#phone [style*='z-index: -1'] > [aria-hidden='true'] {
  display: flex !important;
  content-visibility: hidden;
}

/* A phone's multi-line input grows with its text. */
textarea {
  field-sizing: content;
}

aside {
  display: none;
}

@media (min-width: 900px) {
  body {
    --frame-height: min(844px, 100dvh - 48px);
    align-items: center;
    justify-content: center;
    gap: 48px;
    background: light-dark(#cbd5e1, #020617);
  }

  #phone {
    flex: none;
    width: 390px;
    height: var(--frame-height);
    border-radius: 28px;
    box-shadow:
      0 0 0 1px #64748b66,
      0 24px 48px #0f172a33;
  }

  /* Dialogs are drawn at the end of the body. The transform pins them to the frame. */
  body > div:has([aria-modal]) {
    position: fixed;
    left: calc(50% - 349px);
    width: 390px;
    height: var(--frame-height);
    overflow: hidden;
    border-radius: 28px;
    transform: translateZ(0);
  }

  aside {
    display: block;
    width: 260px;
  }

  aside h1 {
    margin: 0;
    font: 26px Inter-Bold;
  }

  aside a {
    color: light-dark(#1e40af, #60a5fa);
    font-family: Inter-SemiBold;
  }
}
