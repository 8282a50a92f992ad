/** About what a row's value shows on a small phone. */
const MAX_SUMMARY_LENGTH = 16;

/** Returns "Wild boar, Fox", or "Wild boar +3" if the list would be cut off. */
export function summarizeNames(names: string[]): string {
  const fullList = names.join(', ');
  return fullList.length <= MAX_SUMMARY_LENGTH || names.length === 1
    ? fullList
    : `${names[0]} +${names.length - 1}`;
}
