import { randomBytes } from 'node:crypto';

import { buildTestLayers, TEST_EXTENT } from './testLayers';
import { callOfficeRoute, queryDatabase } from './testServer';

export interface TestUser {
  email: string;
  name: string;
  role: 'operator' | 'lead';
  /** `YYYY-MM-DD` */
  licenceValidUntil: string;
  /** Accepted by `POST /auth/google`. */
  idToken: string;
}

interface ObjectContent {
  geometry?: object;
  attributes?: object;
}

/** A project in an organization of its own, with the actions of its office. */
export class TestProject {
  operator: TestUser;
  lead: TestUser;
  /** The content of the project file. */
  definition;

  constructor(readonly id = `test-${randomBytes(4).toString('hex')}`) {
    this.definition = {
      id,
      organization: id,
      name: 'Water network',
      description: 'Hydrants, pipes and supply zones.',
      extent: TEST_EXTENT,
      members: [],
      layers: buildTestLayers(),
    };
  }

  get name(): string {
    return this.definition.name;
  }

  getLayerId(layerKey: string): string {
    return `${this.id}.${layerKey}`;
  }

  /** Adds a user to the organization. The user is a member once `apply` lists the email. */
  async addUser(name: string, overrides: Partial<TestUser> = {}): Promise<TestUser> {
    const email = `${name.toLowerCase().replace(' ', '.')}@${this.id}.example`;
    const user = { email, name, role: 'operator', licenceValidUntil: '2099-12-31', ...overrides } as const;
    await callOfficeRoute('add-user', { ...user, organizationId: this.definition.organization });
    return { ...user, idToken: `dev:${user.email}` };
  }

  async setLicence(user: TestUser, licenceValidUntil: string): Promise<void> {
    await callOfficeRoute('set-licence', { email: user.email, licenceValidUntil });
  }

  /** Applies the project file with `changes`, such as other `members` or `layers`. */
  async apply(changes: object = {}): Promise<void> {
    this.definition = { ...this.definition, ...changes };
    await callOfficeRoute('apply-project', this.definition);
  }

  /** Adds a field to a layer, or changes the field that has the same key. */
  async setField(layerKey: string, field: { key: string; [property: string]: unknown }): Promise<void> {
    const { fields } = this.definition.layers.find(({ key }) => key === layerKey);
    const existingField = fields.find(({ key }) => key === field.key);
    if (existingField) Object.assign(existingField, field);
    else fields.push(field);
    await this.apply();
  }

  /** Returns the ids of the new objects. */
  addObjects(layerKey: string, objects: ObjectContent[]): Promise<string[]> {
    return callOfficeRoute('add-objects', { layerId: this.getLayerId(layerKey), objects });
  }

  async addPoint(code: string, coordinates: number[], attributes: object = {}): Promise<string> {
    const point = { geometry: { type: 'Point', coordinates }, attributes: { code, ...attributes } };
    const [objectId] = await this.addObjects('hydrants', [point]);
    return objectId;
  }

  addAddresses(addresses: { street: string; number: string; city: string; longitude: number; latitude: number }[]) {
    return callOfficeRoute('replace-addresses', { projectId: this.id, addresses });
  }

  listObjects() {
    return listServerObjects(this.id);
  }
}

/** Creates a project with an operator, a lead, the layers of `buildTestLayers` and plain tiles for zoom 10 to 18. */
export async function createTestProject({ hasBasemap = true, ...changes } = {}): Promise<TestProject> {
  const project = new TestProject();
  await callOfficeRoute('create-organization', { id: project.id, name: 'Test Utility' });
  project.operator = await project.addUser('Anna Operator');
  project.lead = await project.addUser('Luca Lead', { role: 'lead' });
  await project.apply({ members: [project.operator.email, project.lead.email], ...changes });
  if (hasBasemap) await callOfficeRoute('create-basemap', { projectId: project.id });
  return project;
}

/** Writes a new version of an object as the office. `attributes` are merged into the current ones. */
export async function updateServerObject(objectId: string, changes: ObjectContent & { deleted?: boolean }) {
  await callOfficeRoute('update-object', { objectId, ...changes });
}

/** Returns a project's objects as PostgreSQL holds them, without the deleted ones, oldest change first. */
export function listServerObjects(projectId: string) {
  return queryDatabase(
    `SELECT id, layer_id AS "layerId", version, ST_AsGeoJSON(geometry)::json AS geometry, attributes,
            attachment_ids AS "attachmentIds"
     FROM feature_object WHERE project_id = $1 AND NOT deleted ORDER BY updated_at`,
    [projectId],
  );
}
