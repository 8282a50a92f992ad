export type Push = object;

export const nativePush: Push = {};
