// A phone swaps textAlign left and right on a right-to-left node; a browser does not.
const PHONE_RULES = `
  [style*="direction: rtl"][style*="text-align: left"] { text-align: right !important; }
  [style*="direction: rtl"][style*="text-align: right"] { text-align: left !important; }
  ::placeholder { unicode-bidi: plaintext; }
  input, textarea { outline: none; unicode-bidi: plaintext; }
  textarea { field-sizing: content; }
  * { scrollbar-width: none; }
`;

export function installPreviewStyles(): void {
  const style = document.createElement('style');
  style.textContent = PHONE_RULES;
  document.head.append(style);
}
