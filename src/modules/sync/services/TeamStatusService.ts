import type { KeyValueStore } from '../../../services/database';
import type { ServiceContext } from '../../../services/ServiceContext';
import type { TeamStatus } from '../../../types/domain';
import { readPendingCounts } from './pendingCounts';

const DEVICE_ID_KEY = 'deviceId';

/** Reports this device's pending work, and caches the team's reports for a lead. */
export class TeamStatusService {
  constructor(
    private readonly context: ServiceContext,
    private readonly keyValues: KeyValueStore,
  ) {}

  /** Returns the status last fetched for a project, or null. */
  getCached(projectId: string): Promise<TeamStatus | null> {
    return this.keyValues.get<TeamStatus>(buildCacheKey(projectId));
  }

  /** Fetches and caches a project's status. */
  async refresh(projectId: string): Promise<TeamStatus> {
    const status = await this.context.api.getTeamStatus(projectId);
    await this.keyValues.set(buildCacheKey(projectId), status);
    this.context.changes.emit();
    return status;
  }

  /** Sends the counts of a project's pending, failed and conflicting changes. */
  async sendDeviceReport(projectId: string, signal: AbortSignal): Promise<void> {
    const { api, database } = this.context;
    const counts = await readPendingCounts(database, projectId);
    const conflictRows = await database.getAll<{ id: string }>(
      'SELECT local_id AS id FROM objects WHERE pending_operation IS NOT NULL AND project_id = ? AND has_conflict',
      [projectId],
    );
    const report = {
      projectId,
      deviceId: await this.getDeviceId(),
      pendingCount: counts.total,
      failedCount: counts.failed,
      conflictObjectIds: conflictRows.map((row) => row.id),
    };
    await api.sendDeviceReport(report, signal);
  }

  private async getDeviceId(): Promise<string> {
    const storedId = await this.keyValues.get<string>(DEVICE_ID_KEY);
    if (storedId !== null) return storedId;

    const deviceId = this.context.crypto.createUuid();
    await this.keyValues.set(DEVICE_ID_KEY, deviceId);
    return deviceId;
  }
}

function buildCacheKey(projectId: string): string {
  return `teamStatus.${projectId}`;
}
