/* Makes react-native-web behave as a phone does. */

/* native-stack hides inactive screens with display: none. A virtualized list then measures zero-height rows and mounts
   all of them. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* On a native Text, 'left' means the start of the layout direction. */
.phone > [dir='rtl'] [style*='text-align: left']:not(input, textarea) {
  text-align: right !important;
}

/* LongText and CodeBlock set a layout direction of their own. */
.phone > [dir] :is([data-testid='longText'], [data-testid='codeBlock']) > [dir] {
  text-align: start !important;
}

/* A native Text skips isolated runs when it chooses a paragraph's direction. */
.phone div[dir='auto'] {
  unicode-bidi: plaintext;
}

.phone :is(input, textarea) {
  outline: none;
}

.phone * {
  scrollbar-width: none;
}

/*
 * A native view reports its layout when it moves, a web view only when it resizes. This resizes the Library's rows
 * when multi-select starts, so that a drag knows their offsets.
 */
.phone div:has(> div > [role='checkbox']) {
  margin-inline-end: 0.1px;
}

/* react-native-web ignores ellipsizeMode="head". A right-to-left line overflows at its left edge, and the marks keep
   the host inside it left to right. */
.phone div[data-testid='host'] {
  direction: rtl;
  unicode-bidi: isolate;
}

.phone div[data-testid='host']::before,
.phone div[data-testid='host']::after {
  content: '\200E';
}
