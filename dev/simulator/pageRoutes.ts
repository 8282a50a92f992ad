import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { formatDeviceId } from '@trail-camera/contract/devices';
import type { FastifyInstance, FastifyReply } from 'fastify';
import Handlebars from 'handlebars';
import { toDataURL } from 'qrcode';
import { DEMO_PICTURES, demoFileNameSchema, readDemoFile } from '../demoPictures';
import { createDemoMapStyle } from '../mapStyle/demoMapStyle';
import { getOutbox, renderRecordedMail } from './outbox';
import { listSimulatedCameras } from './simulatedCameras';
import type { SimulatorDependencies } from './simulatorDependencies';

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

export function registerPageRoutes(simulator: FastifyInstance, dependencies: SimulatorDependencies): void {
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
