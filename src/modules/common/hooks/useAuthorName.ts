import { useAccount } from '../../../store/hooks';

/** The English names under which the server records the office's commands. */
const ADMIN_AUTHOR_NAMES = ['Import', 'Office'];

/** Returns a function that gives the name to show for an author. The office appears as the organization. */
export function useAuthorName(): (updatedByName: string | null) => string | null {
  const { organizationName } = useAccount();
  return (updatedByName) =>
    ADMIN_AUTHOR_NAMES.some((name) => name === updatedByName) ? organizationName : updatedByName;
}
