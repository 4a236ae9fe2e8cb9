export type BarcodeCameraService = object;
