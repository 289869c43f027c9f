import { queryDatabase } from './testServer';

/** The test project lies inside the demo town, so it can show the same streets. */
export async function copyDemoTiles(project) {
  await queryDatabase(
    `UPDATE tile SET content = demo.content FROM tile AS demo
     WHERE tile.project_id = $1 AND demo.project_id = 'rete-idrica' AND (tile.zoom, tile.x, tile.y) = (demo.zoom, demo.x, demo.y)`,
    [project.id],
  );
}

/** Returns the position of the demo hydrant that is nearest to the main square. */
export async function findCentralHydrant(): Promise<[number, number]> {
  const [{ geometry }] = await queryDatabase(
    `SELECT ST_AsGeoJSON(geometry)::json AS geometry FROM feature_object
     WHERE layer_id = 'rete-idrica.idranti' ORDER BY geometry <-> ST_Point(11.1, 46.05, 4326) LIMIT 1`,
  );
  return geometry.coordinates;
}
