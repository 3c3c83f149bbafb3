export const documentContracts = {};

export const documentErrorMessages = {};
