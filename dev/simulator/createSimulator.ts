import { readFile } from 'node:fs/promises';
import path from 'node:path';
import multipart from '@fastify/multipart';
import { formatDeviceId } from '@trail-camera/contract/devices';
import { MAX_VIDEO_BYTES } from '@trail-camera/contract/limits';
import fastify, { type FastifyInstance, type FastifyReply, type FastifyRequest } from 'fastify';
import Handlebars from 'handlebars';
import { toDataURL } from 'qrcode';
import { z } from 'zod';
import { DEMO_PICTURES, readDemoFile } from '../demoPictures';
import { createDemoMapStyle } from '../mapStyle/demoMapStyle';
import { getOutbox, renderRecordedMail } from './outbox';
import {
  listSimulatedCameras,
  sendSimulatedPicture,
  sendSimulatedStatus,
  type SimulatedCamera,
} from './simulatedCameras';
import type { SimulatorDependencies } from './simulatorDependencies';

const demoFileNameSchema = z.enum(DEMO_PICTURES.map((picture) => picture.fileName));
const statusSchema = z.object({
  batteryPct: z.coerce.number(),
  signalBars: z.coerce.number(),
  sdUsedGb: z.coerce.number(),
  sdTotalGb: z.coerce.number(),
});

async function sendTemplate(
  reply: FastifyReply,
  templateName: string,
  values: object,
): Promise<FastifyReply> {
  const template = await readFile(path.join(__dirname, `${templateName}.hbs`), 'utf8');
  return reply.type('text/html; charset=utf-8').send(Handlebars.compile(template)(values));
}

function listDeviceLabels({ deviceBackend }: SimulatorDependencies): Promise<object[]> {
  return Promise.all(
    deviceBackend.listDevices().map(async (device) => ({
      ...device,
      label: formatDeviceId(device.deviceId),
      qrCodeUrl: await toDataURL(device.deviceId, { width: 240 }),
    })),
  );
}

function registerPageRoutes(simulator: FastifyInstance, dependencies: SimulatorDependencies): void {
  simulator.get('/', (_request, reply) =>
    sendTemplate(reply, 'page', { previewUrl: dependencies.previewUrl, pictures: DEMO_PICTURES }),
  );
  // The page polls these three fragments.
  simulator.get('/cameras', async (_request, reply) =>
    sendTemplate(reply, 'cameras', { cameras: await listSimulatedCameras(dependencies.database) }),
  );
  simulator.get('/devices', async (_request, reply) =>
    sendTemplate(reply, 'devices', { devices: await listDeviceLabels(dependencies) }),
  );
  simulator.get('/outbox', async (_request, reply) =>
    sendTemplate(reply, 'outbox', await getOutbox(dependencies)),
  );
  simulator.get<{ Params: { index: string } }>('/mails/:index', (request, reply) => {
    const mail = dependencies.mailSender.sentMails[Number(request.params.index)];
    return mail
      ? reply.type('text/html; charset=utf-8').send(renderRecordedMail(dependencies, mail))
      : reply.callNotFound();
  });
  simulator.get<{ Params: { fileName: string } }>('/demo-pictures/:fileName', async (request, reply) =>
    reply.type('image/jpeg').send(await readDemoFile(demoFileNameSchema.parse(request.params.fileName))),
  );
  simulator.get('/map/style.json', async (_request, reply) => {
    const locations = await dependencies.database
      .selectFrom('locations')
      .select(['lat', 'lng'])
      .orderBy('createdAt')
      .execute();
    return reply.header('access-control-allow-origin', '*').send(createDemoMapStyle(locations));
  });
  simulator.get('/favicon.ico', (_request, reply) => reply.code(204).send());
}

function registerActionRoutes(simulator: FastifyInstance, dependencies: SimulatorDependencies): void {
  async function readCameraForm(
    request: FastifyRequest,
  ): Promise<{ camera: SimulatedCamera; form: FormData }> {
    const form = await request.formData();
    const cameras = await listSimulatedCameras(dependencies.database);
    const camera = cameras.find(({ id }) => id === form.get('cameraId'));
    if (!camera) {
      throw new Error('cameraId names no camera; reload the page');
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

/** The page that plays the cameras and shows what the fake push and mail senders recorded. */
export async function createSimulator(dependencies: SimulatorDependencies): Promise<FastifyInstance> {
  const simulator = fastify({ forceCloseConnections: true });
  await simulator.register(multipart, { attachFieldsToBody: true, limits: { fileSize: MAX_VIDEO_BYTES } });
  registerPageRoutes(simulator, dependencies);
  registerActionRoutes(simulator, dependencies);
  return simulator;
}
