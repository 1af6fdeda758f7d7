export const paySettings = {};
