import { execFile, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

import { requirePython, ROOT_DIRECTORY } from '../../../dev/scripts/environment';
import { TestProject } from '../../support/server/TestProject';
import { queryDatabase } from '../../support/server/testServer';

/** Returns the first shell block under `heading` in docs/deployment.md, so that the tests run what operators run. */
export function readDocumentedCommands(heading: string): string {
  const page = fs.readFileSync(path.join(ROOT_DIRECTORY, 'docs/deployment.md'), 'utf8');
  return page.split(`\n## ${heading}\n`)[1].match(/```sh\n(.*?)```/s)[1];
}

/** A server behind TLS with its own database and media directory, administered through the shell. */
export class TestDeployment {
  apiUrl: string;
  /** The certificate of the authority that signed the server's certificate. */
  authorityPem: string;
  readonly directory = fs.mkdtempSync(path.join(os.tmpdir(), 'caposaldo-deployment-'));
  private readonly databaseName = `caposaldo_test_${randomBytes(6).toString('hex')}`;
  private stopServer = async () => {};

  private get environment() {
    const databaseUrl = new URL(process.env.TEST_API_DATABASE_URL);
    databaseUrl.pathname = this.databaseName;
    return {
      ...process.env,
      PATH: `${path.dirname(requirePython())}${path.delimiter}${process.env.PATH}`,
      PYTHONPATH: ROOT_DIRECTORY,
      DATABASE_URL: databaseUrl.href,
      MEDIA_URL: path.join(this.directory, 'media'),
    };
  }

  async createEmptyDatabase(): Promise<void> {
    await queryDatabase(`CREATE DATABASE ${this.databaseName}`);
  }

  /** Sets up a project and its operator with the office commands. */
  async createProject(): Promise<TestProject> {
    const project = new TestProject('water');
    const email = 'anna@water.example';
    project.operator = {
      email,
      name: 'Anna',
      role: 'operator',
      licenceValidUntil: '2099-12-31',
      idToken: `dev:${email}`,
    };
    const definition = { ...project.definition, members: [email] };
    fs.writeFileSync(path.join(this.directory, 'project.yaml'), JSON.stringify(definition));
    await this.runCommands(`
      caposaldo database migrate
      caposaldo organization create water --name Utility
      caposaldo user add ${email} --organization water --name Anna --role operator --licence-valid-until 2099-12-31
      caposaldo project apply project.yaml
    `);
    return project;
  }

  async runCommands(commands: string, variables = {}): Promise<void> {
    const env = { ...this.environment, ...variables };
    await promisify(execFile)('sh', ['-euc', commands], { cwd: this.directory, env });
  }

  async start(): Promise<void> {
    const server = spawn(requirePython(), [path.join(__dirname, 'serve_tls.py')], {
      env: this.environment,
      stdio: ['pipe', 'pipe', 'inherit'],
    });
    const exit = once(server, 'exit');
    this.stopServer = async () => {
      server.stdin.end();
      await exit;
    };
    const [line] = await once(createInterface(server.stdout), 'line');
    Object.assign(this, JSON.parse(line));
  }

  async dispose(): Promise<void> {
    await this.stopServer();
    await queryDatabase(`DROP DATABASE IF EXISTS ${this.databaseName} WITH (FORCE)`);
    fs.rmSync(this.directory, { recursive: true, force: true });
  }
}
