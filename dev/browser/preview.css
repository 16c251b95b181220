/* A phone-width frame in a wide window. */
body {
  background: light-dark(#e5e5e5, #262626);
  color-scheme: light dark;
  -webkit-font-smoothing: antialiased;
  text-rendering: geometricPrecision;
}

#root {
  max-width: 430px;
  margin: 0 auto;
  overflow: clip;
}

* {
  scrollbar-width: none;
}

/* An input draws its own focus border, and a multi-line input grows as it does on a phone. */
input,
textarea {
  outline: none;
}

textarea {
  field-sizing: content;
  resize: none;
}

/* A phone's header insets its buttons. */
div:has(> div:nth-child(2)[style*="max-width"] + div:last-child) {
  padding-inline: 16px;
}

[aria-label$="back"] {
  margin-left: -4px !important;
}

/* FlashList measures the rows of a covered screen as zero-height, and then mounts all of them. */
[aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}
