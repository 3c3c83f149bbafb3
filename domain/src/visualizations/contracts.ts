export const visualizationContracts = {};

export const visualizationErrorMessages = {
  image_editor_not_configured: 'The AI image model has not been set up for this service yet.',
};
