:root {
  color-scheme: light dark;
  background: light-dark(#f1f3f5, #0f1216);
  color: light-dark(#1a1a1a, #f3f4f6);
  font:
    14px/20px PretendardStd-Regular,
    sans-serif;
}

body {
  margin: 0;
}

#root {
  display: flex;
  height: 100dvh;
  overflow: hidden;
}

.loading {
  margin: auto;
  padding: 32px;
  text-align: center;
}

/* Phones draw neither scroll bars nor a ring around fields and programmatic focus. */
@media (width < 760px) {
  * {
    scrollbar-width: none;
  }

  input:focus,
  [tabindex='-1']:focus {
    outline: none;
  }
}

/* A browser, unlike a phone, lets the keyboard and the pointer reach the controls of a covered layer. */
[data-testid='coverableLayer'][aria-hidden='true'] {
  visibility: hidden;
}
