import type { AccountServices } from '../../services/createAccountServices';
import type { User } from '../../types/domain';

/** What the server last said about the account, cached in its database for offline launches. */
export interface AccountProfile {
  user: User;
  organizationName: string;
  /** The server's clock at the last licence check. */
  serverTime: string;
  isLicenceRefused: boolean;
}

/** The signed-in user with the services bound to their database, files and token. */
export interface Account extends AccountProfile {
  services: AccountServices;
}

export interface LicenceRefusal {
  email: string;
  /** Changes of the refused account that are kept on this device. */
  pendingCount: number;
}
