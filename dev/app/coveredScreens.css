/*
 * React Navigation hides a covered screen with `display: none`, whereas a phone keeps its layout.
 * A FlashList would measure each row as empty, mount all of them and lose its scroll position.
 */
#root div:is([aria-hidden='true'], [hidden])[style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
  /* A preloaded screen comes after the visible one. */
  z-index: -1;
}
