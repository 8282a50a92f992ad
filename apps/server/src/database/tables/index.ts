import type { AccountsTables } from './accounts';
import type { AlertsTables } from './alerts';
import type { CamerasTables } from './cameras';
import type { DevicesTables } from './devices';
import type { ExportsTables } from './exports';
import type { InboundMailTables } from './inboundMail';
import type { JobsTables } from './jobs';
import type { LocationsTables } from './locations';
import type { PicturesTables } from './pictures';
import type { SpeciesTables } from './species';

export type Tables = SpeciesTables &
  AccountsTables &
  LocationsTables &
  CamerasTables &
  PicturesTables &
  InboundMailTables &
  AlertsTables &
  DevicesTables &
  ExportsTables &
  JobsTables;
