const PRINTABLE_ASCII = /^[ -~]*$/

/** Such text needs no normalize(), which is a slow platform call on Hermes. */
export function isPrintableAscii(text: string): boolean {
  return PRINTABLE_ASCII.test(text)
}
