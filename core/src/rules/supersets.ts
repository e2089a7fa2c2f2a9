/** A split item, or a block of a workout or card. */
export interface SupersetMember {
  supersetGroup: number | null;
}

export function isSupersetWithNext(members: readonly SupersetMember[], index: number): boolean {
  const supersetGroup = members[index]?.supersetGroup ?? null;
  return supersetGroup !== null && supersetGroup === members[index + 1]?.supersetGroup;
}

/** Returns what is performed together: each run of linked neighbours, and each other member alone. */
export function groupBySuperset<Member extends SupersetMember>(
  members: readonly Member[],
): Member[][] {
  const groups: Member[][] = [];
  members.forEach((member, index) => {
    if (isSupersetWithNext(members, index - 1)) groups.at(-1)?.push(member);
    else groups.push([member]);
  });
  return groups;
}

/** Returns "A1", "A2", "B1" and so on by index, and `null` for a member of no superset. */
export function listSupersetLabels(members: readonly SupersetMember[]): (string | null)[] {
  const groups = groupBySuperset(members);
  const supersets = groups.filter(({ length }) => length > 1);
  return groups.flatMap((group) => {
    const letter = String.fromCharCode('A'.charCodeAt(0) + supersets.indexOf(group));
    return group.map((_, index) => (group.length > 1 ? `${letter}${index + 1}` : null));
  });
}

/**
 * Returns the single moves, in order, that take the member `id` to `index` without dividing a
 * superset: it moves alone within its own, and otherwise its whole group passes the one at `index`.
 */
export function listSupersetMoves(
  members: readonly (SupersetMember & { id: string })[],
  id: string,
  index: number,
): { id: string; index: number }[] {
  const groups = groupBySuperset(
    members.map((member, memberIndex) => ({ ...member, memberIndex })),
  );
  const source = groups.find((group) => group.some((member) => member.id === id));
  const target = groups.find((group) => group.some(({ memberIndex }) => memberIndex === index));
  if (!source || !target) return [];
  if (source === target) return [{ id, index }];
  const targetIndexes = target.map(({ memberIndex }) => memberIndex);
  return groups.indexOf(source) < groups.indexOf(target)
    ? source.map((member) => ({ id: member.id, index: Math.max(...targetIndexes) }))
    : source.map((member, offset) => ({
        id: member.id,
        index: Math.min(...targetIndexes) + offset,
      }));
}
