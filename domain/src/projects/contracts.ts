export const projectContracts = {};

export const projectErrorMessages = {};
