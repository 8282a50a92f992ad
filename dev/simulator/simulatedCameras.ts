import { randomUUID } from 'node:crypto';
import type { Database } from '@trail-camera/server/database/connection';
import { createTransport } from 'nodemailer';
import type { SimulatorDependencies } from './simulatorDependencies';

export type SimulatedCamera = {
  id: string;
  name: string;
  locationName: string;
  ownerEmail: string;
  deviceId: string | null;
  localPart: string | null;
};

export type SimulatedPicture = { fileName: string; bytes: Buffer };

export type SimulatedStatus = { batteryPct: number; signalBars: number; sdUsedGb: number; sdTotalGb: number };

type CameraMail = { subject: string; text?: string; attachments?: { filename: string; content: Buffer }[] };

const MB_PER_GB = 1024;

/** Returns every user's cameras that can send, newest first. */
export function listSimulatedCameras(database: Database): Promise<SimulatedCamera[]> {
  return database
    .selectFrom('cameras')
    .innerJoin('locations', 'locations.id', 'cameras.locationId')
    .innerJoin('users', 'users.id', 'locations.ownerId')
    .leftJoin('mailboxes', 'mailboxes.cameraId', 'cameras.id')
    .select([
      'cameras.id',
      'cameras.name',
      'locations.name as locationName',
      'users.email as ownerEmail',
      'deviceId',
      'localPart',
    ])
    .where('kind', '!=', 'manual')
    .orderBy('cameras.createdAt', 'desc')
    .execute();
}

async function sendCameraMail(
  { settings }: SimulatorDependencies,
  camera: SimulatedCamera,
  mail: CameraMail,
): Promise<void> {
  const transport = createTransport({ ...settings.advertisedSmtp, ignoreTLS: true });
  await transport.sendMail({
    ...mail,
    from: 'camera@simulator.example',
    to: `${camera.localPart}@${settings.inboundDomain}`,
  });
}

/** Sends through the device backend for an own camera, else through SMTP. */
export async function sendSimulatedPicture(
  dependencies: SimulatorDependencies,
  camera: SimulatedCamera,
  { fileName, bytes }: SimulatedPicture,
): Promise<void> {
  if (camera.deviceId) {
    await dependencies.deviceBackend.sendPicture(camera.deviceId, {
      fileName,
      bytes,
      capturedAt: new Date(),
    });
    return;
  }
  // Decoders ignore trailing bytes. They keep a file with an EXIF time from counting as a resend.
  const content = Buffer.concat([bytes, Buffer.from(randomUUID())]);
  await sendCameraMail(dependencies, camera, {
    subject: 'Picture',
    attachments: [{ filename: fileName, content }],
  });
}

export async function sendSimulatedStatus(
  dependencies: SimulatorDependencies,
  camera: SimulatedCamera,
  { batteryPct, signalBars, sdUsedGb, sdTotalGb }: SimulatedStatus,
): Promise<void> {
  const sdUsed = Math.round(sdUsedGb * MB_PER_GB);
  const sdTotal = Math.round(sdTotalGb * MB_PER_GB);
  if (camera.deviceId) {
    await dependencies.deviceBackend.sendStatus(camera.deviceId, {
      battery: batteryPct,
      signal: signalBars,
      sdUsed,
      sdTotal,
    });
    return;
  }
  const text = `Battery: ${batteryPct}%\nSignal: ${signalBars}/5\nSD: ${sdTotal - sdUsed}M/${sdTotal}M`;
  await sendCameraMail(dependencies, camera, { subject: 'Daily report', text });
}
