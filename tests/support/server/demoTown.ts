import { queryDatabase } from './testServer';

/** The test project lies inside the demo town, so it can show the same streets. */
export async function copyDemoTiles(project) {
  await queryDatabase(
    `UPDATE tile SET content = demo.content FROM tile AS demo
     WHERE tile.project_id = $1 AND demo.project_id = 'rete-idrica' AND (tile.zoom, tile.x, tile.y) = (demo.zoom, demo.x, demo.y)`,
    [project.id],
  );
}
