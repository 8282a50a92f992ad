import { de as accountDe } from '../features/account/de';
import { en as accountEn } from '../features/account/en';
import { de as activityDe } from '../features/activity/de';
import { en as activityEn } from '../features/activity/en';
import { de as alertsDe } from '../features/alerts/de';
import { en as alertsEn } from '../features/alerts/en';
import { de as authDe } from '../features/auth/de';
import { en as authEn } from '../features/auth/en';
import { de as camerasDe } from '../features/cameras/de';
import { en as camerasEn } from '../features/cameras/en';
import { de as devicesDe } from '../features/devices/de';
import { en as devicesEn } from '../features/devices/en';
import { de as exportDe } from '../features/export/de';
import { en as exportEn } from '../features/export/en';
import { de as galleryDe } from '../features/gallery/de';
import { en as galleryEn } from '../features/gallery/en';
import { de as importDe } from '../features/import/de';
import { en as importEn } from '../features/import/en';
import { de as invitesDe } from '../features/invites/de';
import { en as invitesEn } from '../features/invites/en';
import { de as locationsDe } from '../features/locations/de';
import { en as locationsEn } from '../features/locations/en';
import { de as mailboxDe } from '../features/mailbox/de';
import { en as mailboxEn } from '../features/mailbox/en';
import { de as mapDe } from '../features/map/de';
import { en as mapEn } from '../features/map/en';
import { de as onboardingDe } from '../features/onboarding/de';
import { en as onboardingEn } from '../features/onboarding/en';
import { de as pendingChangesDe } from '../features/pendingChanges/de';
import { en as pendingChangesEn } from '../features/pendingChanges/en';
import { de as pictureDe } from '../features/picture/de';
import { en as pictureEn } from '../features/picture/en';
import { de as speciesDe } from '../features/species/de';
import { en as speciesEn } from '../features/species/en';
import { de as commonDe } from './common/de';
import { en as commonEn } from './common/en';
import { de as errorsDe } from './errors/de';
import { en as errorsEn } from './errors/en';

const en = {
  common: commonEn,
  errors: errorsEn,
  account: accountEn,
  activity: activityEn,
  alerts: alertsEn,
  auth: authEn,
  cameras: camerasEn,
  devices: devicesEn,
  export: exportEn,
  gallery: galleryEn,
  import: importEn,
  invites: invitesEn,
  locations: locationsEn,
  mailbox: mailboxEn,
  map: mapEn,
  onboarding: onboardingEn,
  pendingChanges: pendingChangesEn,
  picture: pictureEn,
  species: speciesEn,
};

const de: typeof en = {
  common: commonDe,
  errors: errorsDe,
  account: accountDe,
  activity: activityDe,
  alerts: alertsDe,
  auth: authDe,
  cameras: camerasDe,
  devices: devicesDe,
  export: exportDe,
  gallery: galleryDe,
  import: importDe,
  invites: invitesDe,
  locations: locationsDe,
  mailbox: mailboxDe,
  map: mapDe,
  onboarding: onboardingDe,
  pendingChanges: pendingChangesDe,
  picture: pictureDe,
  species: speciesDe,
};

/** One namespace per feature. A German text that is missing, or a key that does not exist, is a type error. */
export const resources = { en, de };

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}
