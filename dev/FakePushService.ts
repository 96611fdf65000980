import type {PushService} from '../src/adapters/PushService';

export class FakePushService implements PushService {}
