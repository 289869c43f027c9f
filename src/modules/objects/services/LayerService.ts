import type { SqlReader } from '../../../services/database';
import type { ServiceContext } from '../../../services/ServiceContext';
import type { Layer } from '../../../types/domain';

export async function readLayer(reader: SqlReader, layerId: string): Promise<Layer | null> {
  const row = await reader.getFirst<{ definition: string }>('SELECT definition FROM layers WHERE id = ?', [layerId]);
  return row && (JSON.parse(row.definition) as Layer);
}

/** Reads the layers of the downloaded projects. */
export class LayerService {
  constructor(private readonly context: ServiceContext) {}

  /** Returns a project's layers in schema order, including the archived ones. */
  async list(projectId: string): Promise<Layer[]> {
    const rows = await this.context.database.getAll<{ definition: string }>(
      'SELECT definition FROM layers WHERE project_id = ? ORDER BY position',
      [projectId],
    );
    return rows.map((row) => JSON.parse(row.definition) as Layer);
  }

  /** Returns a layer, or null if the device does not hold it. */
  get(layerId: string): Promise<Layer | null> {
    return readLayer(this.context.database, layerId);
  }
}
