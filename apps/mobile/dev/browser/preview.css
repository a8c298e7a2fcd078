/* Makes text inputs behave as on a phone: a text area grows, and the underline shows focus. */
textarea {
  field-sizing: content;
}

input:focus,
textarea:focus {
  outline: none;
}

/* Tailwind's reset would override placeholderTextColor. */
:root ::placeholder {
  color: var(--placeholderTextColor);
}
