export const adminContracts = {};

export const adminErrorMessages = {};
