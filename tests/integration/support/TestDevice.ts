import type { ObjectSaveInput } from '../../../src/modules/objects/services/ObjectService';
import { createAccountServices, type AccountServices } from '../../../src/services';
import { signInWithGoogle, type Session } from '../../../src/services/api';
import type { Attributes } from '../../../src/types/domain';
import { createNodePlatform, type NodePlatform } from '../../support/nodePlatform';
import { TEST_CENTER } from '../../support/server/testLayers';
import type { TestProject, TestUser } from '../../support/server/TestProject';
import { AppProcess } from './AppProcess';
import { TestNetwork } from './TestNetwork';
import { createPhotoBytes } from './testPhoto';

/** A phone that runs the app's real services and SQLite against the real server. */
export class TestDevice {
  readonly network = new TestNetwork();
  readonly platform: NodePlatform;
  /** The refusals that the API client has reported to the session. */
  readonly refusals: ('unauthorized' | 'licence')[] = [];
  process: AppProcess;
  services: AccountServices;
  session: Session;

  constructor(
    readonly project: TestProject,
    overrides: Partial<NodePlatform> = {},
  ) {
    this.platform = createNodePlatform({ httpAdapter: this.network.adapter, ...overrides });
  }

  /** Signs the current account out, if there is one, and `user` in. */
  async signIn(user: TestUser): Promise<void> {
    await this.services?.close();
    await this.startSession(await signInWithGoogle(this.platform, user.idToken));
  }

  async startSession(session: Session): Promise<void> {
    this.session = session;
    await this.launch();
    await this.services.projects.refresh();
  }

  /** Kills the app, whatever it is doing, and starts it again. */
  async launch(): Promise<void> {
    this.process?.kill();
    this.process = new AppProcess(this.platform);
    this.services = await createAccountServices({
      platform: this.process.platform,
      accountId: this.session.user.id,
      token: this.session.token,
      onUnauthorized: () => this.refusals.push('unauthorized'),
      onLicenceRefused: () => this.refusals.push('licence'),
    });
  }

  /** Downloads a project with its tiles up to `zoomMax`; by default, with none. */
  async download(projectId = this.project.id, zoomMax?: number, signal = new AbortController().signal): Promise<void> {
    const basemap = zoomMax ? await this.services.api.getBasemap(projectId) : { attribution: '', zoomLevels: [] };
    await this.services.projectDownloads.download(projectId, { basemap, zoomMax: zoomMax ?? 10, signal });
  }

  /** Returns the form result of a new hydrant. */
  buildPoint(attributes: Attributes, overrides: Partial<ObjectSaveInput> = {}): ObjectSaveInput {
    return {
      localId: this.platform.crypto.createUuid(),
      projectId: this.project.id,
      layerId: this.project.getLayerId('hydrants'),
      geometry: { type: 'Point', coordinates: TEST_CENTER },
      attributes,
      attachmentIds: [],
      gpsAccuracyMeters: null,
      ...overrides,
    };
  }

  async addPoint(code: string, attributes: Attributes = {}): Promise<string> {
    const point = this.buildPoint({ code, ...attributes });
    await this.services.objects.save(point);
    return point.localId;
  }

  /** Saves the object's form with `changes`. */
  async save(objectId: string, changes: Partial<ObjectSaveInput>): Promise<void> {
    await this.services.objects.save({ ...(await this.getObject(objectId)), ...changes });
  }

  edit(objectId: string, attributes: Attributes): Promise<void> {
    return this.save(objectId, { attributes });
  }

  link(objectId: string, targetId: string): Promise<void> {
    return this.save(objectId, { addedLinkObjectIds: [targetId] });
  }

  async unlinkAll(objectId: string): Promise<void> {
    const links = await this.services.relations.listLinkedObjects(objectId);
    await this.save(objectId, { removedRelationIds: links.flatMap((link) => link.relationIds) });
  }

  importPhoto(objectId: string, bytes = createPhotoBytes()): Promise<string> {
    const uri = this.platform.createTemporaryFile(bytes);
    return this.services.attachments.importPhoto(uri, { projectId: this.project.id, objectId });
  }

  async addPhoto(objectId: string, bytes = createPhotoBytes()): Promise<string> {
    const attachmentId = await this.importPhoto(objectId, bytes);
    const { attachmentIds } = await this.getObject(objectId);
    await this.save(objectId, { attachmentIds: [...attachmentIds, attachmentId] });
    return attachmentId;
  }

  getObject(objectId: string) {
    return this.services.objects.get(objectId);
  }

  async listLinkedIds(objectId: string): Promise<string[]> {
    return (await this.services.relations.listLinkedObjects(objectId)).map((link) => link.object.localId);
  }

  listPhotoFiles(): Promise<string[]> {
    return this.platform.fileStorage.listDirectory(`${this.services.directory}/photos`);
  }

  async getPendingCount(): Promise<number> {
    return (await this.services.pendingChanges.getCounts()).total;
  }

  sync(options = {}) {
    return this.services.sync.run(options);
  }

  async dispose(): Promise<void> {
    this.process?.kill();
    await this.platform.dispose();
  }
}
