/** A name folded so that case, spacing and character width do not matter. */
export function searchKey(text: string): string {
  return text.normalize('NFKC').toLowerCase().replace(/\s/g, '');
}

/** Makes %, _ and \ plain characters inside a LIKE pattern. */
export function escapeLike(text: string): string {
  return text.replace(/[\\%_]/g, '\\$&');
}
