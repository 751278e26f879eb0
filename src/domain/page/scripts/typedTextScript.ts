/** A page that sends a message clears or removes its field without an event. */
const FIELD_POLL_INTERVAL_MS = 1_000;

/** Reports whether a field of the page holds text that the user typed, never the text. A search does not count. */
export const TYPED_TEXT_SCRIPT = `
  const editedFields = new Set();
  let hasTypedText = false;
  const reportTypedText = () => sendMessage({ type: 'typedTextChanged', hasTypedText });

  function checkFields() {
    for (const field of editedFields) {
      // The document of a removed or navigated iframe has no window.
      const isRemoved = !field.isConnected || !field.ownerDocument.defaultView;
      if (isRemoved || String(field.value ?? field.textContent).trim() === '') editedFields.delete(field);
    }
    const hadTypedText = hasTypedText;
    hasTypedText = editedFields.size > 0;
    if (hasTypedText !== hadTypedText) reportTypedText();
  }

  function recordField(event) {
    const [field] = event.composedPath();
    if (!event.isTrusted || !event.inputType) return;
    if (!field.closest?.('[type=search], [role=searchbox], [role=search], search')) editedFields.add(field);
  }

  reportTypedText();
  addEventListener('pageshow', event => event.persisted && reportTypedText());
  // A rich text editor cancels beforeinput and inserts the text itself, so no input event follows.
  addInputListener('beforeinput', recordField);
  addInputListener('input', checkFields);
  setInterval(checkFields, ${FIELD_POLL_INTERVAL_MS});
`;
