export const analysisContracts = {};

export const analysisErrorMessages = {};
