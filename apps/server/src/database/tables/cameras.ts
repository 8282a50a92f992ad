import type { CameraKind, CameraStatus, SimType, StatusValues } from '@trail-camera/contract/cameras';
import type { Generated } from 'kysely';

export type CamerasTables = {
  cameras: StatusValues & {
    id: Generated<string>;
    locationId: string;
    name: string;
    kind: CameraKind;
    deviceId: string | null;
    simType: SimType | null;
    status: CameraStatus | null;
    lastReportAt: Date | null;
    /** Time of the newest report that held a status value. */
    valuesReportedAt: Date | null;
    createdAt: Date;
  };
  /** One row per camera and period, with the period's newest values. */
  statusReports: StatusValues & { cameraId: string; periodStart: Date; reportedAt: Date };
};
