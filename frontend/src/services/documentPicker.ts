export type DocumentPickerService = object;
