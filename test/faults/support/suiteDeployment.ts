import { afterAll, beforeAll } from 'vitest';
import { startDeployment, type Deployment } from './deployment';

/** Runs a deployment for the enclosing vitest suite. Its fields are available inside tests and hooks. */
export function registerSuiteDeployment(): Deployment {
  const deployment = {} as Deployment;
  beforeAll(async () => void Object.assign(deployment, await startDeployment()));
  afterAll(() => deployment.close());
  return deployment;
}
