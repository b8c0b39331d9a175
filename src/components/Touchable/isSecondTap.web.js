// A browser counts the clicks of a double click itself.
export default function isSecondTap({ detail }) {
  return detail > 1;
}
