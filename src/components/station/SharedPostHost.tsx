export function SharedPostHost() {
  return null;
}
