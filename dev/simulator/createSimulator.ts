import multipart from '@fastify/multipart';
import { MAX_VIDEO_BYTES } from '@trail-camera/contract/limits';
import fastify, { type FastifyInstance } from 'fastify';
import { registerActionRoutes } from './actionRoutes';
import { registerPageRoutes } from './pageRoutes';
import type { SimulatorDependencies } from './simulatorDependencies';

/** The page that plays the cameras and shows what the fake push and mail senders recorded. */
export async function createSimulator(dependencies: SimulatorDependencies): Promise<FastifyInstance> {
  const simulator = fastify({ forceCloseConnections: true });
  await simulator.register(multipart, { attachFieldsToBody: true, limits: { fileSize: MAX_VIDEO_BYTES } });
  registerPageRoutes(simulator, dependencies);
  registerActionRoutes(simulator, dependencies);
  return simulator;
}
