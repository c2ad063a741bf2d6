html,
body,
#root {
  height: 100%;
  margin: 0;
}

/* Screens scroll their own content. The background shows until the app starts. */
body {
  overflow: hidden;
  background: #f5f5f5;
}

@media (prefers-color-scheme: dark) {
  body {
    background: #121212;
  }
}

#root {
  display: flex;
  flex-direction: column;
  scrollbar-color: #8e8e8e transparent;
}

#root:empty {
  background: url('/favicon.svg') center / 72px no-repeat;
}

/* Wraps Japanese between phrases instead of inside words. */
html:lang(ja) {
  word-break: auto-phrase;
}
