import type { Dependencies } from '@trail-camera/server/dependencies';
import type { DeviceBackend } from '../deviceBackend/startDeviceBackend';
import type { FakeMailSender } from '../standIns/fakeMailSender';
import type { FakePushSender } from '../standIns/fakePushSender';

export type SimulatorDependencies = Dependencies<'database' | 'settings'> & {
  deviceBackend: DeviceBackend;
  pushSender: FakePushSender;
  mailSender: FakeMailSender;
  previewUrl: string;
};
