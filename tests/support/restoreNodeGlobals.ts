declare const nodeNetworkGlobals: Record<string, unknown>;

// jest-expo's fetch sends nothing, and the tests must reach the emulators.
Object.assign(globalThis, nodeNetworkGlobals);
