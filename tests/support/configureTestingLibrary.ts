import { configure } from '@testing-library/react-native';

// findBy and waitFor wait for the emulators, where a function's first call takes seconds.
configure({ asyncUtilTimeout: 30_000 });
