import { after, before, describe } from 'node:test';
import { WebSocket } from 'ws';
import { createHttpBackend } from '../../mobile/src/lib/httpBackend.ts';
import type { LocalFile } from '../../mobile/src/ports/files.ts';
import { createFakeBackend } from '../fake/fakeBackend.ts';
import { createImage } from '../support/builders.ts';
import { defineAccountTests } from '../support/contractSuiteAccounts.ts';
import { definePinTests } from '../support/contractSuitePins.ts';
import { defineSocialTests } from '../support/contractSuiteSocial.ts';
import type { ContractTarget } from '../support/contractSuiteTarget.ts';
import { defineTrailTests } from '../support/contractSuiteTrails.ts';
import { startTestServer, type TestServer } from '../support/testServer.ts';

const SUITE_OPTIONS = { timeout: 300_000 };

// Node 20 has no global WebSocket.
Object.assign(globalThis, { WebSocket });

async function toFormPart({ type }: LocalFile): Promise<Blob> {
  const content =
    type === 'image/jpeg'
      ? await createImage().jpeg().toBuffer()
      : 'plain text';
  return new Blob([content], { type });
}

function defineContractTests(target: ContractTarget): void {
  defineAccountTests(target);
  defineTrailTests(target);
  definePinTests(target);
  defineSocialTests(target);
}

describe('the fake backend', SUITE_OPTIONS, () => {
  const backend = createFakeBackend();
  defineContractTests({
    backend,
    getSignInCode: async email => backend.db.codes.get(email)!,
  });
});

describe('the real server, through the HTTP backend', SUITE_OPTIONS, () => {
  const target = {} as ContractTarget;
  let server: TestServer;
  before(async () => {
    server = await startTestServer();
    target.backend = createHttpBackend(server.url, toFormPart);
    target.getSignInCode = server.inbox.nextCode;
  });
  after(() => server.close());
  defineContractTests(target);
});
