import { formatCount } from '../../utils/format';

export function describeRoom({ memberCount, isArchived, isCreator }) {
  const members = formatCount(memberCount, 'member');
  if (isArchived) {
    return `${members} · Archived`;
  }
  return isCreator ? `${members} · You run it` : members;
}
