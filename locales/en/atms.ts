export const atms = {};
