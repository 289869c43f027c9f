import type { ServicePlatform, SqliteConnection } from '../../../src/platform/types';

export class ProcessKilledError extends Error {}

/** One launch of the app. Once it is killed, nothing that it still does reaches the disk or the network. */
export class AppProcess {
  isKilled = false;
  /** The process is killed in place of the SQL statement, file operation or request that finds this at 0. */
  remainingEffectCount = Infinity;
  readonly platform: ServicePlatform;
  private readonly connections: SqliteConnection[] = [];

  constructor(device: ServicePlatform) {
    this.platform = {
      ...device,
      fileStorage: this.guardMethods(device.fileStorage),
      httpAdapter: this.guardFunction(device.httpAdapter),
      openDatabase: async (name) => {
        const connection = await device.openDatabase(name);
        this.connections.push(connection);
        return this.guardMethods(connection);
      },
    };
  }

  /** Closing a connection rolls back its open transaction, as the end of a process does. */
  kill(): void {
    this.isKilled = true;
    this.connections.splice(0).forEach((connection) => void connection.closeAsync());
  }

  private guardFunction(effect) {
    return async (...parameters) => {
      if (this.remainingEffectCount === 0) this.kill();
      if (this.isKilled) throw new ProcessKilledError('the process was killed');
      this.remainingEffectCount -= 1;
      return effect(...parameters);
    };
  }

  private guardMethods<Target extends object>(target: Target): Target {
    return new Proxy(target, { get: (_, name) => target[name] && this.guardFunction(target[name].bind(target)) });
  }
}
