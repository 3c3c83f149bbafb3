export const captureContracts = {};

export const captureErrorMessages = {
  transcriber_not_configured: 'Transcription has not been set up for this service yet.',
};
