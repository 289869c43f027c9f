import { dropRequest, respondWithHtml, type TestRequest } from '../support/TestNetwork';
import type { TestDevice } from '../support/TestDevice';
import type { Random } from './Random';

const FAULT_WEIGHTS = { none: 28, dropRequest: 2, dropResponse: 4, delayRequest: 2, delayResponse: 3, html: 2 };

/** Queues every request of the devices, so that the schedule decides the order and the fate of each. */
export class FaultyNetwork {
  isFaulty = true;
  /** The conflicts that named the device's own user as the other side. */
  readonly selfConflicts: string[] = [];
  private schemaResponse = null;
  private readonly events: (() => Promise<unknown> | void)[] = [];

  constructor(
    private readonly random: Random,
    private readonly log: string[],
  ) {}

  get hasEvents(): boolean {
    return this.events.length > 0;
  }

  connect(device: TestDevice): void {
    device.network.intercept(
      '',
      (request) => new Promise((resolve) => this.events.push(() => this.handleRequest(device, request, resolve))),
    );
  }

  /** Runs one of the queued requests or responses. */
  async runEvent(): Promise<void> {
    const [event] = this.events.splice(this.random.drawInteger(this.events.length), 1);
    await event();
  }

  private async handleRequest(device: TestDevice, request: TestRequest, respond: (response) => void): Promise<void> {
    const fault = this.isFaulty ? this.random.pickWeighted(FAULT_WEIGHTS) : 'none';
    this.log.push(`${device.session.user.displayName}: ${request.route}, fault: ${fault}`);

    if (fault === 'html') return respond(respondWithHtml(this.random.pickItem([200, 404, 422, 502]))(request));
    if (fault === 'delayRequest') this.events.push(() => this.deliver(device, request));
    if (fault === 'delayRequest' || fault === 'dropRequest') return respond(dropRequest(request));

    const response = await this.deliver(device, request);
    if (fault === 'delayResponse') this.events.push(() => respond(response));
    else respond(fault === 'dropResponse' ? dropRequest(request) : response);
  }

  private async deliver(device: TestDevice, request: TestRequest) {
    // Neither the schema nor a device report changes anything in a schedule, so the server is spared them.
    if (request.route === 'POST /sync/runs') return { status: 204, headers: {}, data: '' };
    if (request.route.endsWith('/schema')) return (this.schemaResponse ??= await request.deliver());

    const response = await request.deliver();
    if (response.status >= 400 && response.status !== 409) {
      throw new Error(`${request.route} returned ${response.status}: ${response.data}`);
    }
    const { displayName } = device.session.user;
    if (response.status === 409 && JSON.parse(response.data).serverObject.updatedByName === displayName) {
      this.selfConflicts.push(response.data);
    }
    return response;
  }
}
