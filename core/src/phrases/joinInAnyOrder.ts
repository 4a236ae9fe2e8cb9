/** Returns the pattern of two groups in either order, at most `maxGap` words apart. */
export function joinInAnyOrder(firstGroup: string, secondGroup: string, maxGap: number): string {
  return `${firstGroup} ~${maxGap} ${secondGroup}|${secondGroup} ~${maxGap} ${firstGroup}`;
}
