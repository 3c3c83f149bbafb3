export const estimateContracts = {};

export const estimateErrorMessages = {};
