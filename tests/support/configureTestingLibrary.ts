import '@testing-library/react-native/dont-cleanup-after-each';

import { cleanupAsync, configure } from '@testing-library/react-native';

import { setPhoneWindow } from './setPhoneWindow';

// findBy and waitFor wait for the emulators, where a function's first call takes seconds.
configure({ asyncUtilTimeout: 30_000 });

// The last screen of a test stays mounted during `afterEach`, where renderApp checks its controls.
beforeEach(cleanupAsync);
afterAll(cleanupAsync);

beforeEach(() => setPhoneWindow());

// React captures a stack for each element that it creates, and Jest raises the depth to 100 frames.
Error.stackTraceLimit = 10;

// The preset wraps `Date.now` in a mock, which would record a call for each component rendered.
performance.now = Date.now;
