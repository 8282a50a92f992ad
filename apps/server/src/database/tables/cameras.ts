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
    createdAt: Date;
  };
  statusReports: StatusValues & { cameraId: string; reportedAt: Date };
};
