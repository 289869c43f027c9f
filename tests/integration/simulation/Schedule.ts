import { notStrictEqual } from 'node:assert';
import { setImmediate as waitForIdle } from 'node:timers/promises';

import type { Session } from '../../../src/services/api';
import type { TestProject } from '../../support/server/TestProject';
import { ProcessKilledError } from '../support/AppProcess';
import { TestDevice } from '../support/TestDevice';
import { FaultyNetwork } from './FaultyNetwork';
import { createMemoryDatabase } from './memoryDatabase';
import { Random } from './Random';
import { SimulatedUser } from './SimulatedUser';
import { WorkLedger } from './WorkLedger';

const STEP_COUNT = 110;
const MAX_FINAL_ROUND_COUNT = 12;
const NETWORK_STEP_PROBABILITY = 0.6;
const KILL_PROBABILITY = 0.04;
const MAX_EFFECTS_BEFORE_KILL = 25;

const ACTION_WEIGHTS = {
  startSync: 8,
  retryFailedSync: 3,
  stopSync: 1,
  createObject: 2,
  editObject: 8,
  openObjectForm: 2,
  deleteObject: 2,
  linkObjects: 3,
  unlinkObjects: 2,
  resolveConflict: 5,
  discardChange: 1,
};

/** One seeded history of several devices: random steps over a faulty network, then syncs over a fault-free one. */
export class Schedule {
  readonly log: string[] = [];
  /** The errors of the app that no kill explains. */
  readonly errors: unknown[] = [];
  readonly ledger = new WorkLedger();
  readonly users: SimulatedUser[] = [];
  readonly network: FaultyNetwork;
  private readonly random: Random;
  private readonly databases = [];
  private readonly activeRuns = new Set<Promise<unknown>>();

  constructor(
    readonly project: TestProject,
    seed: number,
  ) {
    this.random = new Random(String(seed));
    this.network = new FaultyNetwork(this.random, this.log);
  }

  /** Gives each member a device that holds the project's first objects. */
  async prepare(sessions: Session[]): Promise<void> {
    for (const session of sessions) {
      const database = createMemoryDatabase();
      this.databases.push(database);
      const device = new TestDevice(this.project, { openDatabase: database.openDatabase });
      device.platform.crypto.createUuid = () => this.random.createUuid();
      const user = new SimulatedUser(device, this.random, this.ledger);
      this.users.push(user);
      await device.startSession(session);
      await device.download();
      if (this.users.length === 1) {
        for (let count = 0; count < 3; count += 1) await user.createObject();
        await device.sync();
      }
    }
    this.users.forEach((user) => this.network.connect(user.device));
  }

  async runFaultySteps(): Promise<void> {
    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
      const user = this.random.pickItem(this.users);
      if (this.random.drawBoolean(KILL_PROBABILITY)) {
        user.device.process.remainingEffectCount = this.random.drawInteger(MAX_EFFECTS_BEFORE_KILL);
      }
      const isNetworkStep = this.network.hasEvents && this.random.drawBoolean(NETWORK_STEP_PROBABILITY);
      await (isNetworkStep ? this.network.runEvent() : this.runAction(user));
      await waitForIdle();
      await this.relaunchKilledApps();
    }
  }

  /** Resolves every conflict and syncs until a whole round of devices has had nothing to send. */
  async runFinalRounds(): Promise<void> {
    this.network.isFaulty = false;
    for (const user of this.users) {
      user.device.process.remainingEffectCount = Infinity;
      if (user.openForm) await user.closeObjectForm();
    }
    await this.drainNetwork();

    let idleDeviceCount = 0;
    for (let turn = 0; idleDeviceCount < this.users.length; turn += 1) {
      if (turn >= MAX_FINAL_ROUND_COUNT * this.users.length) throw new Error('stuck: changes are still pending');
      const user = this.users[turn % this.users.length];
      while (await user.resolveConflict());
      const hadWork = (await user.device.getPendingCount()) > 0;
      this.startSync(user.device);
      await this.drainNetwork();
      const isClean = (await user.device.getPendingCount()) === 0;
      idleDeviceCount = (hadWork ? 0 : idleDeviceCount) + Number(isClean);
    }
  }

  async dispose(): Promise<void> {
    for (const { device } of this.users) {
      await device.services?.sync.stop();
      await device.dispose();
    }
    this.databases.forEach((database) => database.dispose());
  }

  private async runAction(user: SimulatedUser): Promise<void> {
    const chosenAction = this.random.pickWeighted(ACTION_WEIGHTS);
    const isSyncAction = chosenAction.endsWith('Sync');
    const action = user.openForm && !isSyncAction ? 'closeObjectForm' : chosenAction;
    this.log.push(`${user.device.session.user.displayName}: ${action}`);
    try {
      if (action === 'startSync') this.startSync(user.device);
      else if (action === 'retryFailedSync') this.startSync(user.device, { onlyFailed: true });
      else if (action === 'stopSync') await user.device.services.sync.stop();
      else await user[action]();
    } catch (error) {
      if (!(error instanceof ProcessKilledError)) throw error;
    }
  }

  private startSync(device: TestDevice, options = {}): void {
    const { process } = device;
    const run = device
      .sync(options)
      .then((result) => notStrictEqual(result.interruption, 'device'))
      .catch((error) => process.isKilled || this.errors.push(error))
      .finally(() => this.activeRuns.delete(run));
    this.activeRuns.add(run);
  }

  private async relaunchKilledApps(): Promise<void> {
    for (const user of this.users.filter(({ device }) => device.process.isKilled)) {
      this.log.push(`${user.device.session.user.displayName}: killed`);
      user.openForm = null;
      await user.device.services.sync.stop();
      await user.device.launch();
    }
  }

  private async drainNetwork(): Promise<void> {
    await waitForIdle();
    while (this.network.hasEvents) {
      await this.network.runEvent();
      await waitForIdle();
    }
    if (this.activeRuns.size > 0) throw new Error('stuck: a run waits with no request in flight');
  }
}
