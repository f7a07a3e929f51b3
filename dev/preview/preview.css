.phone {
  display: flex;
  flex: 1;
  min-width: 0;
  overflow: clip;
}

.dev-controls {
  display: none;
}

@media (min-width: 720px) {
  #root {
    align-items: center;
    justify-content: center;
    gap: 40px;
    color-scheme: light dark;
    background: light-dark(#dce1ea, #05080e);
  }

  .phone {
    flex: none;
    width: 390px;
    height: min(844px, 100% - 32px);
    border-radius: 28px;
    box-shadow: 0 0 0 1px light-dark(#c5ccd8, #283246);
  }

  .dev-controls {
    display: grid;
    gap: 14px;
    width: 240px;
    font: 16px 'PretendardStd-Regular';
    color: light-dark(#111827, #f3f5f9);
    overflow-wrap: anywhere;
  }

  .dev-controls h2 {
    margin: 0;
    font: 20px 'PretendardStd-Bold';
  }

  .dev-controls label {
    display: flex;
    align-items: center;
    gap: 10px;
  }

  .dev-controls input {
    width: 20px;
    height: 20px;
    margin: 0;
  }
}
