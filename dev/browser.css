/* A text field draws its own focus border, and a phone adds no outline to it. */
input,
textarea {
  outline: none;
}
