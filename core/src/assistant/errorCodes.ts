export const ASSISTANT_ERROR_CODES = [
  'tooManyGoals',
  'recordingTooLong',
  'microphoneUnavailable',
  'writeNotAllowed',
  'offerNotFound',
  'listingFieldUnreadable',
  'listingUnchanged',
  'listingTitleEmpty',
  'listingChangedSince',
  'proposalInProgress',
] as const;
