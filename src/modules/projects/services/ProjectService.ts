import type { ServiceContext } from '../../../services/ServiceContext';
import type { Extent, Project } from '../../../types/domain';

interface ProjectRow extends Omit<Project, 'extent' | 'hasAccess' | 'downloaded'> {
  extent: string;
  hasAccess: number;
  downloaded: number;
}

const SELECT_PROJECTS = `
  SELECT id, org_id AS orgId, name, description, extent, updated_at AS updatedAt, object_count AS objectCount,
         object_bytes AS objectBytes, has_access AS hasAccess, downloaded, last_sync_at AS lastSyncAt,
         zoom_max AS downloadedZoomMax
  FROM projects LEFT JOIN tile_packages ON project_id = id`;

const UPSERT_GRANTED_PROJECTS = `
  INSERT INTO projects (id, org_id, name, description, extent, updated_at, object_count, object_bytes, has_access)
  SELECT value ->> 'id', value ->> 'orgId', value ->> 'name', value ->> 'description', value -> 'extent',
         value ->> 'updatedAt', value ->> 'objectCount', value ->> 'objectBytes', 1
  FROM json_each(?) WHERE true
  ON CONFLICT (id) DO UPDATE SET
    name = excluded.name, description = excluded.description, extent = excluded.extent, updated_at = excluded.updated_at,
    object_count = excluded.object_count, object_bytes = excluded.object_bytes, has_access = 1`;

/** The account's projects, as last listed by the server. */
export class ProjectService {
  constructor(private readonly context: ServiceContext) {}

  /** Returns the granted projects, and the downloaded ones that are no longer granted; downloaded ones first. */
  async list(): Promise<Project[]> {
    const rows = await this.context.database.getAll<ProjectRow>(
      `${SELECT_PROJECTS} WHERE has_access OR downloaded ORDER BY downloaded DESC, name COLLATE NOCASE`,
    );
    return rows.map(toProject);
  }

  /** Returns the project, or null if the server never listed it. */
  async get(projectId: string): Promise<Project | null> {
    const row = await this.context.database.getFirst<ProjectRow>(`${SELECT_PROJECTS} WHERE id = ?`, [projectId]);
    return row && toProject(row);
  }

  /** Stores the server's list. A project missing from it loses access and keeps its data. */
  async refresh(): Promise<void> {
    const grantedProjects = await this.context.api.listProjects();
    await this.context.database.transact(async (transaction) => {
      await transaction.run('UPDATE projects SET has_access = 0');
      await transaction.run(UPSERT_GRANTED_PROJECTS, [JSON.stringify(grantedProjects)]);
    });
  }
}

function toProject(row: ProjectRow): Project {
  return {
    ...row,
    extent: JSON.parse(row.extent) as Extent,
    hasAccess: row.hasAccess === 1,
    downloaded: row.downloaded === 1,
  };
}
