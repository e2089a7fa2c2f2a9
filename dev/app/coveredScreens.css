/*
 * React Navigation hides a covered screen with `display: none`, whereas a phone keeps its layout.
 * A FlashList would measure each row as empty, mount all of them and lose its scroll position.
 */
#root div:is([aria-hidden='true'], [hidden])[style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}
