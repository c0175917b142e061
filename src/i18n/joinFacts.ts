/** Joins the facts that are present: "Back mic • 0:24". */
export function joinFacts(...facts: (string | false)[]): string {
  return facts.filter(Boolean).join(' • ')
}
