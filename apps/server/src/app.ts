import type { Dependencies } from './dependencies';
import type { Feature } from './feature';
import { findSession } from './features/accounts';
import { accountsFeature } from './features/accounts/feature';
import { activityFeature } from './features/activity/feature';
import { alertsFeature } from './features/alerts/feature';
import { cameraHealthFeature } from './features/cameraHealth/feature';
import { camerasFeature } from './features/cameras/feature';
import { devicesFeature } from './features/devices/feature';
import { exportsFeature } from './features/exports/feature';
import { galleryFeature } from './features/gallery/feature';
import { healthFeature } from './features/health/feature';
import { importsFeature } from './features/imports/feature';
import { inboundMailFeature } from './features/inboundMail/feature';
import { invitesFeature } from './features/invites/feature';
import { linksFeature } from './features/links/feature';
import { liveFeature } from './features/live/feature';
import { locationsFeature } from './features/locations/feature';
import { mailboxesFeature } from './features/mailboxes/feature';
import { maintenanceFeature } from './features/maintenance/feature';
import { notificationsFeature } from './features/notifications/feature';
import { picturesFeature } from './features/pictures/feature';
import { recognitionFeature } from './features/recognition/feature';
import { sharingFeature } from './features/sharing/feature';
import type { Api } from './http/api';
import { createApi } from './http/createApi';
import type { JobHandler, Sweep } from './jobs/job';

const FEATURES: Feature[] = [
  accountsFeature,
  activityFeature,
  alertsFeature,
  cameraHealthFeature,
  camerasFeature,
  devicesFeature,
  exportsFeature,
  galleryFeature,
  healthFeature,
  importsFeature,
  inboundMailFeature,
  invitesFeature,
  linksFeature,
  liveFeature,
  locationsFeature,
  mailboxesFeature,
  maintenanceFeature,
  notificationsFeature,
  picturesFeature,
  recognitionFeature,
  sharingFeature,
];

export type App = { api: Api; jobHandlers: JobHandler[]; sweeps: Sweep[] };

/** Assembles routes, job handlers and sweeps. Nothing listens or runs until `startServer`. */
export async function createApp(dependencies: Dependencies): Promise<App> {
  const api = await createApi(dependencies, (token) => findSession(dependencies, token));
  for (const feature of FEATURES) {
    feature.registerRoutes?.(api, dependencies);
  }
  return {
    api,
    jobHandlers: FEATURES.flatMap((feature) => feature.createJobHandlers?.(dependencies) ?? []),
    sweeps: FEATURES.flatMap((feature) => feature.createSweeps?.(dependencies) ?? []),
  };
}
