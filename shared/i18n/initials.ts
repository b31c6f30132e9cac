/** Up to `length` capital letters: "Mara" gives "MA", "Mara Lund" gives "ML". Keeps emoji whole. */
export function getInitials(name: string, length: number): string {
  const words = name
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word));
  const characters = words.length > 1 ? words.map((word) => word[0]) : words.flat();
  return characters.slice(0, length).join('').toUpperCase();
}
