import type { CryptoProvider, FileStorage } from '../platform/types';
import type { ApiClient } from './api';
import type { ChangeEmitter } from './ChangeEmitter';
import type { Database } from './database';

/** What the services of one account share. */
export interface ServiceContext {
  /** The account's directory, relative to the document directory. */
  directory: string;
  api: ApiClient;
  changes: ChangeEmitter;
  crypto: CryptoProvider;
  database: Database;
  fileStorage: FileStorage;
}
