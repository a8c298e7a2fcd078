/* Makes text inputs behave as on a phone: a text area grows, and the underline shows focus. */
textarea {
  field-sizing: content;
}

input:focus,
textarea:focus {
  outline: none;
}

/* Tailwind's reset would override placeholderTextColor. */
:root :placeholder-shown,
:root ::placeholder {
  color: var(--placeholderTextColor);
}

/* react-native-web ignores thumbColor while a switch is on. */
div:has(+ input[role="switch"]) {
  /* biome-ignore lint/complexity/noImportantStyles: the thumb's color is an inline style. */
  background-color: white !important;
}
