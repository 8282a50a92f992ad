import type { Migration } from 'kysely';
import * as species from './001-species';
import * as accounts from './002-accounts';
import * as locations from './003-locations';
import * as cameras from './004-cameras';
import * as pictures from './005-pictures';
import * as inboundMail from './006-inboundMail';
import * as alerts from './007-alerts';
import * as devices from './008-devices';
import * as dataExports from './009-exports';
import * as jobHeartbeats from './010-jobHeartbeats';

/** Applied in the order of their keys. A released migration never changes; add a new one instead. */
export const MIGRATIONS: Record<string, Migration> = {
  '001-species': species,
  '002-accounts': accounts,
  '003-locations': locations,
  '004-cameras': cameras,
  '005-pictures': pictures,
  '006-inboundMail': inboundMail,
  '007-alerts': alerts,
  '008-devices': devices,
  '009-exports': dataExports,
  '010-jobHeartbeats': jobHeartbeats,
};
