import { emulatorEnvironment } from '@/dev/emulatorSettings';

Object.assign(process.env, emulatorEnvironment);
