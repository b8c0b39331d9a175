@import '../iconFont.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

* {
  scrollbar-width: none;
}

/* react-native-safe-area-context reads the insets off this probe's padding.
   They match the status and gesture bars that the frame draws over the app. */
body > div[style*='safe-area-inset-top'] {
  padding: 28px 0 16px !important;
}
