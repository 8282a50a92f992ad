import { formatDeviceId } from '@trail-camera/contract/devices';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { demoFileNameSchema, readDemoFile } from '../demoPictures';
import {
  listSimulatedCameras,
  sendSimulatedPicture,
  sendSimulatedStatus,
  type SimulatedCamera,
} from './simulatedCameras';
import type { SimulatorDependencies } from './simulatorDependencies';

const statusSchema = z.object({
  batteryPct: z.coerce.number(),
  signalBars: z.coerce.number(),
  sdUsedGb: z.coerce.number(),
  sdTotalGb: z.coerce.number(),
});

/** Each route answers with a `message` that the page shows, as Fastify does for an error. */
export function registerActionRoutes(simulator: FastifyInstance, dependencies: SimulatorDependencies): void {
  async function readCameraForm(
    request: FastifyRequest,
  ): Promise<{ camera: SimulatedCamera; form: FormData }> {
    const form = await request.formData();
    const cameras = await listSimulatedCameras(dependencies.database);
    const camera = cameras.find(({ id }) => id === form.get('cameraId'));
    if (!camera) {
      throw new Error('cameraId names no camera; add one in the app');
    }
    return { camera, form };
  }

  simulator.post('/demo-picture', async (request) => {
    const { camera, form } = await readCameraForm(request);
    const fileName = demoFileNameSchema.parse(form.get('fileName'));
    await sendSimulatedPicture(dependencies, camera, { fileName, bytes: await readDemoFile(fileName) });
    return { message: `${camera.name} sent ${fileName}` };
  });
  simulator.post('/upload', async (request) => {
    const { camera, form } = await readCameraForm(request);
    const file = z.instanceof(File).parse(form.get('file'));
    await sendSimulatedPicture(dependencies, camera, {
      fileName: file.name,
      bytes: Buffer.from(await file.arrayBuffer()),
    });
    return { message: `${camera.name} sent ${file.name}` };
  });
  simulator.post('/status', async (request) => {
    const { camera, form } = await readCameraForm(request);
    await sendSimulatedStatus(dependencies, camera, statusSchema.parse(Object.fromEntries(form)));
    return { message: `${camera.name} sent a status report` };
  });
  simulator.post<{ Params: { deviceId: string } }>('/devices/:deviceId', async (request) => {
    const isAnswering = (await request.formData()).has('isAnswering');
    dependencies.deviceBackend.setAnswering(request.params.deviceId, isAnswering);
    return {
      message: `${formatDeviceId(request.params.deviceId)} ${isAnswering ? 'answers' : 'ignores'} commands`,
    };
  });
}
