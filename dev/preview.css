/* A phone draws its scroll indicators over the content. */
* {
  scrollbar-width: none;
}

/*
 * Keeps the layout of a covered screen, as the native stack does. Under the web stack's
 * display: none, FlashList measures each row as 0 high and mounts far too many.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

.picker-input {
  padding: 12px;
  border: 1px solid gray;
  border-radius: 12px;
  background: none;
  font: 16px Figtree-Regular;
}

.preview-controls {
  display: none;
}

@media (width > 500px) {
  html {
    display: grid;
    place-items: center;
    background: light-dark(#dfe6e2, #1c2522);
  }

  /* The transform makes the body contain the fixed-position modals. */
  html body {
    width: min(390px, 100vw - 190px);
    height: min(844px, 100vh - 32px);
    margin-right: 170px;
    overflow: visible;
    transform: translateZ(0);
    box-shadow: 0 16px 48px #0003;
  }

  .preview-controls {
    position: absolute;
    left: calc(100% + 16px);
    display: grid;
    gap: 8px;
    width: 154px;
    font: 14px system-ui;
  }

  .preview-controls button {
    padding: 8px;
  }
}
