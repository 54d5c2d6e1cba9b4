.shell {
  --border: 1px solid light-dark(#d9dde3, #2b313b);

  display: flex;
  flex: 1;
  justify-content: center;
  gap: 32px;
  padding: 0 24px;

  .phone {
    position: relative;
    flex: none;
    align-self: center;
    width: 390px;
    height: min(844px, 100vh - 48px);
    overflow: hidden;
    border: 10px solid light-dark(#14171c, #343a45);
    border-radius: 54px;
    box-shadow: 0 16px 48px #0f121640;

    iframe {
      width: 100%;
      height: 100%;
      border: 0;
    }

    /* The camera cut-out and the home indicator. */
    &::before,
    &::after {
      content: '';
      position: absolute;
      left: 50%;
      translate: -50%;
      border-radius: 16px;
      pointer-events: none;
    }

    &::before {
      top: 10px;
      width: 104px;
      height: 28px;
      background: #000;
    }

    &::after {
      bottom: 8px;
      width: 134px;
      height: 5px;
      background: #7d8590;
    }
  }

  aside {
    flex: 0 1 680px;
    align-self: center;
    max-height: calc(100vh - 28px);
    overflow-y: auto;
  }

  .sections {
    columns: 280px;
    gap: 12px;
  }

  section {
    margin-bottom: 12px;
    padding: 16px;
    border: var(--border);
    border-radius: 16px;
    background: light-dark(#fff, #1a1e25);
    break-inside: avoid;
  }

  section,
  form {
    display: grid;
    gap: 8px;
  }

  h1 {
    margin: 0 0 12px;
    font: 22px/30px PretendardStd-Bold;
  }

  h2 {
    margin: 0;
    font: 16px/22px PretendardStd-Bold;
  }

  p {
    margin: 0;
    color: light-dark(#5f6774, #9ba3b0);
  }

  label {
    display: flex;
    min-height: 32px;
    align-items: center;
    justify-content: space-between;
    gap: 12px;
  }

  select,
  input:not([type='checkbox']) {
    box-sizing: border-box;
    width: 140px;
    padding: 5px 8px;
    border: var(--border);
    border-radius: 8px;
    background: light-dark(#fff, #0f1216);
    font: inherit;
  }

  input[type='checkbox'] {
    width: 18px;
    height: 18px;
    accent-color: #3560ff;
  }

  .buttons {
    display: flex;
    gap: 8px;
  }

  button {
    flex: 1;
    padding: 8px;
    border: 0;
    border-radius: 10px;
    background: light-dark(#edf2ff, #1d2747);
    color: light-dark(#1344ff, #8fa9ff);
    font: 14px/20px PretendardStd-SemiBold;
    cursor: pointer;
  }

  ul {
    display: grid;
    gap: 8px;
    max-height: 180px;
    margin: 0;
    padding: 0;
    overflow-y: auto;
    overflow-wrap: anywhere;
    white-space: pre-line;
    list-style: none;
  }
}
