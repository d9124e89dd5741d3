.preview-page {
  --card: light-dark(#ffffff, #191d2b);
  --border: light-dark(#dfe2ec, #2f3549);
  --muted: light-dark(#586079, #a3abc2);
  --accent: light-dark(#2c40c4, #aab6ff);
  --tint: light-dark(#e8ebfe, #262d54);

  display: flex;
  flex: 1;
  overflow-x: auto;
  background: light-dark(#eef0f6, #090b12);
  color: light-dark(#131829, #eef0f8);
  font:
    14px/1.4 Figtree-Regular,
    sans-serif;
}

.devices {
  display: flex;
  align-items: center;
  gap: 24px;
  padding: 0 32px;

  figure {
    margin: 0;
  }

  iframe {
    display: block;
    width: 390px;
    height: min(844px, 100dvh - 76px);
    border: 8px solid light-dark(#131829, #2f3549);
    border-radius: 32px;
    background: var(--card);
  }

  figcaption {
    margin-top: 6px;
    color: var(--muted);
    text-align: center;
  }
}

.panel {
  flex: 1;
  min-width: 266px;
  padding: 20px 24px 8px 0;
  overflow-y: auto;

  header {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 8px 16px;
    margin-bottom: 16px;
  }

  h1 {
    margin: 0 auto 0 0;
    font: 20px Figtree-Bold;
  }

  h2 {
    margin: 0;
    font: 15px Figtree-Bold;
  }

  p {
    margin: 0;
    color: var(--muted);
  }

  .sections {
    columns: 280px;
    column-gap: 12px;
  }

  section {
    display: grid;
    gap: 8px;
    margin-bottom: 12px;
    padding: 14px;
    border: 1px solid var(--border);
    border-radius: 14px;
    background: var(--card);
    break-inside: avoid;
  }

  label {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 8px;
    min-height: 28px;
  }

  input {
    width: 18px;
    height: 18px;
    accent-color: var(--accent);
  }

  select {
    padding: 4px;
    border: 1px solid var(--border);
    border-radius: 8px;
    background: var(--card);
    font: inherit;
  }

  .buttons {
    display: flex;
    flex-wrap: wrap;
    gap: 6px;
  }

  button {
    padding: 8px 10px;
    border: 0;
    border-radius: 8px;
    background: var(--tint);
    color: var(--accent);
    font: 13px Figtree-SemiBold;
    cursor: pointer;
  }

  header button,
  button:active {
    background: var(--accent);
    color: var(--card);
  }

  .notice {
    padding: 8px 10px;
    border-radius: 8px;
    background: light-dark(#fff1dd, #3a2a10);
    color: light-dark(#874a00, #ffcf8a);
  }

  .output {
    height: 140px;
    margin: 0;
    padding: 0;
    overflow-y: auto;
    overflow-wrap: anywhere;
    list-style: none;

    &:empty::before {
      content: 'Nothing spoken yet';
      color: var(--muted);
    }

    li {
      padding: 4px 8px;
      border-radius: 8px;
    }

    [aria-current='true'] {
      background: var(--tint);
    }

    small {
      display: block;
      color: var(--muted);
    }
  }
}
