import type { ServicePlatform } from '../../platform/types';
import type { Attachment, ServerProject, TeamStatus } from '../../types/domain';
import { ApiError, isNotFoundError } from './ApiError';
import { HttpTransport, type HttpRequest } from './HttpTransport';
import type {
  Address,
  AttachmentUploadResult,
  Basemap,
  DeviceReport,
  ObjectPage,
  ObjectWrite,
  ObjectWriteResult,
  ProjectSchema,
  RelationWrite,
  Session,
} from './wireTypes';

export interface ApiClientOptions {
  platform: ServicePlatform;
  /** Null for an account that is only read offline. */
  token: string | null;
  onUnauthorized: () => void;
  onLicenceRefused: () => void;
}

type ObjectDeletion = Pick<ObjectWrite, 'localId' | 'operationId' | 'baseVersion'>;

/** Exchanges a Google ID token for a session. */
export function signInWithGoogle(platform: ServicePlatform, idToken: string): Promise<Session> {
  return new HttpTransport(platform).send<Session>({
    method: 'POST',
    url: '/auth/google',
    data: { idToken },
    isExpectedBody: isSession,
  });
}

/** The server's routes, called with one account's token. Every method throws only `ApiError` for a failed request. */
export class ApiClient {
  private readonly transport: HttpTransport;
  private token: string | null;

  constructor(private readonly options: ApiClientOptions) {
    this.transport = new HttpTransport(options.platform);
    this.token = options.token;
  }

  /** Checks the licence, and uses the returned token from then on. */
  async refreshSession(): Promise<Session> {
    const session = await this.send<Session>({ method: 'POST', url: '/auth/refresh', isExpectedBody: isSession });
    this.token = session.token;
    return session;
  }

  /** Resolves if the server is reachable. */
  async checkHealth(signal?: AbortSignal): Promise<void> {
    await this.transport.send({ method: 'GET', url: '/health', signal });
  }

  /** Returns the projects granted to the account. */
  listProjects(): Promise<ServerProject[]> {
    return this.send({ method: 'GET', url: '/projects', isExpectedBody: Array.isArray });
  }

  /** Returns a project's layers and epoch. */
  getSchema(projectId: string, signal?: AbortSignal): Promise<ProjectSchema> {
    const url = buildProjectUrl(projectId, 'schema');
    return this.send<ProjectSchema>({ method: 'GET', url, signal, isExpectedBody: (body) => 'epoch' in body });
  }

  /** Returns the attribution and the size of a project's tiles. */
  getBasemap(projectId: string, signal?: AbortSignal): Promise<Basemap> {
    return this.send({ method: 'GET', url: buildProjectUrl(projectId, 'basemap'), signal });
  }

  /** Returns the changes after `cursor`, or the first page if it is null. */
  getObjectPage(projectId: string, cursor: string | null, limit: number, signal?: AbortSignal): Promise<ObjectPage> {
    return this.send<ObjectPage>({
      method: 'GET',
      url: buildProjectUrl(projectId, 'objects'),
      params: { cursor, limit },
      signal,
      isExpectedBody: (body) => 'nextCursor' in body,
    });
  }

  /** Creates or updates an object. */
  writeObject(write: ObjectWrite, force: boolean, signal?: AbortSignal): Promise<ObjectWriteResult> {
    return this.send<ObjectWriteResult>({
      method: 'POST',
      url: '/sync/objects',
      params: { force },
      data: write,
      signal,
      isExpectedBody: (body) => body.operationId === write.operationId,
    });
  }

  /** Deletes an object. */
  deleteObject(deletion: ObjectDeletion, force: boolean, signal?: AbortSignal): Promise<ObjectWriteResult> {
    const { localId, operationId, baseVersion } = deletion;
    return this.send<ObjectWriteResult>({
      method: 'DELETE',
      url: `/sync/objects/${localId}`,
      params: { operationId, baseVersion, force },
      signal,
      isExpectedBody: (body) => body.operationId === operationId,
    });
  }

  /** Creates a relation. */
  async createRelation(write: RelationWrite, signal?: AbortSignal): Promise<void> {
    const isExpectedBody = createLocalIdCheck(write.localId);
    await this.send({ method: 'POST', url: '/sync/relations', data: write, signal, isExpectedBody });
  }

  /** Deletes a relation. */
  async deleteRelation(localId: string, signal?: AbortSignal): Promise<void> {
    const isExpectedBody = createLocalIdCheck(localId);
    await this.send({ method: 'DELETE', url: `/sync/relations/${localId}`, signal, isExpectedBody });
  }

  /** Uploads the file of `attachment`. */
  async uploadAttachment(attachment: Attachment, signal?: AbortSignal): Promise<AttachmentUploadResult> {
    const data = new FormData();
    for (const name of ['localId', 'projectId', 'objectLocalId', 'sha256'] as const)
      data.append(name, attachment[name]);
    await this.options.platform.fileStorage.appendToFormData(data, 'file', attachment.filePath, attachment.mimeType);

    const isExpectedBody = createLocalIdCheck(attachment.localId);
    return this.send<AttachmentUploadResult>({ method: 'POST', url: '/attachments', data, signal, isExpectedBody });
  }

  /** Returns the bytes of a photo. */
  getAttachment(attachmentId: string): Promise<Uint8Array> {
    return this.getBytes(`/attachments/${attachmentId}`);
  }

  /** Returns the bytes of a tile, or null if the basemap lacks it. */
  async getTile(projectId: string, z: number, x: number, y: number, signal?: AbortSignal): Promise<Uint8Array | null> {
    try {
      return await this.getBytes(`/tiles/${encodeURIComponent(projectId)}/${z}/${x}/${y}.png`, signal);
    } catch (error) {
      // A revoked project is also a 404.
      if (isNotFoundError(error) && error.body.params.resource === 'tile') return null;
      throw error;
    }
  }

  /** Tells the server what this device still holds after a run. */
  async sendDeviceReport(report: DeviceReport, signal?: AbortSignal): Promise<void> {
    await this.send({ method: 'POST', url: '/sync/runs', data: report, signal, expectedStatus: 204 });
  }

  /** Returns the last report of each member of a project. Only a lead may call it. */
  getTeamStatus(projectId: string): Promise<TeamStatus> {
    return this.send({ method: 'GET', url: buildProjectUrl(projectId, 'sync-status') });
  }

  /** Returns the addresses that match `query`. */
  searchAddresses(query: string, signal?: AbortSignal): Promise<Address[]> {
    return this.send({ method: 'GET', url: '/search', params: { q: query }, signal, isExpectedBody: Array.isArray });
  }

  /** Aborts every request, so that no late response reaches the account's data or callbacks. */
  close(): void {
    this.transport.close();
  }

  private async getBytes(url: string, signal?: AbortSignal): Promise<Uint8Array> {
    return new Uint8Array(await this.send<ArrayBuffer>({ method: 'GET', url, responseType: 'arraybuffer', signal }));
  }

  private async send<Body>(request: HttpRequest<Body>): Promise<Body> {
    const headers = this.token === null ? {} : { Authorization: `Bearer ${this.token}` };
    try {
      return await this.transport.send({ ...request, headers });
    } catch (error) {
      if (error instanceof ApiError && error.kind === 'unauthorized') this.options.onUnauthorized();
      if (error instanceof ApiError && error.kind === 'licence') this.options.onLicenceRefused();
      throw error;
    }
  }
}

function buildProjectUrl(projectId: string, resource: string): string {
  return `/projects/${encodeURIComponent(projectId)}/${resource}`;
}

function isSession(body: Partial<Session>): boolean {
  return typeof body.token === 'string';
}

function createLocalIdCheck(localId: string): (body: { localId?: string }) => boolean {
  return (body) => body.localId === localId;
}
