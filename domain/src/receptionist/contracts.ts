export const receptionistContracts = {};

export const receptionistErrorMessages = {};
